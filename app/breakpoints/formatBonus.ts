/** Returns "+35", "0" or "-50". */
export function formatBonus(value: number): string {
	return value > 0 ? `+${value}` : String(value);
}
