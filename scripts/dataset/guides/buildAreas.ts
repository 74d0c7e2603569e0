import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getAreaId } from "@/data/lookups/areas";
import { DAMAGE_TYPES, type Area, type DamageType } from "@/data/types/areas";
import dropFacts from "../facts/monster-locations.json";
import stringOverrides from "../facts/string-overrides.json";
import type { GameTables } from "../tables/gameTables";
import { getMonsterRow, isPopulated, readMonsterPool } from "../tables/monsterRows";
import {
	getNumber,
	getText,
	getTextList,
	hasCell,
	readByDifficulty,
	type TableRow,
} from "../tables/tableRow";

const IMMUNE_RESISTANCE = 100;
const NAME_OVERRIDES: Record<string, string> = stringOverrides.areaNames;

const HELL_RESISTANCE_COLUMNS: Record<DamageType, string> = {
	physical: "ResDm(H)",
	magic: "ResMa(H)",
	fire: "ResFi(H)",
	lightning: "ResLi(H)",
	cold: "ResCo(H)",
	poison: "ResPo(H)",
};

function buildHellImmunities(gameTables: GameTables, levelRow: TableRow): DamageType[] {
	const leaderIds = isPopulated(levelRow, "hell") ? readMonsterPool(levelRow, "nmon") : [];
	const monsterRows = leaderIds
		.flatMap((id) => [id, ...getTextList(getMonsterRow(gameTables, id), "minion", 2)])
		.map((id) => getMonsterRow(gameTables, id));
	return DAMAGE_TYPES.filter((damageType) =>
		monsterRows.some(
			(row) => getNumber(row, HELL_RESISTANCE_COLUMNS[damageType]) >= IMMUNE_RESISTANCE,
		),
	);
}

export function buildAreas(gameTables: GameTables): Area[] {
	const levelRows = sortBy(gameTables.getRows("levels"), (row) => getNumber(row, "Id"));
	const areas = levelRows
		.filter((row) => hasCell(row, "MonLvlEx"))
		.map((row) => {
			const levelId = getNumber(row, "Id");
			const id = getAreaId(levelId);
			return {
				id,
				name: NAME_OVERRIDES[id] ?? gameTables.getString(getText(row, "LevelName")),
				act: getNumber(row, "Act") + 1,
				levels: readByDifficulty((suffix) => getNumber(row, `MonLvlEx${suffix}`)),
				hellOnly: dropFacts.hellOnlyAreaIds.includes(levelId),
				hellImmunities: buildHellImmunities(gameTables, row),
			};
		});
	return uniqBy(areas, "id");
}
