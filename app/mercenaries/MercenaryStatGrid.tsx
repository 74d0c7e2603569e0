import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Column } from "@/components/ui/Stack";
import { RADII, SPACING } from "@/constants/tokens";
import { formatNumber } from "@/engine/common/formatNumbers";
import type { MercenaryStats } from "@/engine/mercenaries/mercenaryStats";
import { useColors } from "@/hooks/useColors";
import { useColumnCount } from "@/hooks/useColumnCount";

const MIN_TILE_WIDTH = 88;
const MAX_COLUMN_COUNT = 3;

interface MercenaryStatGridProps {
	stats: MercenaryStats;
}

export function MercenaryStatGrid({ stats }: MercenaryStatGridProps): ReactElement {
	const colors = useColors();
	const columnCount = useColumnCount(MIN_TILE_WIDTH, MAX_COLUMN_COUNT);
	const { bracket } = stats;
	const tiles = [
		{ label: "Life", value: stats.life, gain: bracket.hpPerLevel },
		{ label: "Strength", value: stats.strength, gain: bracket.strPerLevel },
		{ label: "Dexterity", value: stats.dexterity, gain: bracket.dexPerLevel },
		{ label: "Defense", value: stats.defense, gain: bracket.defensePerLevel },
		{ label: "Attack rating", value: stats.attackRating, gain: bracket.attackRatingPerLevel },
		{ label: "Resistances", value: stats.resistance, gain: bracket.resistancePerLevel, unit: "%" },
	];

	return (
		<Grid columnCount={columnCount}>
			{tiles.map(({ label, value, gain, unit }) => (
				<Column key={label} accessible style={[styles.tile, { backgroundColor: colors.sunken }]}>
					<AppText variant="title" align="center" isTabular>
						{formatNumber(value)}
						{unit}
					</AppText>
					<AppText variant="caption" align="center">
						{label}
					</AppText>
					<AppText variant="caption" weight="semibold" color="success" align="center">
						+{gain} a level
					</AppText>
				</Column>
			))}
		</Grid>
	);
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		paddingVertical: SPACING.sm,
		paddingHorizontal: 2,
		borderRadius: RADII.tile,
	},
});
