import capitalize from "lodash/capitalize";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { BaseCategory, BaseItem, Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";

export type BaseFilter = BaseCategory | "anyWeapon";

export const BASE_FILTER_LABELS: Record<BaseFilter, string> = {
	anyWeapon: "Any weapon",
	...BASE_CATEGORY_LABELS,
};

/** Returns the allowed base types as one phrase, such as "Swords, shields". */
export function formatBaseTypes({ bases }: Runeword): string {
	return capitalize(bases.join(", ")).replace("paladin", "Paladin");
}

export function getFittingBases(dataset: Dataset, runeword: Runeword): BaseItem[] {
	return runeword.baseCodes.map((code) => getBaseItem(dataset, code));
}

/** Lists "any weapon" and the categories that have a base with sockets, in display order. */
export function listBaseFilters(dataset: Dataset): BaseFilter[] {
	const filterOrder = Object.keys(BASE_FILTER_LABELS);
	const categories = dataset.baseItems
		.filter(({ maxSockets }) => maxSockets > 0)
		.map(({ category }) => category);
	return ["anyWeapon", ...sortBy(uniq(categories), (category) => filterOrder.indexOf(category))];
}

export function listRunewordsForBase(dataset: Dataset, baseCode: string): Runeword[] {
	return dataset.runewords.filter(({ baseCodes }) => baseCodes.includes(baseCode));
}
