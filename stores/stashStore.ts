import type { StoreApi } from "zustand/vanilla";
import type { RuneCounts } from "@/engine/runewords/runeCounts";
import { stashSchema } from "@/engine/userData/collectionSchemas";
import { filterKnownRunes } from "@/engine/userData/knownIds";
import type { StorageFormat } from "./persistence/storageFormat";

export interface StashState {
	counts: RuneCounts;
}

export const STASH_FORMAT: StorageFormat<StashState> = {
	key: "stash",
	label: "rune stash",
	emptyState: { counts: {} },
	schema: stashSchema.transform(({ counts }) => ({ counts: filterKnownRunes(counts) })),
	getData: (state) => state,
	mergeStates: (stored, changed) => ({ counts: { ...stored.counts, ...changed.counts } }),
};

export function setRuneCount(store: StoreApi<StashState>, runeCode: string, count: number): void {
	store.setState(({ counts }) => ({ counts: { ...counts, [runeCode]: count } }));
}

export function clearRuneCounts(store: StoreApi<StashState>): void {
	store.setState({ counts: {} });
}
