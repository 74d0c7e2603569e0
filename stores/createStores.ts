import { createStore, type StoreApi } from "zustand/vanilla";
import { formatList } from "@/engine/common/formatList";
import type { Services } from "@/services/types";
import type { LoadedState, StatesByKey } from "./loadStoredState";
import {
	createPersistedStore,
	type KeyPersistence,
	type PersistedStore,
} from "./persistence/createPersistedStore";
import { createToastStore, type ToastState } from "./toastStore";

type PersistedStores = { [Key in keyof StatesByKey]: PersistedStore<StatesByKey[Key]> };

export interface Stores extends PersistedStores {
	toasts: StoreApi<ToastState>;
	recovery: StoreApi<{ hasRecoveryValues: boolean }>;
	persistedStores: KeyPersistence[];
}

/**
 * Writes every key that has unsaved changes. Resolves to false, after an error toast, if one
 * fails.
 */
export async function saveAllChanges({ persistedStores, toasts }: Stores): Promise<boolean> {
	const results = await Promise.allSettled(persistedStores.map((store) => store.saveChanges()));
	const failedLabels = persistedStores
		.filter((_store, index) => results[index]?.status === "rejected")
		.map(({ label }) => label);
	if (failedLabels.length > 0) {
		toasts
			.getState()
			.showError(
				`Couldn't save your ${formatList(failedLabels)}. Grailstone will try again at your next change.`,
			);
	}
	return failedLabels.length === 0;
}

function reportUnreadKeys({ toasts }: Stores, { keys }: LoadedState): void {
	const unreadLabels = Object.values(keys)
		.filter(({ state }) => state === undefined)
		.map(({ format }) => format.label);
	if (unreadLabels.length > 0) {
		toasts
			.getState()
			.showError(`Couldn't read your saved ${formatList(unreadLabels)}. Nothing has been deleted.`);
	}
}

export function createStores(
	{ storage }: Pick<Services, "storage">,
	loadedState: LoadedState,
): Stores {
	const { keys, hasRecoveryValues } = loadedState;
	const recovery = createStore(() => ({ hasRecoveryValues }));
	const markRecoverable = (): void => recovery.setState({ hasRecoveryValues: true });

	const storesByKey: PersistedStores = {
		stash: createPersistedStore(storage, keys.stash, markRecoverable),
		grail: createPersistedStore(storage, keys.grail, markRecoverable),
		favourites: createPersistedStore(storage, keys.favourites, markRecoverable),
		dropInputs: createPersistedStore(storage, keys.dropInputs, markRecoverable),
		breakpointInputs: createPersistedStore(storage, keys.breakpointInputs, markRecoverable),
		settings: createPersistedStore(storage, keys.settings, markRecoverable),
	};
	const stores: Stores = {
		...storesByKey,
		toasts: createToastStore(),
		recovery,
		persistedStores: Object.values(storesByKey),
	};

	// A change to any key also retries the failed writes of the others.
	for (const store of Object.values(storesByKey)) {
		store.subscribe(() => void saveAllChanges(stores));
	}
	reportUnreadKeys(stores, loadedState);
	return stores;
}
