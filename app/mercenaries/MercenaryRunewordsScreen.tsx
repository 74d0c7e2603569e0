export function MercenaryRunewordsScreen(): null {
	return null;
}
