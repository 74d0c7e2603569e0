import sortBy from "lodash/sortBy";
import type { ItemKind } from "@/data/types/catalogue";
import type { Ruleset } from "@/data/types/game";
import { findBaseRow } from "./baseRows";
import type { GameTables } from "./gameTables";
import { getFlag, getNumber, getText, type TableRow } from "./tableRow";

// Obtainable without `spawnable`, from a treasure class that names them or from the cube:
// sunder charms, the Colossal Ancients' jewels and Renewed sunder charms.
const NON_SPAWNABLE_UNIQUE_IDS: Record<Ruleset, number[]> = {
	lod: [401, 402, 403, 404, 405, 406],
	rotw: [420, 421, 422, 423, 424, 425, 427, 433, 434, 435, 436, 437],
};

export function getItemKind(itemRow: TableRow): ItemKind {
	return itemRow.tableName === "setitems" ? "set" : "unique";
}

export function getItemId(itemRow: TableRow): string {
	return `${getItemKind(itemRow)}-${getNumber(itemRow, "*ID")}`;
}

export function getItemBaseCode(itemRow: TableRow): string {
	return getText(itemRow, getItemKind(itemRow) === "set" ? "item" : "code");
}

function sortById(itemRows: TableRow[]): TableRow[] {
	return sortBy(itemRows, (row) => getNumber(row, "*ID"));
}

/** Returns the unique items that a player can obtain, without quest items, in id order. */
export function getUniqueItemRows(gameTables: GameTables): TableRow[] {
	return sortById(gameTables.getRows("uniqueitems")).filter((row) => {
		const baseRow = findBaseRow(gameTables, getItemBaseCode(row));
		const isObtainable =
			getFlag(row, "spawnable") ||
			NON_SPAWNABLE_UNIQUE_IDS[gameTables.ruleset].includes(getNumber(row, "*ID"));
		return isObtainable && baseRow !== undefined && !getFlag(baseRow, "quest");
	});
}

/** Returns the set items that a player can obtain, in id order. */
export function getSetItemRows(gameTables: GameTables): TableRow[] {
	return sortById(gameTables.getRows("setitems")).filter((row) => getFlag(row, "spawnable"));
}

export function getSetPieceRows(gameTables: GameTables, setKey: string): TableRow[] {
	return getSetItemRows(gameTables).filter((row) => getText(row, "set") === setKey);
}

export function getSetName(gameTables: GameTables, setKey: string): string {
	return gameTables.getString(getText(gameTables.getRow("sets", "index", setKey), "name"));
}
