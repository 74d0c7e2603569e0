import type { GuideTables } from "@/data/types/guides";
import type { GameTables } from "../tables/gameTables";
import { buildAreas } from "./buildAreas";

export function buildGuideTables(gameTables: GameTables): GuideTables {
	return { areas: buildAreas(gameTables) };
}
