import type { Tables } from "./extractCommonRecords";

/** Returns JSON with one record per line, so that a diff shows which records changed. */
export function serializeTables(tables: Tables): string {
	const serializedTables = Object.entries(tables).map(([tableName, records]) => {
		const lines = records.map((record) => `\n${JSON.stringify(record)}`);
		return `\n"${tableName}":[${lines.join(",")}\n]`;
	});
	return `{${serializedTables.join(",")}\n}\n`;
}
