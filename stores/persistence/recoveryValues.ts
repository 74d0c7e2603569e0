import type { KeyValueStorage } from "@/services/types";

// A recovery value is a copy of a stored value that this release could not parse.

function getRecoveryKey(key: string): string {
	return `${key}.recovery`;
}

/** An earlier recovery value of `key` is kept, on the lines before the new one. */
export async function saveRecoveryValue(
	storage: KeyValueStorage,
	key: string,
	value: string,
): Promise<void> {
	const earlierValue = await storage.get(getRecoveryKey(key));
	if (earlierValue === null) {
		await storage.set(getRecoveryKey(key), value);
	} else if (!earlierValue.includes(value)) {
		await storage.set(getRecoveryKey(key), `${earlierValue}\n${value}`);
	}
}

/** Returns the recovery values that exist, keyed by the original key. */
export async function readRecoveryValues(
	storage: KeyValueStorage,
	keys: string[],
): Promise<Record<string, string>> {
	const valuesByKey: Record<string, string> = {};
	await Promise.all(
		keys.map(async (key) => {
			const value = await storage.get(getRecoveryKey(key));
			if (value !== null) {
				valuesByKey[key] = value;
			}
		}),
	);
	return valuesByKey;
}

export async function removeRecoveryValues(
	storage: KeyValueStorage,
	keys: string[],
): Promise<void> {
	await Promise.all(keys.map((key) => storage.remove(getRecoveryKey(key))));
}
