import memoize from "lodash/memoize";
import mergeWith from "lodash/mergeWith";
import sumBy from "lodash/sumBy";
import { findTreasureClass } from "@/data/lookups/drops";
import type { Dataset } from "@/data/types/dataset";
import type { QualityRatios, TreasureClass, TreasureClassEntry } from "@/data/types/drops";
import type { DropContext, DropSettings } from "../types";
import { isConditionMet } from "./dropConditions";

/** A kill ends when this many items exist. Gold and potions count; empty picks do not. */
export const MAX_ITEMS_PER_KILL = 6;

interface EntryChance {
	ref: string;
	chance: number;
}

/** `repeatCount` independent picks. What `entries` lack of a total chance of 1 yields no item. */
export interface RepeatedPick {
	repeatCount: number;
	entries: EntryChance[];
}

/** A player outside the nearby party counts as half a player. */
export function getEffectivePlayerCount({
	players,
	partyNear,
}: Pick<DropSettings, "players" | "partyNear">): number {
	return partyNear + Math.trunc((players - partyNear) / 2);
}

export function getAdjustedNoDrop(
	noDrop: number,
	totalFreq: number,
	effectivePlayerCount: number,
): number {
	if (effectivePlayerCount === 1 || noDrop === 0) {
		return noDrop;
	}
	// The order of these floating-point operations is the game's, and decides the truncation below.
	const soloNoDropChance = noDrop / (noDrop + totalFreq);
	let noDropChance = 1;
	for (let playerIndex = 0; playerIndex < effectivePlayerCount; playerIndex++) {
		noDropChance *= soloNoDropChance;
	}
	const dropChance = 1 - noDropChance;
	return Math.trunc(((1 - dropChance) * totalFreq) / dropChance);
}

export function getEntryChances(
	entries: TreasureClassEntry[],
	noDrop: number,
	effectivePlayerCount: number,
): EntryChance[] {
	const totalFreq = sumBy(entries, (entry) => entry.freq);
	const totalWeight = totalFreq + getAdjustedNoDrop(noDrop, totalFreq, effectivePlayerCount);
	return entries.map(({ ref, freq }) => ({ ref, chance: freq / totalWeight }));
}

function listOrderedPicks(entries: TreasureClassEntry[], pickCount: number): RepeatedPick[] {
	const picks: RepeatedPick[] = [];
	let remainingCount = pickCount;
	for (const { ref, freq } of entries) {
		const repeatCount = Math.min(freq, remainingCount);
		if (repeatCount > 0) {
			picks.push({ repeatCount, entries: [{ ref, chance: 1 }] });
		}
		remainingCount -= repeatCount;
	}
	return picks;
}

/** Lists the picks that `treasureClass` makes, in order. An inactive entry loses its weight. */
export function listPicks(
	dataset: Dataset,
	treasureClass: TreasureClass,
	context: DropContext,
	effectivePlayerCount: number,
): RepeatedPick[] {
	const { picks, noDrop } = treasureClass;
	const activeEntries = treasureClass.entries.filter(({ ref }) =>
		isConditionMet(findTreasureClass(dataset, ref)?.condition, context),
	);
	if (picks < 0) {
		return listOrderedPicks(activeEntries, -picks);
	}
	return [
		{ repeatCount: picks, entries: getEntryChances(activeEntries, noDrop, effectivePlayerCount) },
	];
}

export const NO_QUALITY_RATIOS: QualityRatios = {};

// The tables yield a few dozen distinct combinations.
const internQualityRatios = memoize(
	(ratios: QualityRatios) => ratios,
	(ratios) => JSON.stringify(ratios),
);

/** Takes the maximum of each ratio. Equal results are the same object, so they can key a cache. */
export function inheritQualityRatios(
	parentRatios: QualityRatios,
	treasureClass: TreasureClass,
): QualityRatios {
	if (treasureClass.qualityRatios === undefined) {
		return parentRatios;
	}
	const ratios = mergeWith(
		{ ...treasureClass.qualityRatios },
		parentRatios,
		(own: number, inherited: number) => Math.max(own, inherited),
	);
	return internQualityRatios(ratios);
}
