export function AreaDetailScreen(): null {
	return null;
}
