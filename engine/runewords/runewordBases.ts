import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { BaseCategory, BaseItem, Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";

export function getFittingBases(dataset: Dataset, runeword: Runeword): BaseItem[] {
	return runeword.baseCodes.map((code) => getBaseItem(dataset, code));
}

/** Lists the categories that have a base with sockets, in the order of their labels. */
export function listSocketableCategories(dataset: Dataset): BaseCategory[] {
	const categoryOrder = Object.keys(BASE_CATEGORY_LABELS);
	const categories = dataset.baseItems
		.filter(({ maxSockets }) => maxSockets > 0)
		.map(({ category }) => category);
	return sortBy(uniq(categories), (category) => categoryOrder.indexOf(category));
}
