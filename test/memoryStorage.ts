import type { KeyValueStorage } from "@/services/types";

export interface MemoryStorage extends KeyValueStorage {
	values: Map<string, string>;
	/** While true, `get` rejects. */
	failsReads: boolean;
	/** While true, `set` and `remove` reject. */
	failsWrites: boolean;
	/** Each `set` takes the first of these and waits that many milliseconds before it writes. */
	writeDelaysMs: number[];
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
	const storage: MemoryStorage = {
		values: new Map(Object.entries(initialValues)),
		failsReads: false,
		failsWrites: false,
		writeDelaysMs: [],

		get: (key) =>
			storage.failsReads
				? Promise.reject(new Error(`Read of "${key}" failed`))
				: Promise.resolve(storage.values.get(key) ?? null),

		set: async (key, value) => {
			const delayMs = storage.writeDelaysMs.shift();
			if (delayMs !== undefined) {
				await new Promise((resolve) => setTimeout(resolve, delayMs));
			}
			if (storage.failsWrites) {
				throw new Error(`Write of "${key}" failed`);
			}
			storage.values.set(key, value);
		},

		remove: (key) => {
			if (storage.failsWrites) {
				return Promise.reject(new Error(`Removal of "${key}" failed`));
			}
			storage.values.delete(key);
			return Promise.resolve();
		},
	};
	return storage;
}

/** Wraps `data` as a version 1 stored value. */
export function createStoredValue(data: unknown): string {
	return JSON.stringify({ schemaVersion: 1, data });
}

export function readStoredData(storage: MemoryStorage, key: string): unknown {
	return (JSON.parse(storage.values.get(key) ?? "{}") as { data?: unknown }).data;
}
