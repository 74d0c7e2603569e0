import { loadDataset } from "@/data/loadDataset";
import type { RecipeGroup } from "@/data/types/recipes";
import { filterRecipes, groupRecipes } from "../filterRecipes";

const dataset = loadDataset("lod");

function findTitles(searchText: string, group: RecipeGroup | null = null) {
	return filterRecipes(dataset, searchText, group).map(({ title }) => title);
}

it.each([
	{
		field: "an ingredient",
		searchText: "wirts leg",
		expectedTitles: ["Open the Secret Cow Level"],
	},
	{ field: "its result", searchText: "absolution", expectedTitles: ["Make a respec token"] },
	{
		field: "a higher tier of its base",
		searchText: "vampirebone",
		expectedTitles: ["Craft Blood Gloves"],
	},
	{
		field: "a fixed bonus",
		searchText: "fcr",
		expectedTitles: ["Craft Caster Belt", "Craft Caster Amulet"],
	},
	{
		field: "several ingredients",
		searchText: "tal thul topaz",
		expectedTitles: ["Socket a body armor"],
	},
])("finds a recipe by $field", ({ searchText, expectedTitles }) => {
	expect(findTitles(searchText)).toEqual(expectedTitles);
});

it("matches the name of a rune only against runes", () => {
	expect(findTitles("hel")).toEqual([
		"Upgrade to Hel Rune",
		"Upgrade to Io Rune",
		"Unsocket an item",
	]);
});

it("searches within the chosen group", () => {
	expect(findTitles("Ort", "repair")).toEqual(["Repair a weapon", "Repair and recharge a weapon"]);
});

it("returns nothing for an unknown word", () => {
	expect(findTitles("zzz")).toEqual([]);
});

it("lists the groups in display order", () => {
	expect(groupRecipes(dataset.recipes).map(({ title }) => title)).toEqual([
		"Runes",
		"Gems",
		"Crafted",
		"Sockets",
		"Rerolls",
		"Portals",
		"Upgrades",
		"Repair",
		"Other",
	]);
});
