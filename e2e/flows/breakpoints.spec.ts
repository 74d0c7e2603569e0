import { expect, test } from "@playwright/test";
import {
	fillField,
	getButton,
	getHeadline,
	getVisibleText,
	openApp,
	openScreen,
	pickOption,
	pressButton,
	selectOption,
} from "../actions";

test.beforeEach(async ({ page }) => {
	await openApp(page);
	await openScreen(page, "Calculators", "Breakpoints");
});

test("the next breakpoint removes one frame (acceptance 8)", async ({ page }) => {
	await fillField(page, "Item speed", "23");
	await expect(getHeadline(page)).toHaveText("10 frames");
	await expect(getVisibleText(page, "Next: 9 frames at 24%")).toBeVisible();

	await fillField(page, "Item speed", "24");

	await expect(getHeadline(page)).toHaveText("9 frames");
});

test("a Zeal Paladin finds his last breakpoint, then his mercenary's", async ({ page }) => {
	await pickOption(page, "Skill", "Zeal");
	await pressButton(page, "Auras, buffs and slows");
	await fillField(page, "Fanaticism level", "20");
	await pressButton(page, "Done");
	await selectOption(page, "11%: 4/4/4/4/8 frames");

	await expect(getHeadline(page)).toHaveText("4/4/4/4/8 frames");
	await expect(getVisibleText(page, "No faster breakpoint")).toBeVisible();

	await pickOption(page, "Class", "Desert Mercenary");

	await expect(getButton(page, "Skill: Jab")).toBeVisible();
	await expect(getButton(page, "Weapon: Thresher")).toBeVisible();
	await expect(getVisibleText(page, "Fastest: 8 frames at 40%")).toBeVisible();
});

test("breakpoint inputs return at their last valid values after a reload", async ({ page }) => {
	await fillField(page, "Item speed", "24");
	await fillField(page, "Item speed", "501");
	await expect(getVisibleText(page, "Enter an item speed from 0 to 500.")).toBeVisible();

	await openApp(page);
	await openScreen(page, "Calculators", "Breakpoints");

	await expect(getHeadline(page)).toHaveText("9 frames");
});
