import type { KeyValueStorage } from "@/services/types";

/** Keeps each `namespace` apart in localStorage. `initialValues` apply to keys never written. */
export function createBrowserStorage(
	namespace: string,
	initialValues: Record<string, string> = {},
): KeyValueStorage {
	const getStorageKey = (key: string): string => `${namespace}:${key}`;
	return {
		get: (key) =>
			Promise.resolve(localStorage.getItem(getStorageKey(key)) ?? initialValues[key] ?? null),
		set: (key, value) => {
			localStorage.setItem(getStorageKey(key), value);
			return Promise.resolve();
		},
		remove: (key) => {
			localStorage.removeItem(getStorageKey(key));
			return Promise.resolve();
		},
	};
}
