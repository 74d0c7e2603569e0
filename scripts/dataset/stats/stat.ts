import type { NumberRange } from "@/data/types/game";

/** One `itemstatcost` stat on an item. */
export interface Stat {
	name: string;
	value: NumberRange;
	/** A skill, skill tab, class or monster id, depending on the stat. */
	parameter?: number;
	/** The item rolls `parameter` from a range that starts at its value. */
	hasRandomParameter?: boolean;
	skillLevel?: NumberRange;
}

/** Not a stat in the game's tables: the ethereal property sets an item flag. */
export const ETHEREAL_STAT = "ethereal";
export const SOCKETS_STAT = "item_numsockets";

export function createRange(first: number, second = first): NumberRange {
	return { min: Math.min(first, second), max: Math.max(first, second) };
}

export function mapRange(range: NumberRange, transform: (value: number) => number): NumberRange {
	return createRange(transform(range.min), transform(range.max));
}
