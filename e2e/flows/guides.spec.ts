import { expect, test } from "@playwright/test";
import {
	enterSearch,
	getButton,
	getCheckbox,
	getSheet,
	getVisibleText,
	openApp,
	openScreen,
	openSearchResult,
	pressButton,
} from "../actions";

test.beforeEach(({ page }) => openApp(page));

test("goes from a level 85 area without cold immunes to a monster's drop chance", async ({
	page,
}) => {
	await openScreen(page, "More", "Areas");
	await pressButton(page, "Filters");
	await getSheet(page).getByRole("checkbox", { name: "Level 85 only" }).click();
	await getCheckbox(getSheet(page), "Cold").click();
	await pressButton(getSheet(page), "Show");

	await pressButton(page, "Ancient Tunnels");
	await pressButton(page, "Plague Bearer");

	await expect(getButton(page, "Monster: Plague Bearer")).toContainText(
		"Ancient Tunnels · level 85",
	);
});

test("raises a mercenary to the highest level by holding the stepper", async ({ page }) => {
	await openScreen(page, "More", "Mercenaries");

	await getButton(page, "Increase Prayer mercenary level").hover();
	await page.mouse.down();

	await expect(page.getByTestId("Prayer mercenary level value")).toHaveText("98");
	await expect(getVisibleText(page, "2,350")).toBeVisible();
});

test("goes from a mercenary to a runeword that it can equip", async ({ page }) => {
	await openScreen(page, "More", "Mercenaries");

	await pressButton(page, "Runewords");
	await openSearchResult(page, "Insight");

	await expect(getVisibleText(page, "Meditation Aura When Equipped")).toBeVisible();
});

test("goes from a mercenary to the breakpoint calculator", async ({ page }) => {
	await openScreen(page, "More", "Mercenaries");

	await pressButton(page, "Breakpoints");

	await expect(getButton(page, "Class: Desert Mercenary")).toBeVisible();
});

test("keeps a recipe search after a visit to an ingredient", async ({ page }) => {
	await openScreen(page, "More", "Cube recipes");
	await enterSearch(page, "blood gloves");

	await pressButton(page, "Vampirebone Gloves");
	await expect(page.getByRole("heading", { name: "Vampirebone Gloves" })).toBeVisible();
	await page.getByLabel("Cube recipes, back").click();

	await expect(page.getByRole("heading", { name: "Craft Blood Gloves" })).toBeVisible();
});
