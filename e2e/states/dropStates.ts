import type { Page } from "@playwright/test";
import {
	enterSearch,
	getCheckbox,
	openScreen,
	openTab,
	pickOption,
	pressButton,
	scrollToText,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

/** Drops the timeouts without a delay, which is how a calculation schedules its next time slice. */
function suspendTimeSlices(page: Page): Promise<void> {
	return page.evaluate(() => {
		const scheduleTimeout = window.setTimeout.bind(window);
		Object.assign(window, {
			setTimeout: (handler: TimerHandler, delayMs?: number) =>
				delayMs === undefined ? 0 : scheduleTimeout(handler, delayMs),
		});
	});
}

export const DROP_STATES: ScreenState[] = [
	{
		name: "drop-chance",
		navigate: (page) => openScreen(page, "Calculators", "Drop calculator"),
	},
	{
		name: "drop-chance-curve",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await scrollToText(page, "Party near counts");
		},
	},
	{
		name: "drop-chance-invalid",
		scenario: "empty",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Increase Party near");
		},
	},
	{
		name: "drop-chance-impossible",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pickOption(page, "Monster", "Andariel");
			await pickOption(page, "Item", "Tyrael's Might");
		},
	},
	{
		name: "drop-chance-base",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Monster:");
			await selectOption(page, "Hell Bovine");
			await pickOption(page, "Item", "Monarch");
		},
	},
	{
		name: "drop-chance-countess",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pickOption(page, "Monster", "The Countess");
			await pickOption(page, "Item", "Ist Rune");
			await scrollToText(page, "Monster variant");
		},
	},
	{
		name: "drop-chance-herald",
		scenario: "warlock",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pickOption(page, "Monster", "Dark Archer");
			await pickOption(page, "Item", "Latent Crack of the Heavens");
			await selectOption(page, "Unique");
			await getCheckbox(page, "Terror zone").click();
			await selectOption(page, "5");
		},
	},
	{
		name: "drop-explanation",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pickOption(page, "Item", "The Stone of Jordan");
			await pressButton(page, "How it is calculated");
		},
	},
	{
		name: "drop-monster-picker",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Monster:");
		},
	},
	{
		name: "drop-monster-picker-shared-name",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Monster:");
			await enterSearch(page, "horror mage");
		},
	},
	{
		name: "drop-item-picker",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Item:");
		},
	},
	{
		name: "drop-item-picker-no-match",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pressButton(page, "Item:");
			await enterSearch(page, "zzz");
		},
	},
	{
		name: "best-sources",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Best sources");
		},
	},
	{
		name: "best-sources-packs",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Best sources");
			await getCheckbox(page, "Bosses").click();
			await getCheckbox(page, "Super uniques").click();
			await getCheckbox(page, "Packs").click();
		},
	},
	{
		name: "best-sources-equal",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Best sources");
			await getCheckbox(page, "Bosses").click();
			await page.getByRole("button", { name: "more with this chance" }).first().click();
		},
	},
	{
		name: "best-sources-no-match",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Best sources");
			await selectOption(page, "Normal");
		},
	},
	{
		name: "best-sources-unavailable",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await pickOption(page, "Item", "Cold Rupture");
			await selectOption(page, "Best sources");
		},
	},
	{
		name: "drop-settings",
		scenario: "warlock",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Farm planner");
			await pressButton(page, "Drop settings");
			await getCheckbox(page, "Terror zone").click();
		},
	},
	{
		name: "loot-table",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Loot table");
		},
	},
	{
		name: "loot-table-source",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Loot table");
			await pressButton(page, "Difficulty and variant:");
		},
	},
	{
		name: "loot-table-no-match",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Drop calculator");
			await selectOption(page, "Loot table");
			await enterSearch(page, "zod");
		},
	},
	{
		name: "planner",
		navigate: (page) => openScreen(page, "Calculators", "Farm planner"),
	},
	{
		name: "planner-in-progress",
		isInProgress: true,
		navigate: async (page) => {
			await openTab(page, "Calculators");
			await suspendTimeSlices(page);
			await pressButton(page, "Farm planner");
		},
	},
	{
		name: "planner-empty-grail",
		scenario: "empty",
		navigate: (page) => openScreen(page, "Calculators", "Farm planner"),
	},
	{
		name: "planner-unavailable-items",
		scenario: "empty",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Farm planner");
			await pressButton(page, "8 items won't drop");
		},
	},
	{
		name: "planner-complete",
		scenario: "complete",
		navigate: (page) => openScreen(page, "Calculators", "Farm planner"),
	},
];
