import type { Weapon } from "@/data/types/breakpoints";
import { buildBaseItems } from "../catalogue/buildBaseItems";
import { getBaseRow } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { getFlag, getNumber, getText } from "../tables/tableRow";

export function buildWeapons(gameTables: GameTables): Weapon[] {
	return buildBaseItems(gameTables)
		.filter(({ slot }) => slot === "weapon")
		.map(({ code }) => getBaseRow(gameTables, code))
		.filter((row) => !getFlag(row, "quest"))
		.map((row) => ({
			code: getText(row, "code"),
			speedMod: getNumber(row, "speed"),
			weaponClass: getText(row, "wclass"),
			isTwoHanded: getFlag(row, "2handed") ? true : undefined,
			twoHandedClass: getFlag(row, "1or2handed") ? getText(row, "2handedwclass") : undefined,
		}));
}
