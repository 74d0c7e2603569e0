import keyBy from "lodash/keyBy";
import { catalogueIndex } from "@/data/catalogueIndex";
import type { GrailEntries, GrailEntry } from "@/engine/grail/grailEntries";

export function createFind(itemId: string, fields: Partial<GrailEntry> = {}): GrailEntry {
	return { itemId, found: true, foundAt: "2027-01-02", note: "", ...fields };
}

export function createEntries(...entries: GrailEntry[]): GrailEntries {
	return keyBy(entries, "itemId");
}

export function createFindsExcept(...missingItemIds: string[]): GrailEntry[] {
	return catalogueIndex.items
		.filter(({ id }) => !missingItemIds.includes(id))
		.map(({ id }) => createFind(id));
}
