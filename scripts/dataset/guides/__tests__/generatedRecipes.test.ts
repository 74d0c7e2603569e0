import compact from "lodash/compact";
import uniqBy from "lodash/uniqBy";
import { loadDataset } from "@/data/loadDataset";
import type { Dataset } from "@/data/types/dataset";
import { RULESETS } from "@/data/types/game";

function findRecipe(recipeId: string) {
	return loadDataset("rotw").recipes.find(({ id }) => id === recipeId);
}

function listBrokenLinks({ recipes, runes, baseItems, items, areas }: Dataset) {
	const idsByKind = {
		rune: runes.map(({ code }) => code),
		base: baseItems.map(({ code }) => code),
		item: items.map(({ id }) => id),
		area: areas.map(({ id }) => id),
	};
	return recipes
		.flatMap(({ inputTiles, outputTile, alternatives }) => [
			...compact([...inputTiles, outputTile].map(({ link }) => link)),
			...(alternatives?.links ?? []),
		])
		.filter(({ kind, id }) => !idsByKind[kind].includes(id));
}

it.each(RULESETS)("links only to records that exist in %s", (ruleset) => {
	expect(listBrokenLinks(loadDataset(ruleset))).toEqual([]);
});

it("gives every recipe a title of its own", () => {
	expect(uniqBy(loadDataset("rotw").recipes, "title")).toHaveLength(157);
});

it("gives a gem tile its label, count, glyph and tint", () => {
	expect(findRecipe("recipe-26")?.inputTiles).toEqual([
		{ label: "Flawless\nAmethyst", count: 3, glyph: "gem", tint: "amethyst" },
	]);
});

it("reads axe as an item type, not as the base of that code", () => {
	expect(findRecipe("recipe-11")?.inputs).toEqual(["Any Axe", "Any Dagger"]);
});

it("draws an upgraded item like the ingredient that it was", () => {
	expect(findRecipe("recipe-152")?.outputTile).toMatchObject({ glyph: "bodyArmor", tint: "set" });
});

it("lists the fixed bonuses of a crafted item", () => {
	expect(findRecipe("recipe-75")?.stats.map(({ text }) => text)).toEqual([
		"1-3% Life stolen per hit",
		"+5-10% Chance of Crushing Blow",
		"+10-20 to Life",
	]);
});
