import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { serializeBackup } from "@/engine/backup/backupFile";
import { formatRelativeDate, getLocalDate } from "@/engine/common/calendarDates";
import { formatList } from "@/engine/common/formatList";
import { useServices } from "@/hooks/useServices";
import { useSettingsStore, useStores, useToastStore } from "@/hooks/useStores";
import { useToday } from "@/hooks/useToday";
import { findUnreadableCollections, getBackupContent } from "@/stores/backupActions";
import { useFileTransfer } from "./useFileTransfer";

export function BackupRow(): ReactElement {
	const { clock } = useServices();
	const stores = useStores();
	const today = useToday();
	const { shareText } = useFileTransfer();
	const showError = useToastStore((state) => state.showError);
	const lastExportedAt = useSettingsStore((settings) => settings.lastExportedAt);

	async function exportBackup(): Promise<void> {
		const unreadableLabels = await findUnreadableCollections(stores);
		if (unreadableLabels.length > 0) {
			showError(
				`No backup was made, because your saved ${formatList(unreadableLabels)} couldn't be read. If this keeps happening, make a change there first.`,
			);
			return;
		}
		const exportedAt = clock.getCurrentTime();
		const text = serializeBackup(getBackupContent(stores), exportedAt);
		if (await shareText(`grailstone-backup-${getLocalDate(exportedAt)}.json`, text)) {
			stores.settings.setState({ lastExportedAt: exportedAt.toISOString() });
		}
	}

	// "Exported", not "backed up": the share sheet does not report whether the file was saved.
	const status =
		lastExportedAt === null
			? "Never exported"
			: `Last exported ${formatRelativeDate(getLocalDate(new Date(lastExportedAt)), today)}`;

	return (
		<ListRow
			leading={<IconTile icon={Share} />}
			title="Backup"
			subtitle={status}
			onPress={() => void exportBackup()}
		/>
	);
}
