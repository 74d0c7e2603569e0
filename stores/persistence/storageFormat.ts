import * as z from "zod/v3";
import { parseJson } from "@/engine/common/parseJson";

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** How one store's state maps to the value of one storage key. */
export interface StorageFormat<State> {
	key: string;
	/** Names the data in a toast. */
	label: string;
	emptyState: State;
	/** Validates the stored `data`, drops orphaned ids and converts it to state. */
	schema: z.ZodType<State, z.ZodTypeDef, unknown>;
	getData: (state: State) => unknown;
	/**
	 * Combines a value that could not be read at start-up with the changes made since. Without it,
	 * the changed state replaces the value.
	 */
	mergeStates?: (storedState: State, changedState: State) => State;
}

export function serializeState<State>(format: StorageFormat<State>, state: State): string {
	return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: format.getData(state) });
}

/** Returns undefined when `storedValue` is malformed or has another `schemaVersion`. */
export function parseState<State>(
	format: StorageFormat<State>,
	storedValue: string | null,
): State | undefined {
	if (storedValue === null) {
		return format.emptyState;
	}
	const envelope = envelopeSchema.safeParse(parseJson(storedValue)).data;
	return envelope && format.schema.safeParse(envelope.data).data;
}
