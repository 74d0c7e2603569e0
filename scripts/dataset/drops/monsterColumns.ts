import type { TreasureClassColumn } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";
import type { GameTables } from "../tables/gameTables";
import { getMonsterRow } from "../tables/monsterRows";
import { DIFFICULTY_SUFFIXES, findText, getText, type TableRow } from "../tables/tableRow";

const COLUMN_INFIXES: Record<TreasureClassColumn, string> = {
	normal: "",
	champion: "Champ",
	unique: "Unique",
};

export interface MonsterRows {
	/** The `monstats` row; for a super unique, that of its class. */
	statsRow: TableRow;
	superUniqueRow: TableRow | undefined;
}

export function getMonsterRows(gameTables: GameTables, monsterId: string): MonsterRows {
	const superUniqueRow = gameTables.findRow("superuniques", "Superunique", monsterId);
	const statsId = superUniqueRow ? getText(superUniqueRow, "Class") : monsterId;
	return { statsRow: getMonsterRow(gameTables, statsId), superUniqueRow };
}

export function findDefaultTreasureClassId(
	{ statsRow, superUniqueRow }: MonsterRows,
	difficulty: Difficulty,
	column: TreasureClassColumn,
): string | undefined {
	const suffix = DIFFICULTY_SUFFIXES[difficulty];
	return superUniqueRow
		? findText(superUniqueRow, `TC${suffix}`)
		: findText(statsRow, `TreasureClass${COLUMN_INFIXES[column]}${suffix}`);
}

export function findTerrorTreasureClassId(
	{ statsRow, superUniqueRow }: MonsterRows,
	difficulty: Difficulty,
	column: TreasureClassColumn,
): string | undefined {
	const suffix = DIFFICULTY_SUFFIXES[difficulty];
	return superUniqueRow
		? findText(superUniqueRow, `TC${suffix} Desecrated`)
		: findText(statsRow, `TreasureClassDesecrated${COLUMN_INFIXES[column]}${suffix}`);
}
