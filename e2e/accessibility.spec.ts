import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";
import { ALL_STATES, COLOR_SCHEMES, LAYOUT_SETTLE_MS, showState } from "./states/allStates";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
	'button, input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="tab"]';

async function listSeriousViolations(page: Page): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) =>
			nodes.map(({ html, failureSummary = "" }) => `${id}: ${html} ${failureSummary}`),
		);
}

function listSmallTargets(page: Page): Promise<string[]> {
	return page
		.locator(CONTROL_SELECTOR)
		.filter({ visible: true })
		.evaluateAll(
			(controls: HTMLElement[], minSize) =>
				controls
					.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
					.map((control) => control.ariaLabel ?? control.innerText),
			MIN_TARGET_SIZE,
		);
}

for (const state of ALL_STATES) {
	test(`${state.name} is accessible`, async ({ page }) => {
		await showState(page, state);

		expect.soft(await listSmallTargets(page), "targets under 44 points").toEqual([]);
		for (const colorScheme of COLOR_SCHEMES) {
			await page.emulateMedia({ colorScheme });
			await page.waitForTimeout(LAYOUT_SETTLE_MS);
			expect.soft(await listSeriousViolations(page), `axe in ${colorScheme}`).toEqual([]);
		}
	});
}
