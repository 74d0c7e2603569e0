import {
	fillField,
	getButton,
	getCheckbox,
	openScreen,
	openSearchResult,
	openTab,
	pressButton,
	scrollToText,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

export const RUNEWORD_STATES: ScreenState[] = [
	{
		name: "runewords-first-use",
		scenario: "empty",
	},
	{
		name: "runewords",
	},
	{
		name: "runewords-sort",
		navigate: (page) => pressButton(page, "Sort"),
	},
	{
		name: "runewords-filters",
		navigate: async (page) => {
			await pressButton(page, "Filters");
			await selectOption(page, "4");
			await getCheckbox(page, "Shield").click();
		},
	},
	{
		name: "runewords-filters-invalid",
		navigate: async (page) => {
			await pressButton(page, "Filters");
			await fillField(page, "Max required level", "120");
		},
	},
	{
		name: "runewords-rune-picker",
		navigate: async (page) => {
			await pressButton(page, "Filters");
			await pressButton(page, "Contains rune");
		},
	},
	{
		name: "runewords-no-match",
		navigate: async (page) => {
			await pressButton(page, "Filters");
			await selectOption(page, "6");
			await fillField(page, "Max required level", "1");
			await pressButton(page, "Show 0 runewords");
		},
	},
	{
		name: "runewords-ladder",
		navigate: (page) => getCheckbox(page, "Ladder only").click(),
	},
	{
		name: "runeword",
		navigate: (page) => openSearchResult(page, "Spirit"),
	},
	{
		name: "runeword-longest",
		navigate: (page) => openSearchResult(page, "Breath of the Dying"),
	},
	{
		name: "runeword-farming",
		navigate: async (page) => {
			await openSearchResult(page, "Last Wish");
			await scrollToText(page, "Runes to farm");
		},
	},
	{
		name: "calculators",
		navigate: (page) => openTab(page, "Calculators"),
	},
	{
		name: "stash",
		navigate: (page) => openScreen(page, "Calculators", "Rune stash"),
	},
	{
		name: "stash-results",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await selectOption(page, "Runewords");
		},
	},
	{
		name: "stash-no-results",
		scenario: "empty",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await selectOption(page, "Runewords");
		},
	},
	{
		name: "stash-reset",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await pressButton(page, "Reset");
		},
	},
	{
		name: "rune",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await pressButton(page, "Amn");
		},
	},
	{
		name: "rune-sources",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await pressButton(page, "Amn");
			await scrollToText(page, "Best sources");
		},
	},
	{
		name: "stash-cubing",
		scenario: "empty",
		navigate: async (page) => {
			await openScreen(page, "Calculators", "Rune stash");
			await pressButton(page, "Increase Tal");
			await getButton(page, "Increase Nef").click({ clickCount: 3 });
			await selectOption(page, "Runewords");
		},
	},
];
