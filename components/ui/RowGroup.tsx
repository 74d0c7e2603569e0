import { Children, type ReactElement, type ReactNode } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";

interface RowGroupProps {
	children: ReactNode;
}

/** One card with a divider between its rows. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
	return (
		<Card isFlush>
			{Children.map(Children.toArray(children), (child, index) => (
				<>
					{index > 0 && <Divider isInset />}
					{child}
				</>
			))}
		</Card>
	);
}
