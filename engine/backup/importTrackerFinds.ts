import { catalogueIndex } from "@/data/catalogueIndex";
import { isItemFound, truncateNote, type GrailEntries } from "../grail/grailEntries";
import type { TrackerFind } from "./readTrackerFinds";

export interface ImportResult {
	/** Entries for the items that were missing. No other entry changes. */
	addedEntries: GrailEntries;
	alreadyFoundCount: number;
	skippedNames: string[];
}

// Spellings in d2-holy-grail collections that were started before March 2019.
const FORMER_SPELLINGS = [
	{ id: "unique-7", name: "The Chieftan" },
	{ id: "unique-85", name: "Sparkling Mail" },
	{ id: "unique-104", name: "Chance Gaurds" },
	{ id: "unique-214", name: "Crow Cow" },
	{ id: "unique-224", name: "Viscerataunt" },
	{ id: "unique-309", name: "Shawdow Dancer" },
	{ id: "unique-386", name: "Wraith's Flight" },
	{ id: "set-102", name: "Haemosu's Adament" },
];

function normalizeItemName(name: string): string {
	return name
		.toLowerCase()
		.replace(/[^a-z0-9]/g, "")
		.replace(/^the/, "");
}

export function importTrackerFinds(entries: GrailEntries, finds: TrackerFind[]): ImportResult {
	const itemIdsByName = new Map(
		[...catalogueIndex.items, ...FORMER_SPELLINGS].map(({ id, name }) => [
			normalizeItemName(name),
			id,
		]),
	);
	const result: ImportResult = { addedEntries: {}, alreadyFoundCount: 0, skippedNames: [] };

	for (const find of finds) {
		const itemId = itemIdsByName.get(normalizeItemName(find.name));
		if (itemId === undefined) {
			result.skippedNames.push(find.name);
		} else if (isItemFound(entries, itemId)) {
			result.alreadyFoundCount++;
		} else {
			const existingNote = entries[itemId]?.note ?? "";
			const note = existingNote === "" ? truncateNote(find.note) : existingNote;
			result.addedEntries[itemId] ??= { itemId, found: true, foundAt: null, note };
		}
	}
	return result;
}
