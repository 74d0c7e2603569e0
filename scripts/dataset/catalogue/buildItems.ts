import sortBy from "lodash/sortBy";
import type { BaseItem, Item } from "@/data/types/catalogue";
import stringOverrides from "../facts/string-overrides.json";
import { buildStatLines } from "../stats/buildStatLines";
import { readProperties, type Property, type PropertyColumns } from "../stats/properties";
import { getBaseRow } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import {
	getItemBaseCode,
	getItemId,
	getItemKind,
	getSetItemRows,
	getSetName,
	getUniqueItemRows,
} from "../tables/itemRows";
import { isLadderOnly } from "../tables/ladderSeasons";
import { getSkillRow } from "../tables/skillRows";
import { getFlag, getNumber, getText, type TableRow } from "../tables/tableRow";
import { buildBaseItem } from "./buildBaseItems";
import { buildPieceBonuses, readUnconditionalPieceProperties } from "./setBonuses";

const PROPERTY_COLUMNS: PropertyColumns = ["prop#", "par#", "min#", "max#"];
const PROPERTY_COLUMN_COUNT = 12;
const NAME_OVERRIDES: Record<string, string> = stringOverrides.itemNames;

function getRequiredLevel(
	gameTables: GameTables,
	row: TableRow,
	baseItem: BaseItem,
	properties: Property[],
): number {
	const skillLevels = properties
		.filter(({ code }) => code === "skill")
		.map(({ param }) => getNumber(getSkillRow(gameTables, param), "reqlevel"));
	return Math.max(getNumber(row, "lvl req"), baseItem.reqLevel, ...skillLevels);
}

function buildItem(gameTables: GameTables, row: TableRow): Item {
	const id = getItemId(row);
	const kind = getItemKind(row);
	const baseItem = buildBaseItem(gameTables, getBaseRow(gameTables, getItemBaseCode(row)));
	const itemLevel = getNumber(row, "lvl");
	const properties = [
		...readProperties(row, PROPERTY_COLUMNS, PROPERTY_COLUMN_COUNT),
		...readUnconditionalPieceProperties(row),
	];

	return {
		id,
		name: NAME_OVERRIDES[id] ?? gameTables.getString(getText(row, "index")),
		kind,
		setName: kind === "set" ? getSetName(gameTables, getText(row, "set")) : null,
		baseCode: baseItem.code,
		slot: baseItem.slot,
		tier: baseItem.tier,
		reqLevel: getRequiredLevel(gameTables, row, baseItem, properties),
		itemLevel,
		inGrail: !getFlag(row, "disableChronicle"),
		ladderOnly: isLadderOnly(row),
		stats: buildStatLines(gameTables, properties, {
			maxSockets: baseItem.maxSockets,
			minItemLevel: Math.max(itemLevel, baseItem.level),
		}),
		setBonuses: buildPieceBonuses(gameTables, row),
	};
}

export function buildItems(gameTables: GameTables): Item[] {
	const rows = [...getUniqueItemRows(gameTables), ...getSetItemRows(gameTables)];
	const items = rows.map((row) => buildItem(gameTables, row));
	return sortBy(items, (item) => item.name.toLowerCase());
}
