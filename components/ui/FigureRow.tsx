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
	return (
		<Row gap="md" align="flex-start" canWrap>
			{figures.map(({ label, value }) => (
				<Column key={label} accessible style={styles.figure}>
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
	figure: { flexGrow: 1, minWidth: "22%" },
});
