import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deviceFiles } from "../deviceFiles";

const mockFile = {
	uri: "file:///cache/backup.json",
	size: 42,
	create: jest.fn(),
	write: jest.fn(),
	text: jest.fn(),
};

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: { cache: "file:///cache" },
	File: jest.fn(() => mockFile),
}));

function mockPickedAsset(size?: number) {
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ uri: "content://picked", name: "backup.json", lastModified: 0, size }],
	});
}

afterEach(() => jest.clearAllMocks());

describe("shareJsonFile", () => {
	it("replaces an earlier file with the text", async () => {
		await deviceFiles.shareJsonFile("backup.json", "{}");

		expect(mockFile.create).toHaveBeenCalledWith({ overwrite: true });
		expect(mockFile.write).toHaveBeenCalledWith("{}");
	});

	it("shares the file as JSON", async () => {
		await deviceFiles.shareJsonFile("backup.json", "{}");

		expect(shareAsync).toHaveBeenCalledWith(
			mockFile.uri,
			expect.objectContaining({ mimeType: "application/json", UTI: "public.json" }),
		);
	});

	it("rejects without sharing when the write fails", async () => {
		mockFile.write.mockImplementationOnce(() => {
			throw new Error("Disk full");
		});

		await expect(deviceFiles.shareJsonFile("backup.json", "{}")).rejects.toThrow("Disk full");
		expect(shareAsync).not.toHaveBeenCalled();
	});
});

describe("pickFile", () => {
	it("resolves to null when the user cancels", async () => {
		jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

		expect(await deviceFiles.pickFile()).toBeNull();
	});

	it("accepts any type, and copies the file only on iOS", async () => {
		mockPickedAsset();

		await deviceFiles.pickFile();

		expect(getDocumentAsync).toHaveBeenCalledWith({
			type: "*/*",
			copyToCacheDirectory: Platform.OS === "ios",
		});
	});

	it.each([
		{ pickerSize: 7, expected: 7 },
		{ pickerSize: undefined, expected: 42 },
	])(
		"reports $expected bytes without reading when the picker reports $pickerSize",
		async ({ pickerSize, expected }) => {
			mockPickedAsset(pickerSize);

			const file = await deviceFiles.pickFile();

			expect(file?.sizeInBytes).toBe(expected);
			expect(mockFile.text).not.toHaveBeenCalled();
		},
	);

	it("reads the picked file's text", async () => {
		mockPickedAsset();
		mockFile.text.mockResolvedValue("content");

		const file = await deviceFiles.pickFile();

		expect(await file?.readText()).toBe("content");
	});
});
