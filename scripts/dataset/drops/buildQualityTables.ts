import isEqual from "lodash/isEqual";
import uniqWith from "lodash/uniqWith";
import type { ItemRatio, Quality, QualityTable } from "@/data/types/drops";
import { buildBaseItems } from "../catalogue/buildBaseItems";
import { getBaseRow, getBaseTier, getTypeRow } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { getFlag, getNumber, hasCell, type TableRow } from "../tables/tableRow";

const EXPANSION_VERSION = 1;

type QualityRules = Omit<QualityTable, "baseCodes">;

function getRatioRow(gameTables: GameTables, baseRow: TableRow): TableRow {
	const isUpperTier = getBaseTier(baseRow) !== "normal";
	const isClassSpecific = hasCell(getTypeRow(gameTables, baseRow), "Class");
	const ratioRow = gameTables
		.getRows("itemratio")
		.find(
			(row) =>
				getNumber(row, "Version") === EXPANSION_VERSION &&
				getFlag(row, "Uber") === isUpperTier &&
				getFlag(row, "Class Specific") === isClassSpecific,
		);
	if (ratioRow === undefined) {
		throw new RangeError(`itemratio has no row for base "${baseRow.key}"`);
	}
	return ratioRow;
}

function buildQualityRules(gameTables: GameTables, baseRow: TableRow): QualityRules {
	const typeRow = getTypeRow(gameTables, baseRow);
	const ratioRow = getRatioRow(gameTables, baseRow);
	const readRatio = (quality: Quality, column: string): ItemRatio => ({
		quality,
		base: getNumber(ratioRow, column),
		divisor: getNumber(ratioRow, `${column}Divisor`),
		min: getNumber(ratioRow, `${column}Min`),
	});

	const itemRatios = [readRatio("unique", "Unique"), readRatio("set", "Set")];
	if (getFlag(typeRow, "Rare")) {
		itemRatios.push(readRatio("rare", "Rare"));
	}
	if (getFlag(typeRow, "Magic")) {
		return { itemRatios, fallbackQuality: "magic" };
	}
	itemRatios.push(
		readRatio("magic", "Magic"),
		readRatio("superior", "HiQuality"),
		readRatio("normal", "Normal"),
	);
	return { itemRatios, fallbackQuality: "low" };
}

export function buildQualityTables(gameTables: GameTables): QualityTable[] {
	const bases = buildBaseItems(gameTables).map(({ code }) => ({
		code,
		rules: buildQualityRules(gameTables, getBaseRow(gameTables, code)),
	}));
	const distinctRules = uniqWith(
		bases.map(({ rules }) => rules),
		isEqual,
	);
	return distinctRules.map((rules) => ({
		...rules,
		baseCodes: bases.filter((base) => isEqual(base.rules, rules)).map(({ code }) => code),
	}));
}
