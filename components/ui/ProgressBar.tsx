import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, type ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";

interface ProgressBarProps {
	/** From 0 to 1. */
	fraction: number;
	color?: ColorName;
	isThin?: boolean;
}

/** Illustrates a figure that is also shown as text, so screen readers skip it. */
export function ProgressBar({
	fraction,
	color = "accent",
	isThin,
}: ProgressBarProps): ReactElement {
	const colors = useColors();
	const height = isThin ? 4 : 8;
	return (
		<View aria-hidden style={[styles.bar, { backgroundColor: colors.sunken }]}>
			<View
				style={[
					styles.bar,
					{
						width: `${fraction * 100}%`,
						minWidth: fraction > 0 ? height : 0,
						height,
						backgroundColor: colors[color],
					},
				]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { borderRadius: RADII.pill },
});
