import { useState, type ReactElement, type ReactNode } from "react";
import {
	Animated,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { useReduceMotion } from "@/hooks/useReduceMotion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// Keeps a row from reacting to a touch that turns into a scroll.
const PRESS_DELAY_MS = 50;
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.7;

interface TouchableProps extends Omit<
	PressableProps,
	"style" | "children" | "onPressIn" | "onPressOut"
> {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The base of every control. It dims while pressed, and also shrinks unless motion is reduced. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
	const isMotionReduced = useReduceMotion();
	const [pressProgress] = useState(() => new Animated.Value(0));
	const opacity = pressProgress.interpolate({
		inputRange: [0, 1],
		outputRange: [1, PRESSED_OPACITY],
	});
	const scale = pressProgress.interpolate({
		inputRange: [0, 1],
		outputRange: [1, isMotionReduced ? 1 : PRESSED_SCALE],
	});

	function animatePress(toValue: number): void {
		Animated.spring(pressProgress, {
			toValue,
			speed: 40,
			bounciness: 4,
			useNativeDriver: true,
		}).start();
	}

	return (
		<AnimatedPressable
			role="button"
			unstable_pressDelay={PRESS_DELAY_MS}
			{...pressableProps}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, { opacity, transform: [{ scale }] }]}
		/>
	);
}
