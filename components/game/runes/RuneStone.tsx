import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import runeArtwork from "@/assets/rune-glyphs.json";
import { DIMMED_OPACITY, RUNE_COLORS } from "@/constants/tokens";
import type { Rune } from "@/data/types/catalogue";

const GLYPH_PATHS: Record<string, string> = runeArtwork.glyphs;
const STONE_WIDTHS = { sm: 24, md: 36, lg: 44, xl: 68 };

// The stone's 40 × 44 outline, with room below it for the edge.
const VIEW_WIDTH = 40;
const VIEW_HEIGHT = 46;

interface RuneStoneProps {
	rune: Rune;
	size?: keyof typeof STONE_WIDTHS;
	isDimmed?: boolean;
}

/** The glyphs are not the game's, so always show the rune's name beside its stone. */
export function RuneStone({ rune, size = "sm", isDimmed }: RuneStoneProps): ReactElement {
	const { face, edge, outline, stroke } =
		RUNE_COLORS.find(({ maxOrder }) => rune.order <= maxOrder) ?? RUNE_COLORS[0];
	const width = STONE_WIDTHS[size];
	return (
		<View aria-hidden style={isDimmed && styles.dimmed}>
			<Svg
				width={width}
				height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
				viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
			>
				<Path d={runeArtwork.stone.path} fill={edge} transform="translate(0 3)" />
				<Path d={runeArtwork.stone.path} fill={face} stroke={outline} />
				<Path
					d={GLYPH_PATHS[rune.name]}
					transform="translate(6.8 8.8) scale(1.1)"
					fill="none"
					stroke={stroke}
					strokeWidth={runeArtwork.strokeWidth}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	dimmed: { opacity: DIMMED_OPACITY },
});
