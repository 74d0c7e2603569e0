import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import type { Dataset } from "./types/dataset";
import type { Ruleset } from "./types/game";

/** Tables by name. In a ruleset's file, a number is an index into the common table of that name. */
type StoredTables = Record<string, unknown[]>;

// `require` inside a function, not `import`: Metro evaluates a module on its first `require`, so
// the inactive ruleset stays unloaded. The dataset build validates these files.
const TABLE_LOADERS: Record<Ruleset | "common", () => StoredTables> = {
	common: () =>
		({
			...require("./generated/common/catalogue.json"),
			...require("./generated/common/drops.json"),
			...require("./generated/common/breakpoints.json"),
			...require("./generated/common/guides.json"),
		}) as StoredTables,
	lod: () =>
		({
			...require("./generated/lod/catalogue.json"),
			...require("./generated/lod/drops.json"),
			...require("./generated/lod/breakpoints.json"),
			...require("./generated/lod/guides.json"),
		}) as StoredTables,
	rotw: () =>
		({
			...require("./generated/rotw/catalogue.json"),
			...require("./generated/rotw/drops.json"),
			...require("./generated/rotw/breakpoints.json"),
			...require("./generated/rotw/guides.json"),
		}) as StoredTables,
};

/** Returns the same object for every call with one `ruleset`, so it can key a cache. */
export const loadDataset = memoize((ruleset: Ruleset): Dataset => {
	const commonTables = TABLE_LOADERS.common();
	const tables = mapValues(TABLE_LOADERS[ruleset](), (entries, tableName) =>
		entries.map((entry) => (typeof entry === "number" ? commonTables[tableName]?.[entry] : entry)),
	);
	return { ...tables, ruleset } as Dataset;
});
