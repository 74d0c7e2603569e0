import {
	enterSearch,
	fillField,
	openSearchResult,
	openTab,
	pressButton,
	scrollToText,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

export const ITEM_STATES: ScreenState[] = [
	{
		name: "items",
		navigate: (page) => openTab(page, "Items"),
	},
	{
		name: "items-sets",
		navigate: async (page) => {
			await openTab(page, "Items");
			await selectOption(page, "Set");
		},
	},
	{
		name: "items-search",
		navigate: async (page) => {
			await openTab(page, "Items");
			await enterSearch(page, "sacred armor");
		},
	},
	{
		name: "items-no-match",
		navigate: async (page) => {
			await openTab(page, "Items");
			await enterSearch(page, "zzz");
		},
	},
	{
		name: "items-filters-invalid",
		navigate: async (page) => {
			await openTab(page, "Items");
			await pressButton(page, "Filters");
			await fillField(page, "Min required level", "60");
			await fillField(page, "Max required level", "30");
		},
	},
	{
		name: "item",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Harlequin Crest");
		},
	},
	{
		name: "item-sources",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "The Grandfather");
			await scrollToText(page, "All sources");
		},
	},
	{
		name: "item-set-piece",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Tal Rasha's Guardianship");
			await scrollToText(page, "Set bonuses");
		},
	},
	{
		name: "item-longest",
		scenario: "warlock",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Renewed Crack of the Heavens");
		},
	},
	{
		name: "item-no-source",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Hellfire Torch");
			await scrollToText(page, "One always drops");
		},
	},
	{
		name: "set",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Tal Rasha's Guardianship");
			await pressButton(page, "Tal Rasha's Wrappings");
		},
	},
	{
		name: "base-item",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Sacred Armor");
		},
	},
	{
		name: "base-item-weapon",
		navigate: async (page) => {
			await openTab(page, "Items");
			await openSearchResult(page, "Colossus Blade");
		},
	},
];
