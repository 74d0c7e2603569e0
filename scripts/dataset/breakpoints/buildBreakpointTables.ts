import type { BreakpointTables } from "@/data/types/breakpoints";
import type { GameTables } from "../tables/gameTables";

export function buildBreakpointTables(_gameTables: GameTables): BreakpointTables {
	return {};
}
