export function AreaListScreen(): null {
	return null;
}
