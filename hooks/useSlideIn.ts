import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { DURATIONS_MS } from "@/constants/tokens";
import { useReduceMotion } from "./useReduceMotion";

/** Returns a translation that moves from `startOffset` to 0 when the component mounts. */
export function useSlideIn(startOffset: number): Animated.Value {
	const isMotionReduced = useReduceMotion();
	const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : startOffset));

	useEffect(() => {
		Animated.timing(offset, {
			toValue: 0,
			duration: DURATIONS_MS.slow,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: true,
		}).start();
	}, [offset]);
	return offset;
}
