import { test } from "@playwright/test";
import { ALL_STATES, COLOR_SCHEMES, LAYOUT_SETTLE_MS, showState } from "./states/allStates";

const VIEWPORTS = [
	{ width: 430, height: 932 },
	{ width: 320, height: 640 },
];

for (const viewport of VIEWPORTS) {
	for (const state of ALL_STATES) {
		test(`${state.name} at ${viewport.width}`, async ({ page }) => {
			await page.setViewportSize(viewport);
			await showState(page, state);

			for (const colorScheme of COLOR_SCHEMES) {
				await page.emulateMedia({ colorScheme });
				await page.waitForTimeout(LAYOUT_SETTLE_MS);
				await page.screenshot({
					path: `screenshots/${state.name}-${colorScheme}-${viewport.width}.png`,
					animations: "disabled",
				});
			}
		});
	}
}
