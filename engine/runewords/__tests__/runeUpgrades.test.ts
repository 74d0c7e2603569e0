import fc from "fast-check";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";
import { loadDataset } from "@/data/loadDataset";
import { getRuneword } from "@/data/lookups/catalogue";
import { AMN, ITH, ORT, SPIRIT, TAL, THUL } from "@/test/gameIds";
import type { RuneCounts } from "../runeCounts";
import { findUpgradeSteps, formatUpgradeStep, planCubing } from "../runeUpgrades";

const dataset = loadDataset("lod");
const { runes } = dataset;
const spirit = getRuneword(dataset, SPIRIT);
const WINDOW_SIZE = 5;

function listSingleUpgrades(counts: RuneCounts): RuneCounts[] {
	return runes.flatMap<RuneCounts>(({ code, upgrade }, index) => {
		const nextCode = runes[index + 1]?.code;
		const remainingCount = (counts[code] ?? 0) - (upgrade?.runeCount ?? Infinity);
		return nextCode !== undefined && remainingCount >= 0
			? { ...counts, [code]: remainingCount, [nextCode]: (counts[nextCode] ?? 0) + 1 }
			: [];
	});
}

/** Searches every sequence of single upgrades, breadth first. */
function findFewestUpgrades(neededCounts: RuneCounts, runeCounts: RuneCounts): number | null {
	let stashes = [runeCounts];
	for (let upgradeCount = 0; stashes.length > 0; upgradeCount++) {
		if (
			stashes.some((stash) =>
				Object.entries(neededCounts).every(([code, count]) => (stash[code] ?? 0) >= count),
			)
		) {
			return upgradeCount;
		}
		stashes = uniqBy(stashes.flatMap(listSingleUpgrades), (stash) => JSON.stringify(stash));
	}
	return null;
}

function createCountsArbitrary(firstIndex: number, maxCount: number) {
	const windowRunes = runes.slice(firstIndex, firstIndex + WINDOW_SIZE);
	return fc.record(Object.fromEntries(windowRunes.map(({ code }) => [code, fc.nat(maxCount)])));
}

it("finds the same fewest upgrades as a brute-force search", () => {
	const problemArbitrary = fc
		.nat(runes.length - WINDOW_SIZE)
		.chain((firstIndex) =>
			fc.tuple(createCountsArbitrary(firstIndex, 2), createCountsArbitrary(firstIndex, 8)),
		);

	fc.assert(
		fc.property(problemArbitrary, ([neededCounts, runeCounts]) => {
			const steps = findUpgradeSteps(runes, neededCounts, runeCounts);

			expect(steps && sumBy(steps, "outputCount")).toBe(
				findFewestUpgrades(neededCounts, runeCounts),
			);
		}),
		{ seed: 4, numRuns: 600 },
	);
});

it("does not cube a rune that the runeword needs", () => {
	const { missingRunes } = planCubing(runes, spirit, { [TAL]: 1, [THUL]: 3, [ORT]: 1 });

	expect(missingRunes).toEqual([{ code: AMN, count: 1 }]);
});

it("lists the steps from the lowest rune up, with their gems", () => {
	const { steps } = planCubing(runes, spirit, { [TAL]: 1, [THUL]: 2, [ORT]: 7 });

	expect(steps.map(formatUpgradeStep)).toEqual(["6 Ort → 2 Thul", "3 Thul + Chipped Topaz → Amn"]);
});

it("reports the runes that are still missing after cubing", () => {
	const { missingRunes } = planCubing(runes, spirit, { [ITH]: 3, [THUL]: 1 });

	expect(missingRunes.map(({ code }) => code)).toEqual([ORT, AMN]);
});
