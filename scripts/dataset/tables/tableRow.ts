import mapValues from "lodash/mapValues";
import range from "lodash/range";
import type { Difficulty } from "@/data/types/game";

/** One row of a game table. An empty cell has no entry in `cells`. */
export interface TableRow {
	tableName: string;
	key: string;
	cells: Record<string, unknown>;
}

/** The suffix of a column that exists once per difficulty, as in `Level(H)`. */
export const DIFFICULTY_SUFFIXES: Record<Difficulty, string> = {
	normal: "",
	nightmare: "(N)",
	hell: "(H)",
};

function createCellTypeError(row: TableRow, column: string, expectedType: string): TypeError {
	const value = JSON.stringify(row.cells[column]);
	return new TypeError(
		`${row.tableName}["${row.key}"].${column} must be ${expectedType}, received ${value}`,
	);
}

export function hasCell(row: TableRow, column: string): boolean {
	return row.cells[column] !== undefined;
}

/** Returns 0 for an empty cell. */
export function getNumber(row: TableRow, column: string): number {
	const value = row.cells[column] ?? 0;
	if (typeof value !== "number") {
		throw createCellTypeError(row, column, "a number");
	}
	return value;
}

/** Returns "" for an empty cell. A numeric cell is converted, because some codes are all digits. */
export function getText(row: TableRow, column: string): string {
	const value = row.cells[column] ?? "";
	if (typeof value !== "string" && typeof value !== "number") {
		throw createCellTypeError(row, column, "a string or a number");
	}
	return String(value);
}

export function findText(row: TableRow, column: string): string | undefined {
	return hasCell(row, column) ? getText(row, column) : undefined;
}

export function getFlag(row: TableRow, column: string): boolean {
	return getNumber(row, column) !== 0;
}

/** Returns the non-empty cells of columns `<prefix>1` to `<prefix><columnCount>`. */
export function getTextList(row: TableRow, prefix: string, columnCount: number): string[] {
	return range(1, columnCount + 1)
		.map((columnNumber) => getText(row, `${prefix}${columnNumber}`))
		.filter((text) => text !== "");
}

/** Splits a comma-separated cell value such as `"r01,qty=3"`, whose quotes are part of the text. */
export function splitTokens(cellText: string): string[] {
	return cellText.replaceAll('"', "").split(",");
}

export function readByDifficulty<Value>(
	readValue: (columnSuffix: string) => Value,
): Record<Difficulty, Value> {
	return mapValues(DIFFICULTY_SUFFIXES, (columnSuffix) => readValue(columnSuffix));
}
