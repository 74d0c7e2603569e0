import type { GuideTables } from "@/data/types/guides";
import type { GameTables } from "../tables/gameTables";
import { buildAreas } from "./buildAreas";
import { buildMercenaries } from "./buildMercenaries";
import { buildRecipes } from "./buildRecipes";

export function buildGuideTables(gameTables: GameTables): GuideTables {
	const areas = buildAreas(gameTables);
	return {
		areas,
		mercenaries: buildMercenaries(gameTables),
		recipes: buildRecipes(gameTables, areas),
	};
}
