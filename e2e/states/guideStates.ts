import type { Page } from "@playwright/test";
import {
	enterSearch,
	getCheckbox,
	getSheet,
	openScreen,
	openSearchResult,
	pressButton,
	scrollToText,
	selectOption,
} from "../actions";
import type { ScreenState } from "./screenState";

async function searchGuide(page: Page, guideName: string, searchText: string): Promise<void> {
	await openScreen(page, "More", guideName);
	await enterSearch(page, searchText);
}

async function openArea(page: Page, areaName: string): Promise<void> {
	await openScreen(page, "More", "Areas");
	await openSearchResult(page, areaName);
}

async function setAreaFilters(page: Page): Promise<void> {
	await openScreen(page, "More", "Areas");
	await pressButton(page, "Filters");
	await getSheet(page).getByRole("checkbox", { name: "Level 85 only" }).click();
	await getCheckbox(getSheet(page), "Cold").click();
}

async function openMercenaries(page: Page, actLabel: string): Promise<void> {
	await openScreen(page, "More", "Mercenaries");
	await selectOption(page, actLabel);
}

async function openRecipeGroup(page: Page, groupLabel: string): Promise<void> {
	await openScreen(page, "More", "Cube recipes");
	await getCheckbox(page, groupLabel).click();
}

export const GUIDE_STATES: ScreenState[] = [
	{ name: "areas", navigate: (page) => openScreen(page, "More", "Areas") },
	{
		name: "areas-by-hell-level",
		navigate: async (page) => {
			await openScreen(page, "More", "Areas");
			await selectOption(page, "By Hell level");
		},
	},
	{ name: "areas-filters", navigate: setAreaFilters },
	{
		name: "areas-filtered",
		navigate: async (page) => {
			await setAreaFilters(page);
			await pressButton(getSheet(page), "Show");
		},
	},
	{ name: "areas-hell-only", navigate: (page) => searchGuide(page, "Areas", "forgotten") },
	{ name: "areas-no-match", navigate: (page) => searchGuide(page, "Areas", "zzz") },
	{ name: "area-detail", navigate: (page) => openArea(page, "The Chaos Sanctuary") },
	{
		name: "area-detail-monsters",
		navigate: async (page) => {
			await openArea(page, "Flayer Jungle");
			await selectOption(page, "Nightmare");
			await scrollToText(page, "Difficulty");
		},
	},
	{ name: "area-detail-every-immunity", navigate: (page) => openArea(page, "Tal Rasha's Tomb") },
	{ name: "area-detail-hell-only", navigate: (page) => openArea(page, "Matron's Den") },
	{ name: "area-detail-no-monsters", navigate: (page) => openArea(page, "Valley of Snakes") },
	{ name: "mercenaries-act-1", navigate: (page) => openMercenaries(page, "Act I") },
	{ name: "mercenaries-act-2", navigate: (page) => openMercenaries(page, "Act II") },
	{ name: "mercenaries-act-3", navigate: (page) => openMercenaries(page, "Act III") },
	{ name: "mercenaries-act-5", navigate: (page) => openMercenaries(page, "Act V") },
	{
		name: "mercenaries-gear",
		navigate: async (page) => {
			await openMercenaries(page, "Act II");
			await scrollToText(page, "Base damage");
		},
	},
	{
		name: "mercenaries-one-type",
		navigate: async (page) => {
			await openMercenaries(page, "Act II");
			await getCheckbox(page, "Holy Freeze").click();
		},
	},
	{
		name: "mercenary-runewords",
		navigate: async (page) => {
			await openMercenaries(page, "Act III");
			await pressButton(page, "Runewords");
		},
	},
	{
		name: "mercenary-runewords-no-match",
		navigate: async (page) => {
			await openMercenaries(page, "Act II");
			await pressButton(page, "Runewords");
			await enterSearch(page, "grief");
		},
	},
	{ name: "recipes", navigate: (page) => openScreen(page, "More", "Cube recipes") },
	{ name: "recipes-sockets", navigate: (page) => openRecipeGroup(page, "Sockets") },
	{ name: "recipes-crafted", navigate: (page) => openRecipeGroup(page, "Crafted") },
	{
		name: "recipes-portals",
		scenario: "warlock",
		navigate: (page) => openRecipeGroup(page, "Portals"),
	},
	{
		name: "recipes-most-ingredients",
		navigate: (page) => searchGuide(page, "Cube recipes", "prismatic"),
	},
	{
		name: "recipes-longest",
		scenario: "warlock",
		navigate: (page) => searchGuide(page, "Cube recipes", "southern"),
	},
	{ name: "recipes-no-match", navigate: (page) => searchGuide(page, "Cube recipes", "zzz") },
];
