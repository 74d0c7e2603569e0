import type { ItemRatio, Quality } from "@/data/types/drops";

const SUCCESS_RANGE = 128;
const QUALITY_RATIO_SCALE = 1024;
const MAX_UNDIMINISHED_MAGIC_FIND = 10;
const MAGIC_FIND_FACTORS: Partial<Record<Quality, number>> = { unique: 250, set: 500, rare: 600 };

export function getEffectiveMagicFind(magicFind: number, quality: Quality): number {
	const factor = MAGIC_FIND_FACTORS[quality];
	if (factor === undefined || magicFind <= MAX_UNDIMINISHED_MAGIC_FIND) {
		return magicFind;
	}
	return Math.trunc((magicFind * factor) / (magicFind + factor));
}

/**
 * Returns the range of a quality roll before a treasure class's ratio is applied.
 * `levelDifference` is the monster level minus the base's level.
 */
export function getRollRange(
	itemRatio: ItemRatio,
	levelDifference: number,
	magicFind: number,
): number {
	const { quality, base, divisor, min } = itemRatio;
	// Math.trunc, not Math.floor: levelDifference can be negative.
	const range = (base - Math.trunc(levelDifference / divisor)) * SUCCESS_RANGE;
	if (quality === "superior" || quality === "normal") {
		return range;
	}
	const effectiveMagicFind = getEffectiveMagicFind(magicFind, quality);
	return Math.max(Math.trunc((range * 100) / (100 + effectiveMagicFind)), min);
}

/** The game draws a number below the range, and the roll succeeds when it is below 128. */
export function getRollChance(range: number, qualityRatio: number): number {
	const finalRange = range - Math.trunc((range * qualityRatio) / QUALITY_RATIO_SCALE);
	return finalRange <= SUCCESS_RANGE ? 1 : SUCCESS_RANGE / finalRange;
}
