import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const ReduceMotionContext = createContext(false);

/** Subscribes to the system setting. `ThemeProvider` does this once for the whole app. */
export function useSystemReduceMotion(): boolean {
	const [isEnabled, setIsEnabled] = useState(false);

	useEffect(() => {
		void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
		const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
		return () => subscription.remove();
	}, []);
	return isEnabled;
}

export function useReduceMotion(): boolean {
	return use(ReduceMotionContext);
}
