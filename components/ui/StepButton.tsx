import noop from "lodash/noop";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { DIMMED_OPACITY, ICON_SIZES, MIN_TOUCH_SIZE, SPACING } from "@/constants/tokens";
import { Icon, type IconSource } from "./Icon";
import { Touchable } from "./Touchable";

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
	icon: IconSource;
	label: string;
	/** The stepper's value, which a screen reader says after each step. */
	value: number;
	iconAlignment: "flex-start" | "flex-end";
	isDisabled: boolean;
	onStep: () => void;
}

/** One half of a `Stepper`. It steps on a press, and repeatedly while held. */
export function StepButton({
	icon,
	label,
	value,
	iconAlignment,
	isDisabled,
	onStep,
}: StepButtonProps): ReactElement {
	const [isHeld, setIsHeld] = useState(false);
	const repeatStep = useEffectEvent(onStep);

	useEffect(() => {
		if (!isHeld || isDisabled) {
			return undefined;
		}
		const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [isHeld, isDisabled]);

	function startRepeating(): void {
		onStep();
		setIsHeld(true);
	}

	const holdGesture = Gesture.LongPress()
		.enabled(!isDisabled)
		.minDuration(HOLD_DELAY_MS)
		.maxDistance(MIN_TOUCH_SIZE / 2)
		.runOnJS(true)
		.withTestId(label)
		.onStart(startRepeating)
		.onFinalize(() => setIsHeld(false));

	return (
		<GestureDetector gesture={holdGesture} touchAction="pan-y">
			<View collapsable={false} style={[styles.half, isDisabled && styles.disabled]}>
				{/* The empty onLongPress keeps the release of a hold from counting as one more press. */}
				<Touchable
					aria-label={label}
					accessibilityValue={{ text: String(value) }}
					disabled={isDisabled}
					delayLongPress={HOLD_DELAY_MS}
					onLongPress={noop}
					onPress={onStep}
					style={[styles.button, { alignItems: iconAlignment }]}
				>
					<Icon source={icon} color="heading" size={ICON_SIZES.sm} />
				</Touchable>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	half: { flex: 1, minWidth: MIN_TOUCH_SIZE },
	disabled: { opacity: DIMMED_OPACITY },
	button: {
		flexGrow: 1,
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
		paddingHorizontal: SPACING.md,
	},
});
