import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getAreaId } from "@/data/lookups/areas";
import { getMonster } from "@/data/lookups/drops";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Dataset } from "@/data/types/dataset";
import type { MonsterKind } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";
import { DEFAULT_DROP_INPUTS, getDropSettings } from "../drops/dropInputs";
import { listSpawnSources } from "../drops/dropSources";
import { resolveKill } from "../drops/rules/resolveKill";
import type { DropSource } from "../drops/types";

export interface AreaMonster {
	source: DropSource;
	name: string;
	kind: MonsterKind;
	/** The level of `source` outside terror zones. */
	level: number;
}

const getSpawnsByAreaId = memoizeByReference((dataset: Dataset) =>
	groupBy(dataset.spawns, ({ areaId }) => (areaId === null ? "anywhere" : getAreaId(areaId))),
);

/** Lists one source per monster: the first of `MONSTER_VARIANTS` that it has in the area. */
export function listAreaSources(
	dataset: Dataset,
	areaId: string,
	difficulty: Difficulty,
): DropSource[] {
	const sources = (getSpawnsByAreaId(dataset)[areaId] ?? [])
		.filter((spawns) => spawns.difficulty === difficulty)
		.flatMap(listSpawnSources);
	return uniqBy(sources, ({ monsterId }) => monsterId);
}

/**
 * Lists the monsters that can drop items, by name. Those that differ only in how they fight, such
 * as the fire and the poison Horror Mage, share an entry.
 */
export function listAreaMonsters(
	dataset: Dataset,
	areaId: string,
	difficulty: Difficulty,
): AreaMonster[] {
	const settings = getDropSettings(DEFAULT_DROP_INPUTS);
	const monsters = listAreaSources(dataset, areaId, difficulty).map((source) => {
		const { name, kind } = getMonster(dataset, source.monsterId);
		const { monsterLevel, treasureClass } = resolveKill(dataset, source, settings);
		return { source, name, kind, level: monsterLevel, treasureClassId: treasureClass.id };
	});
	const distinctMonsters = uniqBy(
		monsters,
		({ name, level, treasureClassId }) => `${name}/${level}/${treasureClassId}`,
	);
	return sortBy(distinctMonsters, ({ name }) => name);
}
