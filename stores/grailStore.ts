import type { StoreApi } from "zustand/vanilla";
import type { GrailEntries, GrailEntry } from "@/engine/grail/grailEntries";
import { grailSchema } from "@/engine/userData/collectionSchemas";
import { indexKnownEntries } from "@/engine/userData/knownIds";
import type { StorageFormat } from "./persistence/storageFormat";

export interface GrailState {
	entries: GrailEntries;
}

export const GRAIL_FORMAT: StorageFormat<GrailState> = {
	key: "grail",
	label: "grail",
	emptyState: { entries: {} },
	schema: grailSchema.transform((entries) => ({ entries: indexKnownEntries(entries) })),
	getData: ({ entries }) => Object.values(entries),
	mergeStates: (stored, changed) => ({ entries: { ...stored.entries, ...changed.entries } }),
};

export function setGrailEntries(store: StoreApi<GrailState>, changedEntries: GrailEntries): void {
	store.setState(({ entries }) => ({ entries: { ...entries, ...changedEntries } }));
}

export function setGrailEntry(store: StoreApi<GrailState>, entry: GrailEntry): void {
	setGrailEntries(store, { [entry.itemId]: entry });
}
