import { SLOT_LABELS } from "@/data/labels";
import { getItem } from "@/data/lookups/catalogue";
import { memoizeByReference } from "@/data/memoizeByReference";
import { SLOTS, type Item, type ItemKind } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { filterItems, type ItemFilters } from "../items/filterItems";
import { isItemFound, type GrailEntries } from "./grailEntries";
import { listGrailItems } from "./grailProgress";

export type GrailStatus = "all" | "found" | "missing";

/** The uniques of one slot, or the pieces of one set. */
export interface GrailSection {
	title: string;
	kind: ItemKind;
	items: Item[];
}

interface GrailQuery {
	status: GrailStatus;
	/** Null shows both kinds. */
	kind: ItemKind | null;
	searchText: string;
	filters: ItemFilters;
}

const listGrailSections = memoizeByReference((dataset: Dataset): GrailSection[] => [
	...SLOTS.map((slot): GrailSection => ({
		title: `Unique ${SLOT_LABELS[slot].toLowerCase()}`,
		kind: "unique",
		items: listGrailItems(dataset).filter((item) => item.kind === "unique" && item.slot === slot),
	})),
	...dataset.sets.map(({ name, itemIds }): GrailSection => ({
		title: name,
		kind: "set",
		items: itemIds.map((itemId) => getItem(dataset, itemId)),
	})),
]);

/** Returns the sections that have a matching item. */
export function filterGrailSections(
	dataset: Dataset,
	entries: GrailEntries,
	{ status, kind, searchText, filters }: GrailQuery,
): { section: GrailSection; matchingItems: Item[] }[] {
	const matches = new Set(
		filterItems(dataset, searchText, filters).filter(
			(item) =>
				(kind === null || item.kind === kind) &&
				(status === "all" || isItemFound(entries, item.id) === (status === "found")),
		),
	);
	return listGrailSections(dataset)
		.map((section) => ({
			section,
			matchingItems: section.items.filter((item) => matches.has(item)),
		}))
		.filter(({ matchingItems }) => matchingItems.length > 0);
}
