export function BreakpointsCard(): null {
	return null;
}
