import type { FileService, PickedFile } from "@/services/types";

function downloadJsonFile(fileName: string, text: string): Promise<void> {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
	link.download = fileName;
	link.click();
	URL.revokeObjectURL(link.href);
	return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
	return new Promise((resolve) => {
		const input = document.createElement("input");
		input.type = "file";
		input.oncancel = () => resolve(null);
		input.onchange = () => {
			const file = input.files?.[0];
			resolve(file ? { sizeInBytes: file.size, readText: () => file.text() } : null);
		};
		input.click();
	});
}

export const browserFiles: FileService = { shareJsonFile: downloadJsonFile, pickFile };
