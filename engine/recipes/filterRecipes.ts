import groupBy from "lodash/groupBy";
import type { Dataset } from "@/data/types/dataset";
import type { CubeRecipe, RecipeGroup, RecipeTile } from "@/data/types/recipes";
import { createSearch } from "../search/createSearch";

interface RecipeSection {
	title: string;
	recipes: CubeRecipe[];
}

export const RECIPE_GROUP_LABELS: Record<RecipeGroup, string> = {
	runes: "Runes",
	gems: "Gems",
	crafted: "Crafted",
	sockets: "Sockets",
	rerolls: "Rerolls",
	portals: "Portals",
	upgrades: "Upgrades",
	repair: "Repair",
	other: "Other",
};

function listTiles({ inputTiles, outputTile }: CubeRecipe): RecipeTile[] {
	return [...inputTiles, outputTile];
}

const searchRecipeText = createSearch(
	(dataset: Dataset) => dataset.recipes,
	(recipe) => ({
		name: recipe.title,
		// As details, not keywords, so that "el rune" does not match an Elite item and another rune.
		details: [
			recipe.output,
			...recipe.inputs,
			...listTiles(recipe).map(({ label }) => label),
			...recipe.stats.map(({ text }) => text),
			RECIPE_GROUP_LABELS[recipe.group],
		],
		getFallbackKeywords: () => [recipe.notes],
	}),
);

/** A rune's whole name matches only that rune, so "Hel" finds no helm and "Ral" no Coral Ring. */
function searchRecipes(dataset: Dataset, searchText: string): CubeRecipe[] {
	const rune = dataset.runes.find(({ name }) => name.toLowerCase() === searchText.toLowerCase());
	if (rune === undefined) {
		return searchRecipeText(dataset, searchText);
	}
	return dataset.recipes.filter((recipe) =>
		listTiles(recipe).some(({ link }) => link?.id === rune.code),
	);
}

/** Search results are ordered by relevance. A null `group` keeps every group. */
export function filterRecipes(
	dataset: Dataset,
	searchText: string,
	group: RecipeGroup | null,
): CubeRecipe[] {
	return searchRecipes(dataset, searchText).filter(
		(recipe) => group === null || recipe.group === group,
	);
}

/** Returns one section per group, in the order of each group's first recipe. */
export function groupRecipes(recipes: CubeRecipe[]): RecipeSection[] {
	const recipesByTitle = groupBy(recipes, ({ group }) => RECIPE_GROUP_LABELS[group]);
	return Object.entries(recipesByTitle).map(([title, sectionRecipes]) => ({
		title,
		recipes: sectionRecipes,
	}));
}
