import range from "lodash/range";
import type { GameTables } from "../tables/gameTables";
import { getNumber, getText, hasCell, type TableRow } from "../tables/tableRow";
import { applyPropertyFunction, type ItemLimits } from "./applyPropertyFunction";
import { readPropertiesBySuffix, type Property, type PropertyColumns } from "./properties";
import type { Stat } from "./stat";

const FUNCTION_COLUMN_COUNT = 7;
const GROUP_MEMBER_COLUMN_COUNT = 8;
const GROUP_MEMBER_COLUMNS: PropertyColumns = ["Prop#", "ParMin#", "ModMin#", "ModMax#"];
const PICK_MODE_ALL = 0;

interface ExpandedProperties {
	stats: Stat[];
	/** The item rolls one property from each list. */
	choices: Property[][];
}

function getPropertyRow(gameTables: GameTables, code: string): TableRow {
	const row = gameTables
		.getRows("properties")
		.find((propertyRow) => getText(propertyRow, "code").toLowerCase() === code.toLowerCase());
	if (row === undefined) {
		throw new RangeError(`Unknown property "${code}" in ruleset ${gameTables.ruleset}`);
	}
	return row;
}

function expandProperty(gameTables: GameTables, property: Property, limits: ItemLimits): Stat[] {
	const row = getPropertyRow(gameTables, property.code);
	return range(1, FUNCTION_COLUMN_COUNT + 1)
		.filter((columnNumber) => hasCell(row, `func${columnNumber}`))
		.map((columnNumber) => ({
			functionId: getNumber(row, `func${columnNumber}`),
			statName: getText(row, `stat${columnNumber}`),
			constant: getNumber(row, `val${columnNumber}`),
		}))
		.map((propertyFunction) =>
			applyPropertyFunction(gameTables, propertyFunction, property, limits),
		);
}

/** A member whose `ParMin#` and `ParMax#` are numbers stands for one member per value. */
function readGroupMembers(groupRow: TableRow): Property[] {
	return range(1, GROUP_MEMBER_COLUMN_COUNT + 1).flatMap((columnNumber) => {
		const members = readPropertiesBySuffix(groupRow, GROUP_MEMBER_COLUMNS, [String(columnNumber)]);
		const lastParam = groupRow.cells[`ParMax${columnNumber}`];
		if (typeof lastParam !== "number") {
			return members;
		}
		return members.flatMap((member) =>
			range(Number(member.param), lastParam + 1).map((param) => ({
				...member,
				param: String(param),
			})),
		);
	});
}

export function expandProperties(
	gameTables: GameTables,
	properties: Property[],
	limits: ItemLimits,
): ExpandedProperties {
	const fixedProperties: Property[] = [];
	const choices: Property[][] = [];

	for (const property of properties) {
		const groupRow = gameTables.findRow("propertygroups", "code", property.code);
		if (groupRow === undefined) {
			fixedProperties.push(property);
		} else if (getNumber(groupRow, "PickMode") === PICK_MODE_ALL) {
			fixedProperties.push(...readGroupMembers(groupRow));
		} else {
			choices.push(readGroupMembers(groupRow));
		}
	}
	const stats = fixedProperties.flatMap((property) => expandProperty(gameTables, property, limits));
	return { stats, choices };
}
