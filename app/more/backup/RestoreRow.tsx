import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState, type ReactElement } from "react";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { parseBackup, type BackupContent, type ParsedBackup } from "@/engine/backup/backupFile";
import { formatDate, getLocalDate } from "@/engine/common/calendarDates";
import { formatCount } from "@/engine/common/formatNumbers";
import { useStores, useToastStore } from "@/hooks/useStores";
import { getBackupContent, restoreBackupContent } from "@/stores/backupActions";
import { BackupComparison } from "./BackupComparison";
import { describeBackupRejection } from "./describeBackupRejection";
import { useFileTransfer } from "./useFileTransfer";

interface PendingRestore {
	backup: ParsedBackup;
	currentContent: BackupContent;
}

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
			setPendingRestore({ backup: result, currentContent: getBackupContent(stores) });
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
				<ConfirmationSheet
					control={{ isOpen: true, onClose: () => setPendingRestore(null) }}
					title="Restore this backup?"
					message={`Exported on ${formatDate(getLocalDate(pendingRestore.backup.exportedAt), "long")}. It replaces what is on this phone.`}
					confirmLabel="Restore backup"
					onConfirm={() => void restoreBackup(pendingRestore.backup)}
				>
					<BackupComparison
						currentContent={pendingRestore.currentContent}
						backupContent={pendingRestore.backup.content}
					/>
				</ConfirmationSheet>
			)}
		</>
	);
}
