import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { SOCKET_SLOTS, type BaseItem, type Runeword } from "@/data/types/catalogue";
import stringOverrides from "../facts/string-overrides.json";
import { buildStatLines } from "../stats/buildStatLines";
import { readProperties, type PropertyColumns } from "../stats/properties";
import { getBaseRow, getTypeCodes } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { isLadderOnly } from "../tables/ladderSeasons";
import { getFlag, getNumber, getText, getTextList, type TableRow } from "../tables/tableRow";
import { readRuneProperties } from "./buildRunes";

const RUNE_COLUMN_COUNT = 6;
const TYPE_COLUMN_COUNT = 6;
const PROPERTY_COLUMN_COUNT = 7;
const PROPERTY_COLUMNS: PropertyColumns = ["T1Code#", "T1Param#", "T1Min#", "T1Max#"];

const BASE_TYPE_LABELS: Record<string, string> = stringOverrides.runewordBaseLabels;
const SEARCH_ALIASES: Record<string, string[]> = stringOverrides.runewordSearchAliases;

function getBaseTypeLabel(typeCode: string): string {
	const label = BASE_TYPE_LABELS[typeCode];
	if (label === undefined) {
		throw new RangeError(`runewordBaseLabels has no label for type "${typeCode}"`);
	}
	return label;
}

function buildStatsBySlot(
	gameTables: GameTables,
	row: TableRow,
	runeCodes: string[],
	fittingBases: BaseItem[],
): Runeword["stats"] {
	// The game ignores the ethereal property on a runeword.
	const ownProperties = readProperties(row, PROPERTY_COLUMNS, PROPERTY_COLUMN_COUNT).filter(
		({ code }) => code !== "ethereal",
	);
	const statsBySlot: Runeword["stats"] = {};
	for (const slot of SOCKET_SLOTS) {
		if (fittingBases.some((baseItem) => baseItem.slot === slot)) {
			const runeProperties = runeCodes.flatMap((code) =>
				readRuneProperties(gameTables, code, slot),
			);
			statsBySlot[slot] = buildStatLines(gameTables, [...ownProperties, ...runeProperties]);
		}
	}
	return statsBySlot;
}

function buildRuneword(gameTables: GameTables, row: TableRow, baseItems: BaseItem[]): Runeword {
	const nameKey = getText(row, "Name");
	const id = nameKey.replace("Runeword", "runeword-");
	const runeCodes = getTextList(row, "Rune", RUNE_COLUMN_COUNT);
	const allowedTypes = getTextList(row, "itype", TYPE_COLUMN_COUNT);
	const fittingBases = baseItems.filter(
		({ type, maxSockets }) =>
			maxSockets >= runeCodes.length &&
			getTypeCodes(gameTables, type).some((typeCode) => allowedTypes.includes(typeCode)),
	);
	const runeLevels = runeCodes.map((code) => getNumber(getBaseRow(gameTables, code), "levelreq"));

	return {
		id,
		name: gameTables.getString(nameKey),
		aliases: SEARCH_ALIASES[id] ?? [],
		runes: runeCodes,
		sockets: runeCodes.length,
		bases: uniq(allowedTypes.map(getBaseTypeLabel)),
		baseCodes: fittingBases.map(({ code }) => code),
		reqLevel: Math.max(...runeLevels),
		ladderOnly: isLadderOnly(row),
		ladderDisabled: getFlag(row, "disallowCraftingInLadder"),
		stats: buildStatsBySlot(gameTables, row, runeCodes, fittingBases),
	};
}

export function buildRunewords(gameTables: GameTables, baseItems: BaseItem[]): Runeword[] {
	const runewords = gameTables
		.getRows("runes")
		.filter((row) => getFlag(row, "complete"))
		.map((row) => buildRuneword(gameTables, row, baseItems));
	return sortBy(runewords, ["reqLevel", "name"]);
}
