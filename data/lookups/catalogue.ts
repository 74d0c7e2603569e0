import type { BaseItem } from "../types/catalogue";
import type { Dataset } from "../types/dataset";
import { createLookup } from "./createLookup";

export const { find: findRune, get: getRune } = createLookup(
	"rune",
	(dataset) => dataset.runes,
	(rune) => rune.code,
);

export const { get: getRuneword } = createLookup(
	"runeword",
	(dataset) => dataset.runewords,
	(runeword) => runeword.id,
);

export const { find: findBaseItem, get: getBaseItem } = createLookup(
	"base item",
	(dataset) => dataset.baseItems,
	(baseItem) => baseItem.code,
);

export const { find: findItem, get: getItem } = createLookup(
	"item",
	(dataset) => dataset.items,
	(item) => item.id,
);

export const { get: getItemSet } = createLookup(
	"set",
	(dataset) => dataset.sets,
	(itemSet) => itemSet.name,
);

/** Lists the bases that a player can search for or choose. */
export function listOrdinaryBases(dataset: Dataset): BaseItem[] {
	return dataset.baseItems.filter(({ isUniqueOnly }) => !isUniqueOnly);
}
