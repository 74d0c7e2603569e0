import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Column } from "@/components/ui/Stack";
import { RADII, SPACING, type ColorName } from "@/constants/tokens";
import { getRune } from "@/data/lookups/catalogue";
import type { RecipeTile, RecipeTint } from "@/data/types/recipes";
import { useColors } from "@/hooks/useColors";
import { useDataset } from "@/hooks/useDataset";

const TINT_COLORS: Record<RecipeTint, ColorName> = {
	amethyst: "purple",
	diamond: "muted",
	emerald: "green",
	ruby: "red",
	sapphire: "blue",
	skull: "body",
	topaz: "orange",
	healing: "red",
	mana: "blue",
	rejuvenation: "purple",
	magic: "magic",
	rare: "rare",
	set: "set",
	unique: "unique",
	crafted: "orange",
};

interface RecipeTileIconProps {
	tile: RecipeTile;
	/** The colour of a tile that has no tint. */
	defaultColor: ColorName;
}

export function RecipeTileIcon({ tile, defaultColor }: RecipeTileIconProps): ReactElement {
	const dataset = useDataset();
	const colors = useColors();
	const { count, glyph, tint, link } = tile;
	return (
		<Column align="center" justify="center" style={styles.frame}>
			{link?.kind === "rune" ? (
				<RuneStone rune={getRune(dataset, link.id)} size="md" />
			) : (
				<IconTile icon={glyph} color={tint ? TINT_COLORS[tint] : defaultColor} size="md" />
			)}
			{count > 1 && (
				<View style={[styles.count, { backgroundColor: colors.accent }]}>
					<AppText variant="caption" weight="bold" color="onAccent">
						×{count}
					</AppText>
				</View>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	// The size of the icon tile, so that labels line up under the smaller rune stones too.
	frame: { width: 46, height: 46 },
	count: {
		position: "absolute",
		top: -SPACING.xs,
		right: -SPACING.sm,
		paddingHorizontal: SPACING.xs,
		borderRadius: RADII.pill,
	},
});
