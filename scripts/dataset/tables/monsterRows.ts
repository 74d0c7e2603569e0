import type { Difficulty } from "@/data/types/game";
import dropFacts from "../facts/monster-locations.json";
import type { GameTables } from "./gameTables";
import { DIFFICULTY_SUFFIXES, getFlag, getNumber, getTextList, type TableRow } from "./tableRow";

const POOL_COLUMN_COUNT = 25;

export function getMonsterRow(gameTables: GameTables, monsterId: string): TableRow {
	return gameTables.getRow("monstats", "Id", monsterId);
}

/** Returns whether the level spawns random monsters. */
export function isPopulated(levelRow: TableRow, difficulty: Difficulty): boolean {
	return (
		getFlag(levelRow, `MonDen${DIFFICULTY_SUFFIXES[difficulty]}`) &&
		!dropFacts.unpopulatedAreaIds.includes(getNumber(levelRow, "Id"))
	);
}

/** `mon` and `umon` are Normal's ordinary and pack pools; `nmon` is both in Nightmare and Hell. */
export function readMonsterPool(levelRow: TableRow, prefix: "mon" | "umon" | "nmon"): string[] {
	return getTextList(levelRow, prefix, POOL_COLUMN_COUNT);
}
