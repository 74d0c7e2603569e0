import { formatNumber } from "../common/formatNumbers";

const PERCENT_SIGNIFICANT_DIGITS = 3;

/** Returns "1 in 1,780", with decimals below 10, or "Never". */
export function formatOdds(chance: number): string {
	if (chance === 0) {
		return "Never";
	}
	const denominator = 1 / chance;
	if (denominator >= 10) {
		return `1 in ${formatNumber(denominator)}`;
	}
	return `1 in ${formatNumber(denominator, denominator < 2 ? 2 : 1)}`;
}

/**
 * Returns a percentage with three significant digits, such as "0.0562%". `chance` must exceed 0.
 */
export function formatPercentage(chance: number): string {
	const percent = chance * 100;
	const fractionDigits = PERCENT_SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(percent));
	return `${percent.toFixed(fractionDigits)}%`;
}
