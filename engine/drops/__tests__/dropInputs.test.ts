import { loadDataset } from "@/data/loadDataset";
import { RULESETS } from "@/data/types/game";
import {
	HELL_ANDARIEL,
	HELL_MEPHISTO,
	HELL_PINDLESKIN,
	SOLO_SETTINGS,
} from "@/test/drops/dropFixtures";
import { HARLEQUIN_CREST, LATENT_COLD_RUPTURE } from "@/test/gameIds";
import { getApplicableSourceSettings } from "../applicableSettings";
import { DEFAULT_DROP_INPUTS, validateDropInputs } from "../dropInputs";
import { searchMonsterOptions } from "../monsterOptions";
import { resolveDropInputs } from "../resolveDropInputs";
import type { DropSource } from "../types";

const PIT_ARCHER: DropSource = {
	monsterId: "cr_archer3",
	variant: "unique",
	difficulty: "hell",
	areaId: 12,
};
const DIABLO_CLONE: DropSource = { ...HELL_MEPHISTO, monsterId: "diabloclone", areaId: null };

describe("validateDropInputs", () => {
	it.each([
		{ changes: { mf: 9999, players: 8, partyNear: 8 }, expected: {} },
		{ changes: { mf: 10000 }, expected: { mf: "Enter magic find from 0 to 9999." } },
		{ changes: { mf: NaN }, expected: { mf: "Enter magic find from 0 to 9999." } },
		{ changes: { players: 9 }, expected: { players: "Enter 1 to 8 players." } },
		{
			changes: { players: 2, partyNear: 3 },
			expected: { partyNear: "Party near can't be more than the 2 players in the game." },
		},
		{
			changes: { terrorCharacterLevel: 0 },
			expected: { terrorCharacterLevel: "Enter a character level from 1 to 99." },
		},
	])("returns $expected for $changes", ({ changes, expected }) => {
		expect(validateDropInputs({ ...DEFAULT_DROP_INPUTS, ...changes })).toEqual(expected);
	});
});

describe("resolveDropInputs", () => {
	it.each([
		{
			name: "moves to the new monster's variant and area",
			changes: { monsterId: "Pindleskin" },
			expected: HELL_PINDLESKIN,
		},
		{
			name: "moves to a difficulty that the monster has",
			changes: { monsterId: "diabloclone", difficulty: "normal" },
			expected: DIABLO_CLONE,
		},
		{ name: "keeps a valid source", changes: PIT_ARCHER, expected: PIT_ARCHER },
		{
			name: "replaces a monster of the other game",
			changes: { monsterId: "colossal1" },
			expected: HELL_MEPHISTO,
		},
		{
			name: "replaces an item of the other game",
			changes: { itemId: LATENT_COLD_RUPTURE },
			expected: { itemId: HARLEQUIN_CREST },
		},
	] as const)("$name", ({ changes, expected }) => {
		expect(
			resolveDropInputs(loadDataset("lod"), { ...DEFAULT_DROP_INPUTS, ...changes }),
		).toMatchObject(expected);
	});
});

describe("getApplicableSourceSettings", () => {
	it.each([
		{ source: HELL_MEPHISTO, expected: { questDrop: true } },
		{ source: HELL_ANDARIEL, expected: { questDrop: false } },
		{ source: PIT_ARCHER, expected: { heraldTier: true } },
		{ source: HELL_PINDLESKIN, expected: { heraldTier: false } },
		{ source: DIABLO_CLONE, expected: { terrorZone: false } },
	])("returns $expected for $source.monsterId", ({ source, expected }) => {
		expect(getApplicableSourceSettings(loadDataset("rotw"), source, SOLO_SETTINGS)).toMatchObject(
			expected,
		);
	});
});

describe("searchMonsterOptions", () => {
	it("lists the act bosses first", () => {
		const names = searchMonsterOptions(loadDataset("lod"), "").map(({ name }) => name);

		expect(names.slice(0, 5)).toEqual(["Andariel", "Duriel", "Mephisto", "Diablo", "Baal"]);
	});

	it.each(RULESETS)("gives every monster in %s a distinct name and location", (ruleset) => {
		const dataset = loadDataset(ruleset);

		const labels = searchMonsterOptions(dataset, "").map(({ name, location }) => name + location);

		expect(new Set(labels).size).toBe(dataset.monsters.length);
	});
});
