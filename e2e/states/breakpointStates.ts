import type { Page } from "@playwright/test";
import {
	enterSearch,
	fillField,
	getHeadline,
	getSheet,
	openScreen,
	pickOption,
	pressButton,
	scrollToText,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

async function scrollToResult(page: Page): Promise<void> {
	await getHeadline(page).evaluate((element) => element.scrollIntoView({ block: "end" }));
}

async function enterItemSpeed(page: Page, text: string): Promise<void> {
	await fillField(page, "Item speed", text);
	await scrollToResult(page);
}

async function searchWeapons(page: Page, text: string): Promise<void> {
	await pressButton(page, "Weapon:");
	await enterSearch(getSheet(page), text);
}

async function enterFanaticismLevel(page: Page, text: string): Promise<void> {
	await pressButton(page, "Auras, buffs and slows");
	await fillField(page, "Fanaticism level", text);
}

async function chooseTwoWeapons(page: Page): Promise<void> {
	await pickOption(page, "Class", "Barbarian");
	await pickOption(page, "Second weapon", "Phase Blade");
}

async function chooseCrossbowStrafe(page: Page): Promise<void> {
	await pickOption(page, "Class", "Amazon");
	await pickOption(page, "Skill", "Strafe");
	await pickOption(page, "Weapon", "Colossus Crossbow");
}

/** Each `navigate` here starts on the breakpoint calculator. */
const CALCULATOR_STATES: ScreenState[] = [
	{ name: "first-use" },
	{ name: "between-steps", navigate: (page) => enterItemSpeed(page, "10") },
	{ name: "no-faster", navigate: (page) => selectOption(page, "54%") },
	{ name: "help", navigate: (page) => pressButton(page, "How breakpoints work") },
	{ name: "class-picker", navigate: (page) => pressButton(page, "Class:") },
	{
		name: "skill-picker",
		navigate: async (page) => {
			await pickOption(page, "Class", "Amazon");
			await pressButton(page, "Skill:");
		},
	},
	{ name: "weapon-picker", navigate: (page) => pressButton(page, "Weapon:") },
	{ name: "weapon-search", navigate: (page) => searchWeapons(page, "gr") },
	{ name: "weapon-no-match", navigate: (page) => searchWeapons(page, "zzz") },
	{ name: "effects", navigate: (page) => enterFanaticismLevel(page, "20") },
	{ name: "effects-invalid", navigate: (page) => enterFanaticismLevel(page, "99") },
	{
		name: "rollback",
		navigate: async (page) => {
			await pickOption(page, "Skill", "Zeal");
			await enterFanaticismLevel(page, "20");
			await pressButton(page, "Done");
			await scrollToResult(page);
		},
	},
	{
		name: "empty-off-hand",
		navigate: async (page) => {
			await pickOption(page, "Class", "Barbarian");
			await scrollToResult(page);
		},
	},
	{
		name: "two-weapons",
		navigate: async (page) => {
			await chooseTwoWeapons(page);
			await scrollToResult(page);
		},
	},
	{
		name: "two-weapon-fields",
		navigate: async (page) => {
			await chooseTwoWeapons(page);
			await scrollToText(page, "Auras, buffs and slows");
		},
	},
	{
		name: "grip-and-hits",
		navigate: async (page) => {
			await pickOption(page, "Class", "Barbarian");
			await pickOption(page, "Skill", "Zeal");
			await pickOption(page, "Weapon", "The Grandfather");
			await scrollToText(page, "Auras, buffs and slows");
		},
	},
	{
		name: "long-list",
		navigate: async (page) => {
			await chooseCrossbowStrafe(page);
			await scrollToResult(page);
		},
	},
	{
		name: "long-list-expanded",
		navigate: async (page) => {
			await chooseCrossbowStrafe(page);
			await pressButton(page, "Show all");
			await scrollToResult(page);
		},
	},
	{
		name: "unconfirmed",
		navigate: async (page) => {
			await pickOption(page, "Class", "Desert Mercenary");
			await scrollToResult(page);
		},
	},
	{
		name: "required-effect",
		scenario: "warlock",
		navigate: async (page) => {
			await pickOption(page, "Class", "Warlock");
			await scrollToText(page, "Auras, buffs and slows");
		},
	},
	{
		name: "invalid",
		navigate: async (page) => {
			await fillField(page, "Item speed", "501");
			await scrollToText(page, "Normal attack");
		},
	},
	{
		name: "rate-tables",
		navigate: async (page) => {
			await pickOption(page, "Class", "Sorceress");
			await fillField(page, "Your cast rate", "105");
			await scrollToText(page, "Item speed");
		},
	},
	{
		name: "no-tables",
		navigate: async (page) => {
			await pickOption(page, "Class", "Bash Barbarian");
			await scrollToText(page, "Look up");
		},
	},
	{
		name: "longest",
		navigate: async (page) => {
			await pickOption(page, "Class", "Frenzy Barbarian");
			await pickOption(page, "Weapon", "Dimensional Blade");
			await scrollToResult(page);
		},
	},
];

export const BREAKPOINT_STATES: ScreenState[] = CALCULATOR_STATES.map((state) => ({
	...state,
	name: `breakpoints-${state.name}`,
	navigate: async (page) => {
		await openScreen(page, "Calculators", "Breakpoints");
		await state.navigate?.(page);
	},
}));
