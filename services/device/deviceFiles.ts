import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { FileService, PickedFile } from "../types";

async function shareJsonFile(fileName: string, text: string): Promise<void> {
	const file = new File(Paths.cache, fileName);
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, {
		mimeType: "application/json",
		UTI: "public.json",
		dialogTitle: fileName,
	});
}

async function pickFile(): Promise<PickedFile | null> {
	const result = await getDocumentAsync({
		// Some Android providers report a .json file as application/octet-stream.
		type: "*/*",
		// On Android, File reads the content:// URI directly, and Expo Go can deny reads of a copy.
		copyToCacheDirectory: Platform.OS !== "android",
	});
	const asset = result.canceled ? undefined : result.assets[0];
	if (asset === undefined) {
		return null;
	}
	const file = new File(asset.uri);
	return { sizeInBytes: asset.size ?? file.size, readText: () => file.text() };
}

export const deviceFiles: FileService = { shareJsonFile, pickFile };
