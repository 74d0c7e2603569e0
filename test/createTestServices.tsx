import { View } from "react-native";
import type { FileService, PickedFile } from "@/services/types";
import { createMemoryStorage, type MemoryStorage } from "./memoryStorage";

/** 9 January 2027, at noon local time. */
const DEFAULT_TIME = "2027-01-09T12:00:00";

export interface TestServiceOptions {
	storage?: MemoryStorage;
	currentTime?: string;
}

/** A test chooses a date with `fireEvent(screen.getByTestId("date picker"), "change", date)`. */
function TestDatePicker() {
	return <View testID="date picker" />;
}

export function createPickedFile(text: string): PickedFile {
	return { sizeInBytes: text.length, readText: () => Promise.resolve(text) };
}

export function createTestServices({
	storage = createMemoryStorage(),
	currentTime = DEFAULT_TIME,
}: TestServiceOptions) {
	return {
		storage,
		files: {
			shareJsonFile: jest
				.fn<Promise<void>, Parameters<FileService["shareJsonFile"]>>()
				.mockResolvedValue(),
			pickFile: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null),
		},
		haptics: { playLightImpact: jest.fn() },
		clock: { getCurrentTime: () => new Date(currentTime) },
		setNativeAppearance: jest.fn(),
		DatePicker: TestDatePicker,
	};
}
