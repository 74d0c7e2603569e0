import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Column } from "./Stack";

interface TrailingFigureProps {
	value: string;
	caption: string;
}

/** A figure above its caption, aligned to the trailing edge of a row or a panel. */
export function TrailingFigure({ value, caption }: TrailingFigureProps): ReactElement {
	return (
		<Column align="flex-end">
			<AppText variant="label" isTabular>
				{value}
			</AppText>
			<AppText variant="caption">{caption}</AppText>
		</Column>
	);
}
