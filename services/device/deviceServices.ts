import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	AndroidHaptics,
	impactAsync,
	ImpactFeedbackStyle,
	performAndroidHapticsAsync,
} from "expo-haptics";
import noop from "lodash/noop";
import { Appearance, Platform } from "react-native";
import type { Services } from "../types";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceFiles } from "./deviceFiles";
import { systemClock } from "./systemClock";

function playLightImpact(): void {
	// On Android impactAsync drives the vibrator, which buzzes when a held stepper repeats it.
	const feedback =
		Platform.OS === "android"
			? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
			: impactAsync(ImpactFeedbackStyle.Light);
	// The promise rejects on a device without haptics.
	feedback.catch(noop);
}

export const deviceServices: Services = {
	storage: {
		get: (key) => AsyncStorage.getItem(key),
		set: (key, value) => AsyncStorage.setItem(key, value),
		remove: (key) => AsyncStorage.removeItem(key),
	},
	files: deviceFiles,
	haptics: { playLightImpact },
	clock: systemClock,
	setNativeAppearance: (appearance) =>
		Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
	DatePicker: DeviceDatePicker,
};
