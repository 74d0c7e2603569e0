import type { Ruleset } from "@/data/types/game";

export type Tables = Record<string, unknown[]>;

/**
 * Moves each record that both rulesets have to a common table, and leaves its index there in the
 * record's position. `loadDataset` reverses this.
 */
export function extractCommonRecords(
	lodTables: Tables,
	rotwTables: Tables,
): Record<Ruleset | "common", Tables> {
	const result: Record<Ruleset | "common", Tables> = { common: {}, lod: {}, rotw: {} };

	for (const [tableName, lodRecords] of Object.entries(lodTables)) {
		const rotwRecords = rotwTables[tableName] ?? [];
		const rotwJson = new Set(rotwRecords.map((record) => JSON.stringify(record)));
		const commonRecords = lodRecords.filter((record) => rotwJson.has(JSON.stringify(record)));
		const indexByJson = new Map(
			commonRecords.map((record, index) => [JSON.stringify(record), index]),
		);
		const getStoredEntry = (record: unknown): unknown =>
			indexByJson.get(JSON.stringify(record)) ?? record;

		result.common[tableName] = commonRecords;
		result.lod[tableName] = lodRecords.map(getStoredEntry);
		result.rotw[tableName] = rotwRecords.map(getStoredEntry);
	}
	return result;
}
