import type { BackupContent } from "@/engine/backup/backupFile";
import type { KeyValueStorage } from "@/services/types";
import { saveAllChanges, type Stores } from "./createStores";
import { readRecoveryValues, removeRecoveryValues } from "./persistence/recoveryValues";

export function getBackupContent(stores: Stores): BackupContent {
	const { ruleset, appearance } = stores.settings.getState();
	return {
		runeCounts: stores.stash.getState().counts,
		grailEntries: stores.grail.getState().entries,
		favouriteIds: stores.favourites.getState().runewordIds,
		settings: { ruleset, appearance },
	};
}

/** Returns the labels of the collection's keys that a second read still cannot load. */
export async function findUnreadableCollections(stores: Stores): Promise<string[]> {
	// Settings are read again too, but a backup is worth making without them.
	await stores.settings.verifyReadable();

	const unreadableLabels: string[] = [];
	for (const store of [stores.grail, stores.stash, stores.favourites]) {
		if (!(await store.verifyReadable())) {
			unreadableLabels.push(store.label);
		}
	}
	return unreadableLabels;
}

/** Replaces the state in memory at once. Resolves to whether it was also saved. */
export function restoreBackupContent(stores: Stores, content: BackupContent): Promise<boolean> {
	stores.stash.overwriteState({ counts: content.runeCounts });
	stores.grail.overwriteState({ entries: content.grailEntries });
	stores.favourites.overwriteState({ runewordIds: content.favouriteIds });
	const settings = stores.settings.getState();
	stores.settings.overwriteState({
		...settings,
		// A backup made before a game was chosen has a null ruleset, which keeps the current game.
		ruleset: content.settings.ruleset ?? settings.ruleset,
		appearance: content.settings.appearance ?? settings.appearance,
	});
	return saveAllChanges(stores);
}

function getStorageKeys(stores: Stores): string[] {
	return stores.persistedStores.map(({ key }) => key);
}

/**
 * Resolves to whether the empty state was saved. Rejects when a recovery value cannot be
 * removed.
 */
export async function resetAllData(stores: Stores, storage: KeyValueStorage): Promise<boolean> {
	stores.persistedStores.forEach((store) => store.resetState());
	const isSaved = await saveAllChanges(stores);
	await removeRecoveryValues(storage, getStorageKeys(stores));
	stores.recovery.setState({ hasRecoveryValues: false });
	return isSaved;
}

export async function serializeRecoveryValues(
	stores: Stores,
	storage: KeyValueStorage,
): Promise<string> {
	return JSON.stringify(await readRecoveryValues(storage, getStorageKeys(stores)), null, 2);
}
