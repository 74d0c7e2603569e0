import compact from "lodash/compact";
import type { ReactElement } from "react";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { RULESET_LABELS } from "@/data/labels";
import type { BackupContent, ParsedBackup } from "@/engine/backup/backupFile";
import { formatDate, getLocalDate } from "@/engine/common/calendarDates";
import { formatList } from "@/engine/common/formatList";
import { formatCount } from "@/engine/common/formatNumbers";
import { countFinds } from "@/engine/grail/grailEntries";
import { useDataset } from "@/hooks/useDataset";
import { BackupComparison } from "./BackupComparison";

export interface PendingRestore {
	backup: ParsedBackup;
	currentContent: BackupContent;
	/** The stored collections that `currentContent` lacks, because they cannot be read. */
	unreadableLabels: string[];
}

interface RestoreConfirmationSheetProps extends PendingRestore {
	onConfirm: () => void;
	onClose: () => void;
}

export function RestoreConfirmationSheet({
	backup: { content, exportedAt },
	currentContent,
	unreadableLabels,
	onConfirm,
	onClose,
}: RestoreConfirmationSheetProps): ReactElement {
	const { ruleset } = useDataset();
	const backupRuleset = content.settings.ruleset ?? ruleset;
	const lostFindCount = countFinds(currentContent.grailEntries) - countFinds(content.grailEntries);
	const sentences = compact([
		`Exported on ${formatDate(getLocalDate(exportedAt), "long")}. It replaces what is on this phone.`,
		unreadableLabels.length > 0 &&
			`That includes your saved ${formatList(unreadableLabels)}, which couldn't be read.`,
		lostFindCount > 0 && `It has ${formatCount(lostFindCount, "fewer find")}.`,
		backupRuleset !== ruleset && `It switches the game to ${RULESET_LABELS[backupRuleset]}.`,
	]);

	return (
		<ConfirmationSheet
			control={{ isOpen: true, onClose }}
			title="Restore this backup?"
			message={sentences.join(" ")}
			confirmLabel="Restore backup"
			isDestructive={lostFindCount > 0}
			onConfirm={onConfirm}
		>
			<BackupComparison currentContent={currentContent} backupContent={content} />
		</ConfirmationSheet>
	);
}
