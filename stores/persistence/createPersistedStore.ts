import isMatch from "lodash/isMatch";
import noop from "lodash/noop";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/types";
import type { LoadedKey } from "./loadKey";
import { saveRecoveryValue } from "./recoveryValues";
import { parseState, serializeState } from "./storageFormat";

/** The storage operations of one key. They run one at a time, in call order. */
export interface KeyPersistence {
	key: string;
	label: string;
	/** Writes the latest state if it has unsaved changes. Rejects when that fails. */
	saveChanges: () => Promise<void>;
	/** Reads the value again if it was unreadable, and resolves to whether it is readable now. */
	verifyReadable: () => Promise<boolean>;
	/** Sets the empty state. The next write does not protect an unreadable value. */
	resetState: () => void;
}

export interface PersistedStore<State> extends StoreApi<State>, KeyPersistence {
	/** Sets the state. The next write does not protect an unreadable value. */
	overwriteState: (state: State) => void;
}

/**
 * "unread": storage may hold data that the state lacks, so it must be read before a write.
 * "malformed": the value cannot be parsed and has a recovery copy, so a write may replace it.
 */
type StoredValueStatus = "loaded" | "unread" | "malformed";

export function createPersistedStore<State extends object>(
	storage: KeyValueStorage,
	{ format, state: loadedState }: LoadedKey<State>,
	onRecoveryValueSaved: () => void,
): PersistedStore<State> {
	const store = createStore<State>(() => loadedState ?? format.emptyState);
	let status: StoredValueStatus = loadedState === undefined ? "unread" : "loaded";
	let savedState: State | null = store.getState();
	let lastOperation: Promise<unknown> = Promise.resolve();

	function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
		const result = lastOperation.then(operation);
		lastOperation = result.catch(noop);
		return result;
	}

	function hasUnsavedChanges(): boolean {
		return store.getState() !== savedState;
	}

	function adoptStoredState(storedState: State): void {
		status = "loaded";
		if (!hasUnsavedChanges()) {
			savedState = storedState;
			store.setState(storedState, true);
		} else if (format.mergeStates !== undefined) {
			store.setState(format.mergeStates(storedState, store.getState()), true);
		}
	}

	/** Returns whether a merge would replace a stored entry that the user has never been shown. */
	function hasMergeConflict(storedState: State): boolean {
		const mergedState = format.mergeStates?.(storedState, store.getState());
		return mergedState !== undefined && !isMatch(mergedState, storedState);
	}

	async function readAgain(): Promise<void> {
		const storedValue = await storage.get(format.key);
		const storedState = parseState(format, storedValue);
		if (storedValue !== null && (storedState === undefined || hasMergeConflict(storedState))) {
			await saveRecoveryValue(storage, format.key, storedValue);
			onRecoveryValueSaved();
		}
		// overwriteState can be called while the operations above are in flight.
		if (status !== "unread") {
			return;
		}
		if (storedState === undefined) {
			status = "malformed";
		} else {
			adoptStoredState(storedState);
		}
	}

	async function saveChanges(): Promise<void> {
		if (!hasUnsavedChanges()) {
			return;
		}
		if (status === "unread") {
			await readAgain();
		}
		const state = store.getState();
		await storage.set(format.key, serializeState(format, state));
		savedState = state;
		status = "loaded";
	}

	async function verifyReadable(): Promise<boolean> {
		if (status === "unread") {
			await readAgain().catch(noop);
		}
		return status === "loaded";
	}

	function overwriteState(state: State): void {
		status = "loaded";
		savedState = null;
		store.setState(state, true);
	}

	return {
		...store,
		key: format.key,
		label: format.label,
		saveChanges: () => enqueueOperation(saveChanges),
		verifyReadable: () => enqueueOperation(verifyReadable),
		overwriteState,
		resetState: () => overwriteState(format.emptyState),
	};
}
