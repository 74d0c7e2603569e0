import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/tokens";
import type { FramePattern } from "@/engine/breakpoints/createFrameCalculator";
import { formatFrames, formatPattern } from "@/engine/breakpoints/formatFrames";
import { useColors } from "@/hooks/useColors";

export interface Step {
	percent: number;
	frames: FramePattern;
}

interface StepTileProps {
	step: Step;
	isCurrent: boolean;
	onPress: () => void;
}

export function StepTile({
	step: { percent, frames },
	isCurrent,
	onPress,
}: StepTileProps): ReactElement {
	const colors = useColors();
	return (
		<Touchable
			role="radio"
			aria-checked={isCurrent}
			aria-label={`${percent}%: ${formatFrames(frames)}`}
			onPress={onPress}
			style={[styles.tile, { backgroundColor: isCurrent ? colors.accent : colors.sunken }]}
		>
			<AppText
				variant="detail"
				weight={isCurrent ? "bold" : "semibold"}
				color={isCurrent ? "onAccent" : "heading"}
				align="center"
			>
				{percent}%
			</AppText>
			<AppText
				variant="caption"
				weight={isCurrent ? "bold" : "regular"}
				color={isCurrent ? "onAccent" : "muted"}
				align="center"
			>
				{formatPattern(frames)}f
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		justifyContent: "center",
		minHeight: MIN_TOUCH_SIZE,
		paddingVertical: SPACING.xs,
		borderRadius: RADII.tile,
	},
});
