import sortBy from "lodash/sortBy";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import { getBaseItem, listOrdinaryBases } from "@/data/lookups/catalogue";
import type { BaseItem, Item, Slot, Tier } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { CHARACTER_LEVEL_RANGE } from "@/data/types/game";
import { getRangeError, type FieldErrors } from "../common/fieldErrors";
import { createSearch } from "../search/createSearch";

export type ItemSort = "name" | "levelAscending" | "levelDescending";

/** Null means that a filter is off. */
export interface ItemFilters {
	slot: Slot | null;
	tier: Tier | null;
	minLevel: number | null;
	maxLevel: number | null;
}

export const NO_ITEM_FILTERS: ItemFilters = {
	slot: null,
	tier: null,
	minLevel: null,
	maxLevel: null,
};

export function validateItemFilters({ minLevel, maxLevel }: ItemFilters): FieldErrors<ItemFilters> {
	const isInverted = minLevel !== null && maxLevel !== null && minLevel > maxLevel;
	return {
		minLevel:
			getRangeError(minLevel, CHARACTER_LEVEL_RANGE, "a level") ??
			(isInverted ? "The minimum level can't be above the maximum." : undefined),
		maxLevel: getRangeError(maxLevel, CHARACTER_LEVEL_RANGE, "a level"),
	};
}

const searchItems = createSearch(
	(dataset: Dataset) => dataset.items,
	(item, dataset) => {
		const baseItem = getBaseItem(dataset, item.baseCode);
		return {
			name: item.name,
			keywords: [baseItem.name, BASE_CATEGORY_LABELS[baseItem.category], item.setName ?? ""],
			details: [...item.stats.map(({ text }) => text), ...item.setBonuses],
		};
	},
);

const searchBaseItems = createSearch(listOrdinaryBases, ({ name }) => ({ name }));

function matchesFilters({ slot, tier, reqLevel }: Item | BaseItem, filters: ItemFilters): boolean {
	return (
		(filters.slot === null || slot === filters.slot) &&
		(filters.tier === null || tier === filters.tier) &&
		(filters.minLevel === null || reqLevel >= filters.minLevel) &&
		(filters.maxLevel === null || reqLevel <= filters.maxLevel)
	);
}

/** Returns the matches by relevance, or by name when `searchText` is empty. */
export function filterItems(dataset: Dataset, searchText: string, filters: ItemFilters): Item[] {
	return searchItems(dataset, searchText).filter((item) => matchesFilters(item, filters));
}

export function filterBaseItems(
	dataset: Dataset,
	searchText: string,
	filters: ItemFilters,
): BaseItem[] {
	return searchBaseItems(dataset, searchText).filter((baseItem) =>
		matchesFilters(baseItem, filters),
	);
}

/** The sort "name" keeps the order of `filterItems`. */
export function sortItems(items: Item[], sort: ItemSort): Item[] {
	if (sort === "name") {
		return items;
	}
	return sortBy(items, ({ reqLevel }) => (sort === "levelAscending" ? reqLevel : -reqLevel));
}
