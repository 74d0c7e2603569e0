import type { DropTables } from "@/data/types/drops";
import type { GameTables } from "../tables/gameTables";
import { buildItemDropRules } from "./buildItemDropRules";
import { buildMiscItems } from "./buildMiscItems";
import { buildMonsters } from "./buildMonsters";
import { buildQualityTables } from "./buildQualityTables";
import { buildSpawns } from "./buildSpawns";
import { buildTerrorZones } from "./buildTerrorZones";
import { buildTreasureClasses } from "./buildTreasureClasses";

export function buildDropTables(gameTables: GameTables): DropTables {
	const spawns = buildSpawns(gameTables);
	const treasureClasses = buildTreasureClasses(gameTables);
	const qualityTables = buildQualityTables(gameTables);
	return {
		monsters: buildMonsters(gameTables, spawns),
		spawns,
		treasureClasses,
		terrorZones: buildTerrorZones(gameTables),
		qualityTables,
		itemDropRules: buildItemDropRules(gameTables),
		miscItems: buildMiscItems(gameTables, treasureClasses, qualityTables),
	};
}
