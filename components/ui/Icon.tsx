import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import glyphPaths from "@/assets/glyphs.json";
import { ICON_SIZES, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";

export type GlyphName = keyof typeof glyphPaths;

/** A Lucide icon for a control, or a glyph for a thing in the game. */
export type IconSource = LucideIcon | GlyphName;

interface IconProps {
	source: IconSource;
	color?: ColorName;
	/** Fills a Lucide icon, which is otherwise an outline. */
	fillColor?: ColorName;
	size?: number;
}

export function Icon({
	source: Source,
	color = "body",
	fillColor,
	size = ICON_SIZES.md,
}: IconProps): ReactElement {
	const colors = useColors();
	return (
		<View aria-hidden>
			{typeof Source === "string" ? (
				<Svg width={size} height={size} viewBox="0 0 512 512">
					<Path d={glyphPaths[Source]} fill={colors[color]} />
				</Svg>
			) : (
				<Source size={size} color={colors[color]} fill={fillColor ? colors[fillColor] : "none"} />
			)}
		</View>
	);
}
