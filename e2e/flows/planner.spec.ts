import { expect, test } from "@playwright/test";
import { getCheckbox, getHeadline, getVisibleText, goBack, openApp, openScreen } from "../actions";

test("marking a missing item found changes the plan", async ({ page }) => {
	const firstRowWithOdds = page.getByRole("button", { name: /1 in \d/ }).first();
	await openApp(page, "sample");
	await openScreen(page, "Grail", "Where to farm next");
	await expect(getVisibleText(page, "Best for your 297 missing items")).toBeVisible();
	const initialOdds = await getHeadline(page).innerText();

	await test.step("open the best source's most likely missing item", async () => {
		await firstRowWithOdds.click();
		await expect(getVisibleText(page, "Missing items it drops")).toBeVisible();
		await firstRowWithOdds.click();
		await expect(getCheckbox(page, "Found")).not.toBeChecked();
	});
	await test.step("open the item's own best source, and return", async () => {
		await firstRowWithOdds.click();
		await expect(getHeadline(page)).toHaveText(/^1 in \d/);
		await goBack(page);
	});
	await getCheckbox(page, "Found").click();
	await goBack(page);
	await goBack(page);

	await expect(getVisibleText(page, "Best for your 296 missing items")).toBeVisible();
	await expect(getHeadline(page)).not.toHaveText(initialOdds);
});
