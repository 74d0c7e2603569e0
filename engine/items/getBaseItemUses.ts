import sortBy from "lodash/sortBy";
import { ITEM_KINDS, type Item, type ItemKind, type Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { isItemFound, type GrailEntries } from "../grail/grailEntries";
import { countMissingRunes, isMakeable, type RuneCounts } from "../runewords/runeCounts";
import { listRunewordsForBase } from "../runewords/runewordBases";

/** The items and runewords that use one base, compared with the grail and the stash. */
export interface BaseItemUses {
	/** The unique and set items on the base. */
	items: Item[];
	/** The kinds of which the grail lacks an item on the base. */
	missingKinds: ItemKind[];
	/** The runewords that the base can hold, those with the fewest missing runes first. */
	runewords: Runeword[];
	makeableCount: number;
}

export function getBaseItemUses(
	dataset: Dataset,
	baseCode: string,
	entries: GrailEntries,
	runeCounts: RuneCounts,
): BaseItemUses {
	const items = dataset.items.filter((item) => item.baseCode === baseCode);
	const missingItems = items.filter((item) => item.inGrail && !isItemFound(entries, item.id));
	const runewords = listRunewordsForBase(dataset, baseCode);
	return {
		items,
		missingKinds: ITEM_KINDS.filter((kind) => missingItems.some((item) => item.kind === kind)),
		runewords: sortBy(runewords, (runeword) => countMissingRunes(runeword, runeCounts)),
		makeableCount: runewords.filter((runeword) => isMakeable(runeword, runeCounts)).length,
	};
}
