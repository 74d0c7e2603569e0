import type { BaseCategory, StatLine } from "./catalogue";
import type { MiscCategory } from "./drops";

/** In display order. */
export const RECIPE_GROUPS = [
	"runes",
	"gems",
	"crafted",
	"sockets",
	"rerolls",
	"portals",
	"upgrades",
	"repair",
	"other",
] as const;
export type RecipeGroup = (typeof RECIPE_GROUPS)[number];

export type RecipeGlyph =
	| BaseCategory
	| MiscCategory
	| "anyItem"
	| "crossedSwords"
	| "leg"
	| "portal"
	| "relic"
	| "token"
	| "tome";

/** The gem type, potion type or item quality that gives a tile its colour. */
export type RecipeTint =
	| "amethyst"
	| "diamond"
	| "emerald"
	| "ruby"
	| "sapphire"
	| "skull"
	| "topaz"
	| "healing"
	| "mana"
	| "rejuvenation"
	| "magic"
	| "rare"
	| "set"
	| "unique"
	| "crafted";

/** A record that has a screen. */
export interface RecipeLink {
	kind: "rune" | "base" | "item" | "area";
	/** The code of a rune or base, or the id of an item or area. */
	id: string;
}

/** One ingredient, or the result. */
export interface RecipeTile {
	/** A short name with its line breaks, so that a tile can be as wide as its longest line. */
	label: string;
	count: number;
	glyph: RecipeGlyph;
	tint?: RecipeTint;
	link?: RecipeLink;
}

/**
 * Records that one tile stands for: the higher tiers of a base, or the destinations of a portal.
 */
export interface RecipeAlternatives {
	caption: string;
	links: (RecipeLink & { name: string })[];
}

export interface CubeRecipe {
	id: string;
	group: RecipeGroup;
	title: string;
	/** The full description of each ingredient, such as "3 × Any Perfect Gem". */
	inputs: string[];
	output: string;
	/** Empty when there are none. */
	notes: string;
	/** One for each entry of `inputs`, in the same order. */
	inputTiles: RecipeTile[];
	outputTile: RecipeTile;
	alternatives?: RecipeAlternatives;
	/** The bonuses that a crafted item always has. Empty in the other groups. */
	stats: StatLine[];
}
