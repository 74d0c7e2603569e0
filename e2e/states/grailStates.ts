import {
	enterSearch,
	fillField,
	getCheckbox,
	openScreen,
	openTab,
	pressButton,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

export const GRAIL_STATES: ScreenState[] = [
	{
		name: "grail-first-use",
		scenario: "empty",
		navigate: (page) => openTab(page, "Grail"),
	},
	{
		name: "grail",
		navigate: (page) => openTab(page, "Grail"),
	},
	{
		name: "grail-sets",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "tal rasha");
		},
	},
	{
		name: "grail-filters",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await pressButton(page, "Filters");
		},
	},
	{
		name: "grail-longest",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "rainbow facet");
		},
	},
	{
		name: "grail-no-finds",
		scenario: "empty",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await selectOption(page, "Found");
		},
	},
	{
		name: "grail-no-match",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "zzz");
		},
	},
	{
		name: "grail-complete",
		scenario: "complete",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await selectOption(page, "Missing");
		},
	},
	{
		name: "grail-undo",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "harlequin");
			await getCheckbox(page, "Harlequin Crest").click();
		},
	},
	{
		name: "grail-editor",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "harlequin");
			await pressButton(page, "Edit Harlequin Crest");
		},
	},
	{
		name: "grail-editor-unsaved",
		navigate: async (page) => {
			await openTab(page, "Grail");
			await enterSearch(page, "harlequin");
			await pressButton(page, "Edit Harlequin Crest");
			await fillField(page, "Note", "Another run. ".repeat(16));
			await pressButton(page, "Close");
		},
	},
	{
		name: "progress",
		navigate: (page) => openScreen(page, "Grail", "Progress"),
	},
	{
		name: "progress-no-finds",
		scenario: "empty",
		navigate: (page) => openScreen(page, "Grail", "Progress"),
	},
];
