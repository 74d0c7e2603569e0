import { buildStatLines } from "../stats/buildStatLines";
import {
	readProperties,
	readPropertiesBySuffix,
	type Property,
	type PropertyColumns,
} from "../stats/properties";
import type { GameTables } from "../tables/gameTables";
import { getSetPieceRows } from "../tables/itemRows";
import { getNumber, getText, type TableRow } from "../tables/tableRow";

const PIECE_BONUS_COLUMNS: PropertyColumns = ["aprop#", "apar#", "amin#", "amax#"];
const PARTIAL_BONUS_COLUMNS: PropertyColumns = ["PCode#", "PParam#", "PMin#", "PMax#"];
const FULL_BONUS_COLUMNS: PropertyColumns = ["FCode#", "FParam#", "FMin#", "FMax#"];
const PIECE_BONUS_NUMBERS = [1, 2, 3, 4, 5];
const PARTIAL_BONUS_PIECE_COUNTS = [2, 3, 4, 5];
const FULL_BONUS_COLUMN_COUNT = 8;

// Values of the `add func` column, which selects what activates a piece's bonuses.
const ACTIVE_ALWAYS = 0;
const ACTIVE_WITH_PIECE = 1;

function readPropertyPair(row: TableRow, columns: PropertyColumns, pairNumber: number): Property[] {
	return readPropertiesBySuffix(row, columns, [`${pairNumber}a`, `${pairNumber}b`]);
}

function buildConditionalLines(
	gameTables: GameTables,
	properties: Property[],
	condition: string,
): string[] {
	return buildStatLines(gameTables, properties).map(({ text }) => `${text} (${condition})`);
}

/** Returns the properties in a piece's set bonus columns that need no other piece. */
export function readUnconditionalPieceProperties(itemRow: TableRow): Property[] {
	if (getNumber(itemRow, "add func") !== ACTIVE_ALWAYS) {
		return [];
	}
	return PIECE_BONUS_NUMBERS.flatMap((bonusNumber) =>
		readPropertyPair(itemRow, PIECE_BONUS_COLUMNS, bonusNumber),
	);
}

export function buildPieceBonuses(gameTables: GameTables, itemRow: TableRow): string[] {
	const activation = getNumber(itemRow, "add func");
	if (activation === ACTIVE_ALWAYS) {
		return [];
	}
	const otherPieceRows = getSetPieceRows(gameTables, getText(itemRow, "set")).filter(
		(row) => row !== itemRow,
	);
	return otherPieceRows.flatMap((otherPieceRow, index) => {
		const condition =
			activation === ACTIVE_WITH_PIECE
				? `with ${gameTables.getString(getText(otherPieceRow, "index"))}`
				: `${index + 2} Items`;
		const properties = readPropertyPair(itemRow, PIECE_BONUS_COLUMNS, index + 1);
		return buildConditionalLines(gameTables, properties, condition);
	});
}

/** The game never grants a partial bonus whose piece count is `setSize` or more. */
export function buildPartialBonuses(
	gameTables: GameTables,
	setRow: TableRow,
	setSize: number,
): string[] {
	return PARTIAL_BONUS_PIECE_COUNTS.filter((pieceCount) => pieceCount < setSize).flatMap(
		(pieceCount) => {
			const properties = readPropertyPair(setRow, PARTIAL_BONUS_COLUMNS, pieceCount);
			return buildConditionalLines(gameTables, properties, `${pieceCount} Items`);
		},
	);
}

export function buildFullBonuses(gameTables: GameTables, setRow: TableRow): string[] {
	const properties = readProperties(setRow, FULL_BONUS_COLUMNS, FULL_BONUS_COLUMN_COUNT);
	return buildStatLines(gameTables, properties).map(({ text }) => text);
}
