import { getRune } from "@/data/lookups/catalogue";
import type { Rune, Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { findOnlyMissingRune, getNeededCounts, isMakeable, type RuneCounts } from "./runeCounts";
import { findUpgradeSteps, type UpgradeStep } from "./runeUpgrades";

/** The last two lists can share a runeword. */
export interface StashResults {
	/** Highest required level first, as is `makeableByCubing`. */
	makeable: Runeword[];
	/** Lowest missing rune first. */
	missingOne: { runeword: Runeword; missingRune: Rune }[];
	makeableByCubing: { runeword: Runeword; steps: UpgradeStep[] }[];
}

export function getStashResults(dataset: Dataset, runeCounts: RuneCounts): StashResults {
	const results: StashResults = { makeable: [], missingOne: [], makeableByCubing: [] };
	const runewords = [...dataset.runewords].sort(
		(first, second) => second.reqLevel - first.reqLevel,
	);

	for (const runeword of runewords) {
		if (isMakeable(runeword, runeCounts)) {
			results.makeable.push(runeword);
			continue;
		}
		const missingCode = findOnlyMissingRune(runeword, runeCounts);
		if (missingCode !== undefined) {
			results.missingOne.push({ runeword, missingRune: getRune(dataset, missingCode) });
		}
		const steps = findUpgradeSteps(dataset.runes, getNeededCounts(runeword), runeCounts);
		if (steps !== null) {
			results.makeableByCubing.push({ runeword, steps });
		}
	}
	results.missingOne.sort((first, second) => first.missingRune.order - second.missingRune.order);
	return results;
}

export function countResultRunewords({
	makeable,
	missingOne,
	makeableByCubing,
}: StashResults): number {
	const nearlyMakeable = new Set(
		[...missingOne, ...makeableByCubing].map(({ runeword }) => runeword),
	);
	return makeable.length + nearlyMakeable.size;
}
