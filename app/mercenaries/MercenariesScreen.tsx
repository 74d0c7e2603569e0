export function MercenariesScreen(): null {
	return null;
}
