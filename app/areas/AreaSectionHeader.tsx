import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/constants/tokens";
import type { Difficulty } from "@/data/types/game";
import { LevelColumns } from "./LevelColumns";

const COLUMN_LABELS: Record<Difficulty, string> = { normal: "N", nightmare: "NM", hell: "Hell" };

interface AreaSectionHeaderProps {
	title: string;
}

export function AreaSectionHeader({ title }: AreaSectionHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<LevelColumns
				renderCell={(difficulty) => (
					<AppText variant="section" aria-hidden>
						{COLUMN_LABELS[difficulty]}
					</AppText>
				)}
			>
				<AppText role="heading" variant="section">
					{title}
				</AppText>
			</LevelColumns>
		</View>
	);
}

const styles = StyleSheet.create({
	// The right padding equals that of `AreaRow`, so that the columns line up.
	header: {
		paddingTop: SPACING.xs,
		paddingBottom: SPACING.sm,
		paddingLeft: 2,
		paddingRight: SPACING.md,
	},
});
