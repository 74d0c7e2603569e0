import keyBy from "lodash/keyBy";
import pickBy from "lodash/pickBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { catalogueIndex } from "@/data/catalogueIndex";
import type { GrailEntries, GrailEntry } from "../grail/grailEntries";
import type { RuneCounts } from "../runewords/runeCounts";

// An id is known when either ruleset has it, so that changing the game drops nothing.
const RUNE_CODES = new Set(catalogueIndex.runeCodes);
const ITEM_IDS = new Set(catalogueIndex.items.map(({ id }) => id));
const RUNEWORD_IDS = new Set(catalogueIndex.runewordIds);

export function filterKnownRunes(runeCounts: RuneCounts): RuneCounts {
	return pickBy(runeCounts, (_count, code) => RUNE_CODES.has(code));
}

/** When an item has several entries, a found one wins. */
export function indexKnownEntries(entries: GrailEntry[]): GrailEntries {
	const knownEntries = entries.filter(({ itemId }) => ITEM_IDS.has(itemId));
	return keyBy(
		sortBy(knownEntries, ({ found }) => found),
		({ itemId }) => itemId,
	);
}

export function filterKnownRunewords(runewordIds: string[]): string[] {
	return uniq(runewordIds).filter((id) => RUNEWORD_IDS.has(id));
}

export function countUnknownIds(
	runeCounts: RuneCounts,
	entries: GrailEntry[],
	runewordIds: string[],
): number {
	return (
		Object.keys(runeCounts).filter((code) => !RUNE_CODES.has(code)).length +
		entries.filter(({ itemId }) => !ITEM_IDS.has(itemId)).length +
		runewordIds.filter((id) => !RUNEWORD_IDS.has(id)).length
	);
}
