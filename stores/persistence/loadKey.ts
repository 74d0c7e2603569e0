import type { KeyValueStorage } from "@/services/types";
import { parseState, type StorageFormat } from "./storageFormat";

export interface LoadedKey<State> {
	format: StorageFormat<State>;
	/** Undefined when the read failed or the value is malformed. */
	state: State | undefined;
}

export async function loadKey<State>(
	storage: KeyValueStorage,
	format: StorageFormat<State>,
): Promise<LoadedKey<State>> {
	try {
		return { format, state: parseState(format, await storage.get(format.key)) };
	} catch {
		return { format, state: undefined };
	}
}
