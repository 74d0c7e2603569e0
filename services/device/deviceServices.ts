import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import noop from "lodash/noop";
import type { Services } from "../types";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceFiles } from "./deviceFiles";
import { systemClock } from "./systemClock";

export const deviceServices: Services = {
	storage: {
		get: (key) => AsyncStorage.getItem(key),
		set: (key, value) => AsyncStorage.setItem(key, value),
		remove: (key) => AsyncStorage.removeItem(key),
	},
	files: deviceFiles,
	haptics: {
		playLightImpact: () => {
			// The promise rejects on a device without a vibration motor.
			impactAsync(ImpactFeedbackStyle.Light).catch(noop);
		},
	},
	clock: systemClock,
	DatePicker: DeviceDatePicker,
};
