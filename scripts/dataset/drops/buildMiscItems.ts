import uniq from "lodash/uniq";
import type { MiscItem, QualityTable, TreasureClass } from "@/data/types/drops";
import { findBaseRow, getBaseName } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { findMiscCategory } from "../tables/miscCategories";

const GOLD_CODE = "gld";

/** Lists the bases without a quality that some treasure class names, except gold. */
export function buildMiscItems(
	gameTables: GameTables,
	treasureClasses: TreasureClass[],
	qualityTables: QualityTable[],
): MiscItem[] {
	const references = uniq(treasureClasses.flatMap(({ entries }) => entries.map(({ ref }) => ref)));
	const excludedCodes = new Set([
		GOLD_CODE,
		...qualityTables.flatMap(({ baseCodes }) => baseCodes),
	]);

	return references.sort().flatMap((code) => {
		const baseRow = findBaseRow(gameTables, code);
		if (baseRow === undefined || excludedCodes.has(code)) {
			return [];
		}
		const category = findMiscCategory(gameTables, baseRow);
		if (category === undefined) {
			throw new RangeError(`Droppable base "${code}" has no category`);
		}
		return { code, name: getBaseName(gameTables, baseRow), category };
	});
}
