import { loadDataset } from "@/data/loadDataset";
import type { Dataset } from "@/data/types/dataset";
import type { TreasureClass } from "@/data/types/drops";
import { SOLO_SETTINGS } from "@/test/drops/dropFixtures";
import { BER, EL, HARLEQUIN_CREST } from "@/test/gameIds";
import { calculateDropChance, calculateQualityChances } from "../calculateDropChance";
import { getAdjustedNoDrop, getEffectivePlayerCount } from "../rules/pickRules";
import { getEffectiveMagicFind } from "../rules/qualityRules";
import type { DropSource } from "../types";

// Each test is one of the short formulas in docs/drop-chances.md, in the case where it is exact.

const SOURCE: DropSource = {
	monsterId: "monster",
	variant: "boss",
	difficulty: "hell",
	areaId: null,
};
const SHAKO = "uap";
const SHAKO_LEVEL = 58;
const JEWEL = "jew";
const RAINBOW_FACET = "unique-392";

function createDataset(
	monsterLevel: number,
	rootClass: Partial<TreasureClass>,
	...childClasses: TreasureClass[]
): Dataset {
	return {
		...loadDataset("lod"),
		monsters: [
			{
				id: "monster",
				name: "Monster",
				kind: "boss",
				levels: { hell: monsterLevel },
				treasureClasses: { hell: { normal: "root" } },
			},
		],
		treasureClasses: [
			{ id: "root", picks: 1, noDrop: 0, entries: [], ...rootClass },
			...childClasses,
		],
	};
}

function createSingleBaseDataset(baseCode: string, monsterLevel: number): Dataset {
	return createDataset(monsterLevel, { entries: [{ ref: baseCode, freq: 1 }] });
}

it.each([
	{ players: 1, partyNear: 1, expected: 1 },
	{ players: 2, partyNear: 1, expected: 1 },
	{ players: 3, partyNear: 1, expected: 2 },
	{ players: 8, partyNear: 3, expected: 5 },
	{ players: 8, partyNear: 8, expected: 8 },
])("counts $players players with $partyNear near as $expected", ({ expected, ...settings }) => {
	expect(getEffectivePlayerCount(settings)).toBe(expected);
});

it("adjusts NoDrop for the effective player count", () => {
	expect(getAdjustedNoDrop(100, 60, 3)).toBe(Math.floor(60 / ((160 / 100) ** 3 - 1)));
});

it("keeps a NoDrop of 0", () => {
	expect(getAdjustedNoDrop(0, 60, 8)).toBe(0);
});

it("multiplies the chances through nested treasure classes", () => {
	const dataset = createDataset(
		80,
		{ noDrop: 60, entries: [{ ref: "child", freq: 40 }] },
		{
			id: "child",
			picks: 1,
			noDrop: 0,
			entries: [
				{ ref: BER, freq: 1 },
				{ ref: EL, freq: 3 },
			],
		},
	);

	expect(calculateDropChance(dataset, SOURCE, [BER], SOLO_SETTINGS)).toBeCloseTo(0.4 * 0.25, 14);
});

it("combines several picks as independent events", () => {
	const dataset = createDataset(80, { picks: 5, noDrop: 9, entries: [{ ref: BER, freq: 1 }] });

	expect(calculateDropChance(dataset, SOURCE, [BER], SOLO_SETTINGS)).toBeCloseTo(1 - 0.9 ** 5, 14);
});

it.each([
	{ quality: "unique", expected: 136 },
	{ quality: "set", expected: 187 },
	{ quality: "rare", expected: 200 },
	{ quality: "magic", expected: 300 },
] as const)("counts 300 magic find as $expected for a $quality roll", ({ quality, expected }) => {
	expect(getEffectiveMagicFind(300, quality)).toBe(expected);
});

it("rolls a quality from the level difference and the effective magic find", () => {
	const dataset = createSingleBaseDataset(SHAKO, SHAKO_LEVEL + 22);

	const chance = calculateDropChance(dataset, SOURCE, [HARLEQUIN_CREST], {
		...SOLO_SETTINGS,
		magicFind: 250,
	});

	expect(chance).toBeCloseTo(128 / (((400 - 22) * 128 * 100) / (100 + 125)), 14);
});

it("limits a quality roll to its minimum range", () => {
	const dataset = createSingleBaseDataset(SHAKO, SHAKO_LEVEL + 390);

	expect(calculateDropChance(dataset, SOURCE, [HARLEQUIN_CREST], SOLO_SETTINGS)).toBe(128 / 6400);
});

it("rolls rare only after unique and set have failed", () => {
	const dataset = createSingleBaseDataset(SHAKO, SHAKO_LEVEL + 20);

	const rows = calculateQualityChances(dataset, SOURCE, SHAKO, SOLO_SETTINGS);

	expect(rows.find(({ quality }) => quality === "rare")?.chance).toBeCloseTo(
		((379 / 380) * (149 / 150)) / 90,
		14,
	);
});

it("divides the unique chance among eligible uniques of equal rarity", () => {
	const dataset = createSingleBaseDataset(JEWEL, 91);

	expect(calculateDropChance(dataset, SOURCE, [RAINBOW_FACET], SOLO_SETTINGS)).toBeCloseTo(
		1 / 310 / 8,
		14,
	);
});

it("degrades a unique roll when no unique is eligible", () => {
	const dataset = createSingleBaseDataset(SHAKO, SHAKO_LEVEL);

	const rows = calculateQualityChances(dataset, SOURCE, SHAKO, SOLO_SETTINGS);

	expect(rows.map(({ quality }) => quality)).toEqual(["rare", "magic", "superior", "normal"]);
});
