import { MONSTER_VARIANTS, type MonsterVariant } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";
import dropFacts from "../facts/monster-locations.json";
import type { GameTables } from "../tables/gameTables";
import { getMonsterRow, isPopulated, readMonsterPool } from "../tables/monsterRows";
import {
	DIFFICULTY_SUFFIXES,
	getFlag,
	getNumber,
	getText,
	getTextList,
	hasCell,
	type TableRow,
} from "../tables/tableRow";

export interface SpawnCandidate {
	areaId: number | null;
	monsterId: string;
	variant: MonsterVariant;
}

function getMinionId(gameTables: GameTables, leaderId: string): string {
	const leaderRow = getMonsterRow(gameTables, leaderId);
	return hasCell(leaderRow, "minion1") ? getText(leaderRow, "minion1") : leaderId;
}

function getPartyIds(gameTables: GameTables, leaderId: string): string[] {
	const leaderRow = getMonsterRow(gameTables, leaderId);
	return getFlag(leaderRow, "PartyMax")
		? [leaderId, ...getTextList(leaderRow, "minion", 2)]
		: [leaderId];
}

function listRandomSpawns(
	gameTables: GameTables,
	levelRow: TableRow,
	difficulty: Difficulty,
): SpawnCandidate[] {
	const areaId = getNumber(levelRow, "Id");
	const ordinaryIds = readMonsterPool(levelRow, difficulty === "normal" ? "mon" : "nmon");
	const packLeaderIds = getFlag(levelRow, `MonUMax${DIFFICULTY_SUFFIXES[difficulty]}`)
		? readMonsterPool(levelRow, difficulty === "normal" ? "umon" : "nmon")
		: [];

	return [
		...ordinaryIds
			.flatMap((leaderId) => getPartyIds(gameTables, leaderId))
			.map((monsterId): SpawnCandidate => ({ areaId, monsterId, variant: "normal" })),
		...packLeaderIds.flatMap((monsterId): SpawnCandidate[] => [
			{ areaId, monsterId, variant: "champion" },
			{ areaId, monsterId, variant: "unique" },
			{ areaId, monsterId: getMinionId(gameTables, monsterId), variant: "minion" },
		]),
	];
}

function listSuperUniqueSpawns(gameTables: GameTables): SpawnCandidate[] {
	return Object.entries(dropFacts.superUniqueAreaIds).flatMap(([monsterId, areaIds]) => {
		const row = gameTables.getRow("superuniques", "Superunique", monsterId);
		const minionIds = getFlag(row, "MaxGrp")
			? [getMinionId(gameTables, getText(row, "Class"))]
			: [];
		return areaIds.flatMap((areaId): SpawnCandidate[] => [
			{ areaId, monsterId, variant: "unique" },
			...minionIds.map((minionId): SpawnCandidate => ({
				areaId,
				monsterId: minionId,
				variant: "minion",
			})),
		]);
	});
}

function listBossSpawns(): SpawnCandidate[] {
	return Object.entries(dropFacts.bossAreaId).map(([monsterId, areaId]) => ({
		areaId,
		monsterId,
		variant: "boss",
	}));
}

function listPresetSpawns(difficulty: Difficulty): SpawnCandidate[] {
	return dropFacts.presetSpawns
		.filter(({ difficulties }) => difficulties.includes(difficulty))
		.flatMap(({ areaId, monsterId, variants }) =>
			MONSTER_VARIANTS.filter((variant) => variants.includes(variant)).map((variant) => ({
				areaId,
				monsterId,
				variant,
			})),
		);
}

/** Lists every monster that the tables or the facts put in an area, whether or not it can drop. */
export function listSpawnCandidates(
	gameTables: GameTables,
	difficulty: Difficulty,
): SpawnCandidate[] {
	const randomSpawns = gameTables
		.getRows("levels")
		.filter((levelRow) => isPopulated(levelRow, difficulty))
		.flatMap((levelRow) => listRandomSpawns(gameTables, levelRow, difficulty));
	return [
		...listBossSpawns(),
		...listSuperUniqueSpawns(gameTables),
		...randomSpawns,
		...listPresetSpawns(difficulty),
	];
}
