import Import from "lucide-react-native/icons/import";
import { useState, type ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { parseBackup } from "@/engine/backup/backupFile";
import { importTrackerFinds, type ImportResult } from "@/engine/backup/importTrackerFinds";
import { readTrackerFinds } from "@/engine/backup/readTrackerFinds";
import { parseJson } from "@/engine/common/parseJson";
import { useStores, useToastStore } from "@/hooks/useStores";
import { saveAllChanges } from "@/stores/createStores";
import { setGrailEntries } from "@/stores/grailStore";
import { ImportReportSheet } from "./ImportReportSheet";
import { useFileTransfer } from "./useFileTransfer";

function describeUnsupportedFile(text: string): string {
	switch (parseBackup(text).status) {
		case "valid":
			return "That file is a Grailstone backup. Use “Restore” for it.";
		case "malformedJson":
			return "That file isn't valid JSON. Nothing was changed.";
		default:
			return "That file isn't an item list from d2-holy-grail or d2rHolyGrail. Nothing was changed.";
	}
}

export function ImportRow(): ReactElement {
	const stores = useStores();
	const { pickText } = useFileTransfer();
	const showError = useToastStore((state) => state.showError);
	const [importResult, setImportResult] = useState<ImportResult | null>(null);

	async function importFile(): Promise<void> {
		const text = await pickText();
		if (text === null) {
			return;
		}
		const finds = readTrackerFinds(parseJson(text));
		if (finds === null) {
			showError(describeUnsupportedFile(text));
			return;
		}
		// Imported entries would win a later merge, and replace the dates and notes of an unread grail.
		if (!(await stores.grail.verifyReadable())) {
			showError(
				"Nothing was imported, because your saved grail couldn't be read. If this keeps happening, tick one item first.",
			);
			return;
		}
		const result = importTrackerFinds(stores.grail.getState().entries, finds);
		setGrailEntries(stores.grail, result.addedEntries);
		if (await saveAllChanges(stores)) {
			setImportResult(result);
		}
	}

	return (
		<>
			<ListRow
				leading={<IconTile icon={Import} />}
				title="Import from another tracker"
				subtitle="d2-holy-grail or d2rHolyGrail"
				onPress={() => void importFile()}
			/>
			{importResult && (
				<ImportReportSheet result={importResult} onClose={() => setImportResult(null)} />
			)}
		</>
	);
}
