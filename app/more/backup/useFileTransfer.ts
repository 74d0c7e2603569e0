import { useRef } from "react";
import { useServices } from "@/hooks/useServices";
import { useToastStore } from "@/hooks/useStores";

const MAX_FILE_MEGABYTES = 5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface FileTransfer {
	/** Resolves to null when the user cancels, and after an error toast. */
	pickText: () => Promise<string | null>;
	/** Resolves to whether the share sheet opened. A failure shows an error toast. */
	shareText: (fileName: string, text: string) => Promise<boolean>;
}

export function useFileTransfer(): FileTransfer {
	const { files } = useServices();
	const showError = useToastStore((state) => state.showError);
	// On Android a second request rejects while the first is open, so a double tap is ignored.
	const isBusyRef = useRef(false);

	async function runExclusively<Result>(
		operation: () => Promise<Result>,
		failureMessage: string,
	): Promise<Result | null> {
		if (isBusyRef.current) {
			return null;
		}
		isBusyRef.current = true;
		const result = await operation().catch(() => {
			showError(failureMessage);
			return null;
		});
		isBusyRef.current = false;
		return result;
	}

	async function readPickedFile(): Promise<string | null> {
		const file = await files.pickFile();
		if (file === null) {
			return null;
		}
		if (file.sizeInBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
			showError(
				`That file is over ${MAX_FILE_MEGABYTES} MB, too large to be a collection. Nothing was changed.`,
			);
			return null;
		}
		return file.readText();
	}

	return {
		pickText: () => runExclusively(readPickedFile, "Couldn't read that file. Nothing was changed."),
		shareText: async (fileName, text) => {
			const isShared = await runExclusively(
				() => files.shareJsonFile(fileName, text).then(() => true),
				"Couldn't export the file. Check your free storage and try again.",
			);
			return isShared ?? false;
		},
	};
}
