import type { BreakpointTables } from "./breakpoints";
import type { CatalogueTables } from "./catalogue";
import type { DropTables } from "./drops";
import type { Ruleset } from "./game";
import type { GuideTables } from "./guides";

/** The read-only reference data of one ruleset. */
export interface Dataset extends CatalogueTables, DropTables, BreakpointTables, GuideTables {
	ruleset: Ruleset;
}
