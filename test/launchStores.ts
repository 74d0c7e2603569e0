import { createStores } from "@/stores/createStores";
import { loadStoredState } from "@/stores/loadStoredState";
import type { MemoryStorage } from "./memoryStorage";

export async function launchStores(storage: MemoryStorage) {
	return createStores({ storage }, await loadStoredState(storage));
}

/** Every read fails during the launch, and works again afterwards. */
export async function launchStoresAfterFailedRead(storage: MemoryStorage) {
	storage.failsReads = true;
	const stores = await launchStores(storage);
	storage.failsReads = false;
	return stores;
}

/** Waits for the writes that the stores have started by themselves. Needs fake timers. */
export async function waitForWrites() {
	await jest.runAllTimersAsync();
}
