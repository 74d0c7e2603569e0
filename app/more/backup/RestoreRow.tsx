import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState, type ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { parseBackup, type ParsedBackup } from "@/engine/backup/backupFile";
import { formatCount } from "@/engine/common/formatNumbers";
import { useStores, useToastStore } from "@/hooks/useStores";
import {
	findUnreadableCollections,
	getBackupContent,
	restoreBackupContent,
} from "@/stores/backupActions";
import { describeBackupRejection } from "./describeBackupRejection";
import { RestoreConfirmationSheet, type PendingRestore } from "./RestoreConfirmationSheet";
import { useFileTransfer } from "./useFileTransfer";

export function RestoreRow(): ReactElement {
	const stores = useStores();
	const { pickText } = useFileTransfer();
	const showError = useToastStore((state) => state.showError);
	const showSuccess = useToastStore((state) => state.showSuccess);
	const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);

	async function chooseBackup(): Promise<void> {
		const text = await pickText();
		if (text === null) {
			return;
		}
		const result = parseBackup(text);
		if (result.status === "valid") {
			const unreadableLabels = await findUnreadableCollections(stores);
			setPendingRestore({
				backup: result,
				currentContent: getBackupContent(stores),
				unreadableLabels,
			});
		} else {
			showError(`${describeBackupRejection(result)} Nothing was changed.`);
		}
	}

	async function restoreBackup({ content, skippedIdCount }: ParsedBackup): Promise<void> {
		if (await restoreBackupContent(stores, content)) {
			showSuccess(
				skippedIdCount === 0
					? "Backup restored."
					: `Backup restored. ${formatCount(skippedIdCount, "unknown item")} skipped.`,
			);
		}
	}

	return (
		<>
			<ListRow
				leading={<IconTile icon={FolderOpen} />}
				title="Restore"
				onPress={() => void chooseBackup()}
			/>
			{pendingRestore && (
				<RestoreConfirmationSheet
					{...pendingRestore}
					onConfirm={() => void restoreBackup(pendingRestore.backup)}
					onClose={() => setPendingRestore(null)}
				/>
			)}
		</>
	);
}
