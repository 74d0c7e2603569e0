import { loadDataset } from "@/data/loadDataset";
import type { Difficulty } from "@/data/types/game";
import { listAreaMonsters } from "../areaMonsters";

const PIT = "area-12";
const COW_LEVEL = "area-39";
const VALLEY_OF_SNAKES = "area-45";
const TAL_RASHAS_TOMB = "area-66";
const TRAVINCAL = "area-83";
const CHAOS_SANCTUARY = "area-108";

const dataset = loadDataset("lod");

function findMonsters(areaId: string, difficulty: Difficulty, monsterName: string) {
	return listAreaMonsters(dataset, areaId, difficulty).filter(({ name }) => name === monsterName);
}

it("gives a boss its own level and its drop source", () => {
	expect(findMonsters(CHAOS_SANCTUARY, "hell", "Diablo")).toMatchObject([
		{
			kind: "boss",
			level: 94,
			source: { monsterId: "diablo", variant: "boss", difficulty: "hell", areaId: 108 },
		},
	]);
});

it("lists an ordinary monster once, as its normal variant at the area level", () => {
	expect(findMonsters(PIT, "nightmare", "Dark Archer")).toMatchObject([
		{ level: 39, source: { variant: "normal" } },
	]);
});

it("lists a monster once for the seven copies of Tal Rasha's Tomb", () => {
	expect(findMonsters(TAL_RASHAS_TOMB, "hell", "Ancient Kaa the Soulless")).toHaveLength(1);
});

it("merges monsters with the same name, level and drops", () => {
	expect(findMonsters(TRAVINCAL, "hell", "Council Member")).toHaveLength(1);
});

it("keeps monsters of one name apart when their levels differ", () => {
	expect(findMonsters(COW_LEVEL, "hell", "Hell Bovine")).toMatchObject([
		{ level: 81 },
		{ level: 84 },
	]);
});

it("returns an empty list for an area without drop sources", () => {
	expect(listAreaMonsters(dataset, VALLEY_OF_SNAKES, "hell")).toEqual([]);
});
