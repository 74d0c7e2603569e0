import sortBy from "lodash/sortBy";
import { formatBaseType, MISC_CATEGORY_LABELS } from "@/data/labels";
import { findBaseItem, findItem, getBaseItem, listOrdinaryBases } from "@/data/lookups/catalogue";
import { findMiscItem } from "@/data/lookups/drops";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { BaseCategory, BaseItem, Item, ItemKind } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { MiscCategory, MiscItem } from "@/data/types/drops";
import { moveIdsToFront } from "../common/moveIdsToFront";
import { createSearch } from "../search/createSearch";

export type DropItemKind = ItemKind | "rune" | "misc" | "base";

/** Anything that the drop calculator can target, in one shape for pickers and loot tables. */
export interface DropItem {
	/** An item id or a base code. */
	id: string;
	name: string;
	kind: DropItemKind;
	category: BaseCategory | MiscCategory;
	/** The base of a unique or set item; the type of anything else. */
	description: string;
}

// Harlequin Crest, The Stone of Jordan, Griffon's Eye, Arachnid Mesh, Mara's Kaleidoscope,
// War Traveler, Death's Fathom, Tyrael's Might, Tal Rasha's Guardianship, Ist, Ber and Jah.
const POPULAR_ITEM_IDS = [
	"unique-248",
	"unique-122",
	"unique-336",
	"unique-373",
	"unique-272",
	"unique-240",
	"unique-354",
	"unique-311",
	"set-79",
	"r24",
	"r30",
	"r31",
];

function describeItem(dataset: Dataset, { id, name, kind, baseCode }: Item): DropItem {
	const baseItem = getBaseItem(dataset, baseCode);
	return { id, name, kind, category: baseItem.category, description: baseItem.name };
}

function describeMiscItem({ code, name, category }: MiscItem): DropItem {
	return {
		id: code,
		name,
		kind: category === "rune" ? "rune" : "misc",
		category,
		description: MISC_CATEGORY_LABELS[category],
	};
}

function describeBaseItem(baseItem: BaseItem): DropItem {
	const { code, name, category } = baseItem;
	return {
		id: code,
		name,
		kind: "base",
		category,
		description: `${formatBaseType(baseItem)} · any quality`,
	};
}

export function findDropItem(dataset: Dataset, id: string): DropItem | undefined {
	const item = findItem(dataset, id);
	if (item !== undefined) {
		return describeItem(dataset, item);
	}
	const miscItem = findMiscItem(dataset, id);
	if (miscItem !== undefined) {
		return describeMiscItem(miscItem);
	}
	const baseItem = findBaseItem(dataset, id);
	return baseItem && describeBaseItem(baseItem);
}

export function getDropItem(dataset: Dataset, id: string): DropItem {
	const dropItem = findDropItem(dataset, id);
	if (dropItem === undefined) {
		throw new RangeError(`Unknown drop item "${id}" in ruleset ${dataset.ruleset}`);
	}
	return dropItem;
}

/** Lists every target, the popular ones first. */
export const listDropItems = memoizeByReference((dataset: Dataset) => {
	const dropItems = [
		...dataset.items.map((item) => describeItem(dataset, item)),
		...dataset.miscItems.map(describeMiscItem),
		...sortBy(listOrdinaryBases(dataset), ({ name }) => name).map(describeBaseItem),
	];
	return moveIdsToFront(dropItems, POPULAR_ITEM_IDS);
});

export const searchDropItems = createSearch(
	listDropItems,
	({ id, name, description }, dataset) => ({
		name,
		keywords: [description],
		getFallbackKeywords: () => findItem(dataset, id)?.stats.map(({ text }) => text) ?? [],
	}),
);
