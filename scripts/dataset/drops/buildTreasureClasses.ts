import range from "lodash/range";
import sortBy from "lodash/sortBy";
import type { QualityRatios, TreasureClass, TreasureClassEntry } from "@/data/types/drops";
import { findBaseRow, getTypeCodes, getTypeRow, THROWING_POTION_TYPE } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { getItemId } from "../tables/itemRows";
import {
	getFlag,
	getNumber,
	getText,
	hasCell,
	splitTokens,
	type TableRow,
} from "../tables/tableRow";
import { readDropCondition } from "./readDropCondition";

const ENTRY_COLUMN_COUNT = 10;
const GENERATED_LEVEL_STEP = 3;
const GENERATED_MAX_LEVEL = 96;

/** The game generates `weap3`, `weap6` and so on, each holding the bases of three levels. */
function buildGeneratedClasses(gameTables: GameTables, typeCode: string): TreasureClass[] {
	const baseRows = [...gameTables.getRows("weapons"), ...gameTables.getRows("armor")].filter(
		(row) =>
			getFlag(row, "spawnable") &&
			!getFlag(row, "quest") &&
			getText(row, "type") !== THROWING_POTION_TYPE &&
			getTypeCodes(gameTables, getText(row, "type")).includes(typeCode),
	);
	return range(GENERATED_LEVEL_STEP, GENERATED_MAX_LEVEL + 1, GENERATED_LEVEL_STEP).map(
		(maxLevel) => ({
			id: `${typeCode}${maxLevel}`,
			picks: 1,
			noDrop: 0,
			entries: baseRows
				.filter((row) => getNumber(row, "level") > maxLevel - GENERATED_LEVEL_STEP)
				.filter((row) => getNumber(row, "level") <= maxLevel)
				.map((row) => ({
					ref: getText(row, "code"),
					freq: getNumber(getTypeRow(gameTables, row), "Rarity"),
				})),
		}),
	);
}

function resolveReference(
	gameTables: GameTables,
	name: string,
	treasureClassIds: Set<string>,
): string {
	if (findBaseRow(gameTables, name) !== undefined || treasureClassIds.has(name)) {
		return name;
	}
	return getItemId(
		gameTables.findRow("setitems", "index", name) ??
			gameTables.getRow("uniqueitems", "index", name),
	);
}

function readEntries(
	gameTables: GameTables,
	row: TableRow,
	treasureClassIds: Set<string>,
): TreasureClassEntry[] {
	return range(1, ENTRY_COLUMN_COUNT + 1)
		.filter((columnNumber) => hasCell(row, `Item${columnNumber}`))
		.map((columnNumber) => {
			const [name = ""] = splitTokens(getText(row, `Item${columnNumber}`));
			return {
				ref: resolveReference(gameTables, name, treasureClassIds),
				freq: getNumber(row, `Prob${columnNumber}`),
			};
		});
}

function readQualityRatios(row: TableRow): QualityRatios | undefined {
	const ratios = {
		unique: getNumber(row, "Unique"),
		set: getNumber(row, "Set"),
		rare: getNumber(row, "Rare"),
		magic: getNumber(row, "Magic"),
	};
	return Object.values(ratios).some((ratio) => ratio > 0) ? ratios : undefined;
}

/** Group numbers recur in separate runs of rows, so only the adjacent row is an upgrade. */
function readUpgrade(row: TableRow, nextRow: TableRow | undefined): TreasureClass["upgrade"] {
	const group = getNumber(row, "group");
	if (group === 0 || nextRow === undefined || getNumber(nextRow, "group") !== group) {
		return undefined;
	}
	return { id: getText(nextRow, "Treasure Class"), level: getNumber(nextRow, "level") };
}

export function buildTreasureClasses(gameTables: GameTables): TreasureClass[] {
	const generatedClasses = gameTables
		.getRows("itemtypes")
		.filter((typeRow) => getFlag(typeRow, "TreasureClass"))
		.flatMap((typeRow) => buildGeneratedClasses(gameTables, getText(typeRow, "Code")));
	const rows = sortBy(gameTables.getRows("treasureclassex"), (row) => getNumber(row, "lineNumber"));
	const treasureClassIds = new Set([
		...generatedClasses.map(({ id }) => id),
		...rows.map((row) => getText(row, "Treasure Class")),
	]);

	const tableClasses = rows.map((row, index) => ({
		id: getText(row, "Treasure Class"),
		picks: getNumber(row, "Picks"),
		noDrop: getNumber(row, "NoDrop"),
		entries: readEntries(gameTables, row, treasureClassIds),
		qualityRatios: readQualityRatios(row),
		condition: readDropCondition(row, "ConditionCalc"),
		upgrade: readUpgrade(row, rows[index + 1]),
	}));
	return [...generatedClasses, ...tableClasses];
}
