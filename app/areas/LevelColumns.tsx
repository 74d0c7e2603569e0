import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Column, Row } from "@/components/ui/Stack";
import { DIFFICULTIES, type Difficulty } from "@/data/types/game";

// At the default text size. The first is the width of the longest word in an area's name.
const MIN_LEADING_WIDTH = 112;
const CELL_WIDTH = 38;

interface LevelColumnsProps {
	renderCell: (difficulty: Difficulty) => ReactNode;
	/** The content before the columns. */
	children: ReactNode;
}

/** One column per difficulty, aligned across rows. They move under `children` in large text. */
export function LevelColumns({ renderCell, children }: LevelColumnsProps): ReactElement {
	const { fontScale } = useWindowDimensions();
	return (
		<Row gap="xs" justify="flex-end" canWrap>
			<Column isFlexible style={[styles.leading, { minWidth: MIN_LEADING_WIDTH * fontScale }]}>
				{children}
			</Column>
			<Row>
				{DIFFICULTIES.map((difficulty) => (
					<Column key={difficulty} align="center" style={{ minWidth: CELL_WIDTH * fontScale }}>
						{renderCell(difficulty)}
					</Column>
				))}
			</Row>
		</Row>
	);
}

const styles = StyleSheet.create({
	leading: { gap: 2 },
});
