import type { Tier } from "@/data/types/catalogue";
import type { GameTables } from "./gameTables";
import { getText, type TableRow } from "./tableRow";

const BASE_TABLE_NAMES = ["weapons", "armor", "misc"];

export const THROWING_POTION_TYPE = "tpot";

/** Finds a base by `code` in the weapon, armor and miscellaneous tables. */
export function findBaseRow(gameTables: GameTables, code: string): TableRow | undefined {
	return BASE_TABLE_NAMES.map((tableName) => gameTables.findRow(tableName, "code", code)).find(
		(row) => row !== undefined,
	);
}

export function getBaseRow(gameTables: GameTables, code: string): TableRow {
	const row = findBaseRow(gameTables, code);
	if (row === undefined) {
		throw new RangeError(`Unknown base code "${code}" in ruleset ${gameTables.ruleset}`);
	}
	return row;
}

export function getBaseName(gameTables: GameTables, baseRow: TableRow): string {
	return gameTables.getString(getText(baseRow, "namestr"));
}

/** Returns `typeCode` and all of its ancestors in `itemtypes`. */
export function getTypeCodes(gameTables: GameTables, typeCode: string): string[] {
	if (typeCode === "") {
		return [];
	}
	const typeRow = gameTables.getRow("itemtypes", "Code", typeCode);
	return [
		typeCode,
		...getTypeCodes(gameTables, getText(typeRow, "Equiv1")),
		...getTypeCodes(gameTables, getText(typeRow, "Equiv2")),
	];
}

/** Returns the `itemtypes` row of the base's own type. */
export function getTypeRow(gameTables: GameTables, baseRow: TableRow): TableRow {
	return gameTables.getRow("itemtypes", "Code", getText(baseRow, "type"));
}

export function getBaseTier(baseRow: TableRow): Tier {
	const code = getText(baseRow, "code");
	if (baseRow.tableName === "misc") {
		return "normal";
	}
	if (code === getText(baseRow, "ultracode")) {
		return "elite";
	}
	return code === getText(baseRow, "ubercode") ? "exceptional" : "normal";
}
