/**
 * On a phone a covered screen keeps its layout. The browser navigator sets `display: none` instead,
 * which makes a list measure every row as 0 high and lose its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
	const style = document.createElement("style");
	style.textContent = `[aria-hidden="true"][style*="display: none"] {
		display: flex !important;
		visibility: hidden;
	}`;
	document.head.append(style);
}
