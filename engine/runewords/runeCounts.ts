import countBy from "lodash/countBy";
import sum from "lodash/sum";
import sumBy from "lodash/sumBy";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Runeword } from "@/data/types/catalogue";
import type { NumberRange } from "@/data/types/game";

export const RUNE_COUNT_RANGE: NumberRange = { min: 0, max: 99 };

/** Keyed by rune code. An absent rune has a count of 0. */
export type RuneCounts = Record<string, number>;

export interface RuneQuantity {
	code: string;
	count: number;
}

/** One socket of a runeword, compared with the stash. */
export interface SocketStatus {
	code: string;
	ownedCount: number;
	neededCount: number;
	/** Whether a rune is left for this socket after the earlier sockets took theirs. */
	isFilled: boolean;
}

export const getNeededCounts = memoizeByReference((runeword: Runeword): RuneCounts =>
	countBy(runeword.runes),
);

export function countRunes(runeCounts: RuneCounts): number {
	return sum(Object.values(runeCounts));
}

export function getMissingRunes(runeword: Runeword, runeCounts: RuneCounts): RuneQuantity[] {
	return Object.entries(getNeededCounts(runeword))
		.map(([code, neededCount]) => ({ code, count: neededCount - (runeCounts[code] ?? 0) }))
		.filter(({ count }) => count > 0);
}

export function countMissingRunes(runeword: Runeword, runeCounts: RuneCounts): number {
	return sumBy(getMissingRunes(runeword, runeCounts), ({ count }) => count);
}

export function isMakeable(runeword: Runeword, runeCounts: RuneCounts): boolean {
	return countMissingRunes(runeword, runeCounts) === 0;
}

/** Returns the code of the missing rune when the total shortfall is exactly 1. */
export function findOnlyMissingRune(
	runeword: Runeword,
	runeCounts: RuneCounts,
): string | undefined {
	const [firstRune, ...otherRunes] = getMissingRunes(runeword, runeCounts);
	return firstRune?.count === 1 && otherRunes.length === 0 ? firstRune.code : undefined;
}

export function getSocketStatuses(runeword: Runeword, runeCounts: RuneCounts): SocketStatus[] {
	return runeword.runes.map((code, socketIndex) => {
		const ownedCount = runeCounts[code] ?? 0;
		const earlierCount = runeword.runes
			.slice(0, socketIndex)
			.filter((other) => other === code).length;
		return {
			code,
			ownedCount,
			neededCount: getNeededCounts(runeword)[code] ?? 0,
			isFilled: ownedCount > earlierCount,
		};
	});
}
