import chunk from "lodash/chunk";
import range from "lodash/range";
import { Children, type ReactElement, type ReactNode } from "react";
import { Column, Row } from "./Stack";

interface GridProps {
	columnCount: number;
	children: ReactNode;
}

/** Columns of equal width. An incomplete last row keeps that width. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
	return (
		<Column gap="sm">
			{chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
				<Row key={rowIndex} gap="sm" align="stretch">
					{range(columnCount).map((columnIndex) => (
						<Column key={columnIndex} isFlexible>
							{cells[columnIndex]}
						</Column>
					))}
				</Row>
			))}
		</Column>
	);
}
