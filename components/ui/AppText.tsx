import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { FONT_FAMILIES, TEXT_STYLES, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";

type TextVariant = keyof typeof TEXT_STYLES;

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
	display: "accentText",
	headline: "heading",
	title: "heading",
	label: "heading",
	body: "body",
	detail: "muted",
	caption: "muted",
	section: "muted",
};

interface AppTextProps extends TextProps {
	variant?: TextVariant;
	color?: ColorName;
	weight?: keyof typeof FONT_FAMILIES;
	align?: "center" | "right";
	/** Gives every digit the same width, for figures that change or line up. */
	isTabular?: boolean;
}

export function AppText({
	variant = "body",
	color,
	weight,
	align,
	isTabular,
	style,
	...textProps
}: AppTextProps): ReactElement {
	const colors = useColors();
	return (
		<Text
			{...textProps}
			style={[
				TEXT_STYLES[variant],
				{ color: colors[color ?? DEFAULT_COLORS[variant]], textAlign: align },
				weight && { fontFamily: FONT_FAMILIES[weight] },
				isTabular && styles.tabular,
				styles.shrinkable,
				style,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	tabular: { fontVariant: ["tabular-nums"] },
	// Text in a row wraps instead of overflowing it.
	shrinkable: { flexShrink: 1 },
});
