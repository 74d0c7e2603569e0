import { catalogueIndex } from "@/data/catalogueIndex";
import type { Ruleset } from "@/data/types/game";
import { getLocalDate } from "@/engine/common/calendarDates";
import { DEFAULT_DROP_INPUTS } from "@/engine/drops/dropInputs";
import type { GrailEntry } from "@/engine/grail/grailEntries";
import mapValues from "lodash/mapValues";

const HISTORY_DAY_COUNT = 90;
const HARLEQUIN_CREST_ID = "unique-248";

function createSampleEntry(itemId: string, index: number): GrailEntry {
	// The square root makes early days the busiest, as in a real collection.
	const ageInDays = Math.floor(HISTORY_DAY_COUNT * Math.sqrt(((index * 37) % 101) / 101));
	const foundDate = new Date();
	foundDate.setDate(foundDate.getDate() - ageInDays);
	const note = itemId === HARLEQUIN_CREST_ID ? "Third Mephisto run of the night" : "";
	return { itemId, found: true, foundAt: getLocalDate(foundDate), note };
}

/** Returns the stored values of a player who has found about `foundPercent` of the grail. */
export function createSampleValues(ruleset: Ruleset, foundPercent: number): Record<string, string> {
	const foundItems = catalogueIndex.items.filter(
		({ id }, index) => (index * 61) % 100 < foundPercent || id === HARLEQUIN_CREST_ID,
	);
	const dataByKey = {
		stash: {
			counts: { r01: 3, r03: 2, r04: 1, r05: 1, r07: 2, r08: 1, r09: 1, r10: 4, r13: 1, r15: 2 },
		},
		grail: foundItems.map(({ id }, index) => createSampleEntry(id, index)),
		favourites: ["runeword-130", "runeword-13"],
		dropInputs: { ...DEFAULT_DROP_INPUTS, mf: 300, players: 2 },
		settings: { ruleset, appearance: "system", lastExportedAt: null },
	};
	return mapValues(dataByKey, (data) => JSON.stringify({ schemaVersion: 1, data }));
}
