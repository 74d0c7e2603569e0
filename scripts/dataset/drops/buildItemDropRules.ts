import type { ItemDropRule } from "@/data/types/drops";
import dropFacts from "../facts/monster-locations.json";
import type { GameTables } from "../tables/gameTables";
import { getItemId, getSetItemRows, getUniqueItemRows } from "../tables/itemRows";
import { getFlag, getNumber, getText } from "../tables/tableRow";
import { readDropCondition } from "./readDropCondition";

export function buildItemDropRules(gameTables: GameTables): ItemDropRule[] {
	return [...getUniqueItemRows(gameTables), ...getSetItemRows(gameTables)].map((row) => {
		const itemId = getItemId(row);
		const isRollable = getFlag(row, "spawnable") && !getFlag(row, "disabled");
		return {
			itemId,
			rarity: isRollable ? getNumber(row, "rarity") : 0,
			condition: readDropCondition(row, "DropConditionCalc"),
			isCowOnly: getText(row, "set") === dropFacts.cowOnlySet.set || undefined,
			scriptedDropNote: dropFacts.scriptedDrops.find((drop) => drop.itemId === itemId)?.note,
		};
	});
}
