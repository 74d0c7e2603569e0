import type { CatalogueTables } from "@/data/types/catalogue";
import type { GameTables } from "../tables/gameTables";
import { buildBaseItems } from "./buildBaseItems";
import { buildItems } from "./buildItems";
import { buildRunes } from "./buildRunes";
import { buildRunewords } from "./buildRunewords";
import { buildSets } from "./buildSets";

export function buildCatalogueTables(gameTables: GameTables): CatalogueTables {
	const baseItems = buildBaseItems(gameTables);
	return {
		runes: buildRunes(gameTables),
		runewords: buildRunewords(gameTables, baseItems),
		baseItems,
		items: buildItems(gameTables),
		sets: buildSets(gameTables),
	};
}
