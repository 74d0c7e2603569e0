import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { TREASURE_CLASS_COLUMNS, type AreaSpawns } from "@/data/types/drops";
import { DIFFICULTIES, type Difficulty } from "@/data/types/game";
import dropFacts from "../facts/monster-locations.json";
import type { GameTables } from "../tables/gameTables";
import { getFlag } from "../tables/tableRow";
import { listSpawnCandidates, type SpawnCandidate } from "./listSpawnCandidates";
import { findDefaultTreasureClassId, getMonsterRows } from "./monsterColumns";

function isAreaOpen(
	gameTables: GameTables,
	areaId: number | null,
	difficulty: Difficulty,
): boolean {
	// Only Diablo Clone has no area, and he exists only in Hell.
	if (areaId === null) {
		return difficulty === "hell";
	}
	const isInRuleset = gameTables.findRow("levels", "Id", areaId) !== undefined;
	return isInRuleset && (difficulty === "hell" || !dropFacts.hellOnlyAreaIds.includes(areaId));
}

function canDropItems(
	gameTables: GameTables,
	{ monsterId, variant }: SpawnCandidate,
	difficulty: Difficulty,
): boolean {
	const rows = getMonsterRows(gameTables, monsterId);
	return (
		getFlag(rows.statsRow, "enabled") &&
		getFlag(rows.statsRow, "killable") &&
		findDefaultTreasureClassId(rows, difficulty, TREASURE_CLASS_COLUMNS[variant]) !== undefined
	);
}

function buildDifficultySpawns(gameTables: GameTables, difficulty: Difficulty): AreaSpawns[] {
	const spawns = listSpawnCandidates(gameTables, difficulty).filter(
		(candidate) =>
			isAreaOpen(gameTables, candidate.areaId, difficulty) &&
			canDropItems(gameTables, candidate, difficulty),
	);
	const areaIds = sortBy(uniq(spawns.map(({ areaId }) => areaId)));

	return areaIds.map((areaId) => {
		const areaSpawns = spawns.filter((spawn) => spawn.areaId === areaId);
		const monsterIds = mapValues(groupBy(areaSpawns, "variant"), (variantSpawns) =>
			uniq(variantSpawns.map(({ monsterId }) => monsterId)),
		);
		return { areaId, difficulty, monsterIds };
	});
}

export function buildSpawns(gameTables: GameTables): AreaSpawns[] {
	return DIFFICULTIES.flatMap((difficulty) => buildDifficultySpawns(gameTables, difficulty));
}
