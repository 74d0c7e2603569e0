export const MAX_RELATIVE_ERROR = 1e-9;

/** Returns Infinity when only `expected` is 0, because an impossible drop must be exactly 0. */
export function getRelativeError(actual: number, expected: number): number {
	return actual === expected ? 0 : Math.abs(actual - expected) / expected;
}
