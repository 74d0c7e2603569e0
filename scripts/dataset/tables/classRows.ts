import type { GameTables } from "./gameTables";
import type { TableRow } from "./tableRow";

// The array index is the class id. `name` is the key of `charstats`, which has no id column.
const CLASSES = [
	{ code: "ama", name: "Amazon" },
	{ code: "sor", name: "Sorceress" },
	{ code: "nec", name: "Necromancer" },
	{ code: "pal", name: "Paladin" },
	{ code: "bar", name: "Barbarian" },
	{ code: "dru", name: "Druid" },
	{ code: "ass", name: "Assassin" },
	{ code: "war", name: "Warlock" },
];

/** Returns the `charstats` row for a numeric class id or a three-letter class code. */
export function getClassRow(gameTables: GameTables, idOrCode: number | string): TableRow {
	const characterClass = CLASSES.find(({ code }, id) => idOrCode === id || idOrCode === code);
	if (characterClass === undefined) {
		throw new RangeError(`Unknown class "${idOrCode}"`);
	}
	return gameTables.getRow("charstats", "class", characterClass.name);
}
