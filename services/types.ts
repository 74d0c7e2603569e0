import type { ComponentType } from "react";

export interface KeyValueStorage {
	/** Resolves to null when `key` has no value. */
	get: (key: string) => Promise<string | null>;
	set: (key: string, value: string) => Promise<void>;
	remove: (key: string) => Promise<void>;
}

export interface PickedFile {
	sizeInBytes: number;
	readText: () => Promise<string>;
}

export interface FileService {
	/** Opens the share sheet. Resolves alike whether the user saved the file or cancelled. */
	shareJsonFile: (fileName: string, text: string) => Promise<void>;
	/** Resolves to null when the user cancels. */
	pickFile: () => Promise<PickedFile | null>;
}

interface Haptics {
	playLightImpact: () => void;
}

export interface Clock {
	getCurrentTime: () => Date;
}

export interface DatePickerProps {
	value: Date;
	maximumDate: Date;
	colorScheme: "light" | "dark";
	accentColor: string;
	onChange: (date: Date) => void;
	/** Called by a picker that is a dialog, when it closes. */
	onClose: () => void;
}

/** Everything that the app needs from the device. An entry point passes these to `Root`. */
export interface Services {
	storage: KeyValueStorage;
	files: FileService;
	haptics: Haptics;
	clock: Clock;
	/** Applies the app's theme to system dialogs, the share sheet and the keyboard. */
	setNativeAppearance: (appearance: "system" | "light" | "dark") => void;
	/** Shown for as long as it is mounted. */
	DatePicker: ComponentType<DatePickerProps>;
}
