import truncate from "lodash/truncate";
import { BACKUP_SCHEMA_VERSION, type BackupRejection } from "@/engine/backup/backupFile";

// A field's path and message can quote the file, which can hold text of any length.
const MAX_DETAIL_LENGTH = 120;

export function describeBackupRejection(rejection: BackupRejection): string {
	switch (rejection.status) {
		case "malformedJson":
			return "That file isn't valid JSON, so it isn't a backup.";
		case "notBackup":
			return "That file isn't a Grailstone backup: it has no schemaVersion number.";
		case "trackerFile":
			return "That file is from another tracker. Use “Import from another tracker” for it.";
		case "unsupportedVersion":
			return `That backup has format version ${rejection.schemaVersion}, and this app reads version ${BACKUP_SCHEMA_VERSION}.`;
		case "invalidField":
			return `That backup is damaged at ${truncate(`${rejection.path}: ${rejection.message}`, { length: MAX_DETAIL_LENGTH })}.`;
	}
}
