import memoize from "lodash/memoize";
import type { NumberRange } from "@/data/types/game";

// Constructing a formatter is a slow platform call on Hermes, so each is created once, on first
// use.
const getDecimalFormatter = memoize(
	(maximumFractionDigits: number) => new Intl.NumberFormat("en-US", { maximumFractionDigits }),
);

export function formatNumber(value: number, maximumFractionDigits = 0): string {
	// A small integer needs no formatter, which keeps its construction out of start-up.
	if (Number.isInteger(value) && Math.abs(value) < 1000) {
		return String(value);
	}
	return getDecimalFormatter(maximumFractionDigits).format(value);
}

/** Returns "1 rune" or "1,200 runes". `singularNoun` must form its plural with "s". */
export function formatCount(count: number, singularNoun: string): string {
	return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

export function formatRange({ min, max }: NumberRange): string {
	return min === max ? String(min) : `${min}-${max}`;
}
