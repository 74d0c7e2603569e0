import { expect, test } from "@playwright/test";
import {
	enterSearch,
	fillField,
	getButton,
	getCheckbox,
	getVisibleText,
	goBack,
	openApp,
	openScreen,
	pressButton,
	selectOption,
} from "../actions";

test.beforeEach(({ page }) => openApp(page));

test("a two-rune runeword appears under Can make now (acceptance 2)", async ({ page }) => {
	await openScreen(page, "Calculators", "Rune stash");

	await pressButton(page, "Increase Tal");
	await pressButton(page, "Increase Eth");
	await selectOption(page, "Runewords");

	await expect(page.getByRole("heading", { name: "Can make now" })).toBeVisible();
	await expect(getButton(page, "Stealth")).not.toContainText("Needs");
});

test("a runeword one rune short names that rune (acceptance 3)", async ({ page }) => {
	await openScreen(page, "Calculators", "Rune stash");

	await pressButton(page, "Increase Ral");
	await pressButton(page, "Increase Ort");
	await selectOption(page, "Runewords");

	await expect(page.getByRole("heading", { name: "Missing one rune" })).toBeVisible();
	await expect(getButton(page, "Ancients' Pledge")).toContainText("Needs Tal");
});

test("Clear filters restores the list after an empty result (acceptance 4)", async ({ page }) => {
	await pressButton(page, "Filters");
	await selectOption(page, "6");
	await fillField(page, "Max required level", "1");
	await pressButton(page, "Show 0 runewords");
	await expect(getVisibleText(page, "No runewords match these filters")).toBeVisible();

	await pressButton(page, "Clear filters");
	await pressButton(page, "Filters");

	await expect(getButton(page, "Show 94 runewords")).toBeVisible();
});

test("a held stepper repeats", async ({ page }) => {
	await openScreen(page, "Calculators", "Rune stash");

	await getButton(page, "Increase El").hover();
	await page.mouse.down();

	await expect(page.getByTestId("El value")).toHaveText(/^\d\d$/);
});

test("Back returns to the same search and scroll position", async ({ page }) => {
	await enterSearch(page, "armor");
	await getButton(page, "Wealth").scrollIntoViewIfNeeded();
	const initialBox = await getButton(page, "Wealth").boundingBox();

	await pressButton(page, "Wealth");
	await expect(getCheckbox(page, "Favourite")).toBeVisible();
	await goBack(page);

	await expect(page.getByRole("searchbox")).toHaveValue("armor");
	await expect.poll(() => getButton(page, "Wealth").boundingBox()).toEqual(initialBox);
});
