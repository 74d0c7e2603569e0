import { readFileSync } from "node:fs";
import path from "node:path";
import memoize from "lodash/memoize";
import * as z from "zod/v3";
import type { Ruleset } from "@/data/types/game";
import { getText, type TableRow } from "./tableRow";

/** Read access to the game's tables and display strings for one ruleset. */
export interface GameTables {
	ruleset: Ruleset;
	/** Returns the unvalidated content of a file that is not a flat table. */
	readJson: (tableName: string) => unknown;
	/** Rows in the key order of the JSON file, which is often not the game's order. */
	getRows: (tableName: string) => TableRow[];
	/** Returns the last row whose `column` equals `value`. */
	findRow: (tableName: string, column: string, value: string | number) => TableRow | undefined;
	/** Like `findRow`, but throws when no row matches. */
	getRow: (tableName: string, column: string, value: string | number) => TableRow;
	/** Throws when `key` has no display string. */
	getString: (key: string) => string;
}

const RULESET_SUBDIRECTORIES: Record<Ruleset, string> = { lod: "base", rotw: "." };
const TABLES_FOR_BOTH_RULESETS = ["allstrings-eng", "desecratedzones"];

const tableSchema = z.record(z.record(z.unknown()));
const stringTableSchema = z.record(z.coerce.string());

export function openGameTables(jsonDirectory: string, ruleset: Ruleset): GameTables {
	function readJson(tableName: string): unknown {
		const subdirectory = TABLES_FOR_BOTH_RULESETS.includes(tableName)
			? "."
			: RULESET_SUBDIRECTORIES[ruleset];
		const filePath = path.join(jsonDirectory, subdirectory, `${tableName}.json`);
		return JSON.parse(readFileSync(filePath, "utf8"));
	}

	const strings = stringTableSchema.parse(readJson("allstrings-eng"));

	const getRows = memoize((tableName: string): TableRow[] =>
		Object.entries(tableSchema.parse(readJson(tableName))).map(([key, cells]) => ({
			tableName,
			key,
			cells,
		})),
	);

	const getRowIndex = memoize(
		(tableName: string, column: string) =>
			new Map(getRows(tableName).map((row) => [getText(row, column), row])),
		(tableName, column) => `${tableName}.${column}`,
	);

	function findRow(
		tableName: string,
		column: string,
		value: string | number,
	): TableRow | undefined {
		return value === "" ? undefined : getRowIndex(tableName, column).get(String(value));
	}

	function getRow(tableName: string, column: string, value: string | number): TableRow {
		const row = findRow(tableName, column, value);
		if (row === undefined) {
			throw new RangeError(`${tableName} (${ruleset}) has no row with ${column} "${value}"`);
		}
		return row;
	}

	function getString(key: string): string {
		const text = strings[key];
		if (text === undefined) {
			throw new RangeError(`allstrings-eng has no string with key "${key}"`);
		}
		return text;
	}

	return { ruleset, readJson, getRows, findRow, getRow, getString };
}
