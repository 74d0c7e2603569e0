import mapValues from "lodash/mapValues";
import type { Rune, Runeword } from "@/data/types/catalogue";
import { getMissingRunes, getNeededCounts, type RuneCounts, type RuneQuantity } from "./runeCounts";

/** `outputCount` uses of one upgrade recipe. Each use takes one `gemName`. */
export interface UpgradeStep {
	inputRune: Rune;
	inputCount: number;
	gemName: string | null;
	outputRune: Rune;
	outputCount: number;
}

interface CubingPlan {
	steps: UpgradeStep[];
	/** What the stash still lacks after `steps`. */
	missingRunes: RuneQuantity[];
}

/** Returns null for the lowest rune, which no recipe makes. */
function findUpgradeStep(runes: Rune[], outputRune: Rune, outputCount: number): UpgradeStep | null {
	// `order` starts at 1, so the rune below has the index order - 2.
	const inputRune = runes[outputRune.order - 2];
	if (!inputRune?.upgrade) {
		return null;
	}
	const { runeCount, gemName } = inputRune.upgrade;
	return { inputRune, inputCount: outputCount * runeCount, gemName, outputRune, outputCount };
}

/** Lists the recipe that makes `rune` and the one that consumes it, where they exist. */
export function listRuneRecipes(runes: Rune[], rune: Rune): UpgradeStep[] {
	return runes
		.flatMap((outputRune) => findUpgradeStep(runes, outputRune, 1) ?? [])
		.filter(({ inputRune, outputRune }) => inputRune === rune || outputRune === rune);
}

/**
 * Returns the fewest upgrades that turn `runeCounts` into at least `neededCounts`, lowest rune
 * first,
 * or null when there are none. Each rune's shortfall becomes a demand for the rune below it.
 */
export function findUpgradeSteps(
	runes: Rune[],
	neededCounts: RuneCounts,
	runeCounts: RuneCounts,
): UpgradeStep[] | null {
	const steps: UpgradeStep[] = [];
	let demandFromAbove = 0;

	for (const rune of [...runes].reverse()) {
		const shortfall =
			(neededCounts[rune.code] ?? 0) + demandFromAbove - (runeCounts[rune.code] ?? 0);
		demandFromAbove = 0;
		if (shortfall > 0) {
			const step = findUpgradeStep(runes, rune, shortfall);
			if (step === null) {
				return null;
			}
			steps.push(step);
			demandFromAbove = step.inputCount;
		}
	}
	return steps.reverse();
}

/** Cubes as many of the runeword's missing runes as the spare runes allow, highest rune first. */
export function planCubing(runes: Rune[], runeword: Runeword, runeCounts: RuneCounts): CubingPlan {
	const neededCounts = getNeededCounts(runeword);
	let coveredCounts = mapValues(neededCounts, (count, code) =>
		Math.min(count, runeCounts[code] ?? 0),
	);
	let steps: UpgradeStep[] = [];

	for (const { code } of [...runes].reverse()) {
		for (let count = (coveredCounts[code] ?? 0) + 1; count <= (neededCounts[code] ?? 0); count++) {
			const candidateCounts = { ...coveredCounts, [code]: count };
			const candidateSteps = findUpgradeSteps(runes, candidateCounts, runeCounts);
			if (candidateSteps !== null) {
				coveredCounts = candidateCounts;
				steps = candidateSteps;
			}
		}
	}
	return { steps, missingRunes: getMissingRunes(runeword, coveredCounts) };
}

function formatQuantity(count: number, name: string): string {
	return count === 1 ? name : `${count} ${name}`;
}

/** Returns a line such as "3 Thul + Chipped Topaz → Amn". */
export function formatUpgradeStep({
	inputRune,
	inputCount,
	gemName,
	outputRune,
	outputCount,
}: UpgradeStep): string {
	const gemText = gemName === null ? "" : ` + ${formatQuantity(outputCount, gemName)}`;
	return `${formatQuantity(inputCount, inputRune.name)}${gemText} → ${formatQuantity(outputCount, outputRune.name)}`;
}
