import sortBy from "lodash/sortBy";
import type { Rune, RuneUpgrade, SocketSlot, StatLine } from "@/data/types/catalogue";
import { buildStatLines } from "../stats/buildStatLines";
import { readProperties, type Property } from "../stats/properties";
import { getBaseName, getBaseRow } from "../tables/baseRows";
import { readCubeInputs } from "../tables/cubeInputs";
import type { GameTables } from "../tables/gameTables";
import { getFlag, getNumber, getText, type TableRow } from "../tables/tableRow";

const RUNE_PROPERTY_COLUMN_COUNT = 3;

const COLUMN_PREFIXES: Record<SocketSlot, string> = {
	weapon: "weapon",
	armor: "helm",
	helm: "helm",
	shield: "shield",
};

export function readRuneProperties(
	gameTables: GameTables,
	runeCode: string,
	slot: SocketSlot,
): Property[] {
	const prefix = `${COLUMN_PREFIXES[slot]}Mod#`;
	return readProperties(
		gameTables.getRow("gems", "code", runeCode),
		[`${prefix}Code`, `${prefix}Param`, `${prefix}Min`, `${prefix}Max`],
		RUNE_PROPERTY_COLUMN_COUNT,
	);
}

function buildUpgrade(gameTables: GameTables, nextRuneRow: TableRow): RuneUpgrade {
	const recipeRow = gameTables.getRow("cubemain", "output", getText(nextRuneRow, "code"));
	const [runeInput, gemInput] = readCubeInputs(recipeRow);
	if (runeInput === undefined || !getFlag(recipeRow, "enabled")) {
		throw new RangeError(`cubemain row ${recipeRow.key} is not an enabled rune upgrade`);
	}
	return {
		runeCount: runeInput.count,
		gemName: gemInput ? getBaseName(gameTables, getBaseRow(gameTables, gemInput.code)) : null,
	};
}

export function buildRunes(gameTables: GameTables): Rune[] {
	const runeRows = sortBy(
		gameTables.getRows("misc").filter((row) => getText(row, "type") === "rune"),
		(row) => getText(row, "code"),
	);

	return runeRows.map((row, index) => {
		const code = getText(row, "code");
		const nextRuneRow = runeRows[index + 1];
		const buildSlotStats = (slot: SocketSlot): StatLine[] =>
			buildStatLines(gameTables, readRuneProperties(gameTables, code, slot));
		return {
			code,
			name: gameTables.getString(`${code}L`),
			order: index + 1,
			level: getNumber(row, "levelreq"),
			stats: {
				weapon: buildSlotStats("weapon"),
				armor: buildSlotStats("armor"),
				helm: buildSlotStats("helm"),
				shield: buildSlotStats("shield"),
			},
			upgrade: nextRuneRow ? buildUpgrade(gameTables, nextRuneRow) : null,
		};
	});
}
