export function BreakpointsScreen(): null {
	return null;
}
