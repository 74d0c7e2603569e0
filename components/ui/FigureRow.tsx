import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

export interface Figure {
	label: string;
	value: string | number;
}

interface FigureRowProps {
	figures: Figure[];
}

export function FigureRow({ figures }: FigureRowProps): ReactElement {
	// Four figures form two pairs; any other number wraps after three.
	const minWidth = figures.length === 4 ? "40%" : "24%";
	return (
		<Row gap="md" align="flex-start" canWrap>
			{figures.map(({ label, value }) => (
				<Column key={label} accessible style={[styles.figure, { minWidth }]}>
					<AppText variant="title" align="center">
						{value}
					</AppText>
					<AppText variant="caption" align="center">
						{label}
					</AppText>
				</Column>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	figure: { flexGrow: 1 },
});
