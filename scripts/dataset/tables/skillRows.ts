import type { GameTables } from "./gameTables";
import { getText, type TableRow } from "./tableRow";

/** Returns the `skills` row for a numeric id or an internal name in any letter case. */
export function getSkillRow(gameTables: GameTables, idOrName: number | string): TableRow {
	const lowerCaseName = String(idOrName).toLowerCase();
	const row =
		gameTables.findRow("skills", "*Id", idOrName) ??
		gameTables
			.getRows("skills")
			.find((skillRow) => getText(skillRow, "skill").toLowerCase() === lowerCaseName);
	if (row === undefined || lowerCaseName === "") {
		throw new RangeError(`Unknown skill "${idOrName}" in ruleset ${gameTables.ruleset}`);
	}
	return row;
}

export function getSkillName(gameTables: GameTables, idOrName: number | string): string {
	const descriptionKey = getText(getSkillRow(gameTables, idOrName), "skilldesc");
	const descriptionRow = gameTables.getRow("skilldesc", "skilldesc", descriptionKey);
	return gameTables.getString(getText(descriptionRow, "str name"));
}
