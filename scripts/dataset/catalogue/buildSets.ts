import sortBy from "lodash/sortBy";
import type { ItemSet } from "@/data/types/catalogue";
import type { GameTables } from "../tables/gameTables";
import { getItemId, getSetName, getSetPieceRows } from "../tables/itemRows";
import { getText } from "../tables/tableRow";
import { buildFullBonuses, buildPartialBonuses } from "./setBonuses";

export function buildSets(gameTables: GameTables): ItemSet[] {
	const sets = gameTables.getRows("sets").flatMap((setRow) => {
		const setKey = getText(setRow, "index");
		const pieceRows = getSetPieceRows(gameTables, setKey);
		if (pieceRows.length === 0) {
			return [];
		}
		return {
			name: getSetName(gameTables, setKey),
			itemIds: pieceRows.map(getItemId),
			partialBonuses: buildPartialBonuses(gameTables, setRow, pieceRows.length),
			fullBonuses: buildFullBonuses(gameTables, setRow),
		};
	});
	return sortBy(sets, "name");
}
