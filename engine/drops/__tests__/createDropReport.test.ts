import { loadDataset } from "@/data/loadDataset";
import type { Ruleset } from "@/data/types/game";
import { HELL_ANDARIEL, HELL_COUNTESS, HELL_PINDLESKIN } from "@/test/drops/dropFixtures";
import {
	ANNIHILUS,
	COLD_RUPTURE,
	HELLFIRE_TORCH,
	IST,
	LATENT_COLD_RUPTURE,
	TYRAELS_MIGHT,
	ZOD,
} from "@/test/gameIds";
import { createDropReport } from "../createDropReport";
import { DEFAULT_DROP_INPUTS, type DropInputs } from "../dropInputs";

const COW_KINGS_HORNS = "set-117";
const ISENHARTS_CASE = "set-15";
const RENEWED_COLD_RUPTURE = "unique-427";
const SACRED_ARMOR = "uar";
const KEY_OF_TERROR = "pk1";

function createReport(inputs: Partial<DropInputs>, ruleset: Ruleset = "lod") {
	return createDropReport(loadDataset(ruleset), { ...DEFAULT_DROP_INPUTS, ...inputs });
}

it.each<{ inputs: Partial<DropInputs>; ruleset?: Ruleset; expected: string }>([
	{
		inputs: { ...HELL_ANDARIEL, itemId: TYRAELS_MIGHT },
		expected: "It needs monster level 87; Andariel is 75.",
	},
	{
		inputs: { ...HELL_COUNTESS, difficulty: "normal", itemId: ZOD },
		expected: "The Countess drops runes only up to Ral",
	},
	{
		inputs: { difficulty: "normal", itemId: SACRED_ARMOR },
		expected: "never drops the Sacred Armor base",
	},
	{ inputs: { itemId: COW_KINGS_HORNS }, expected: "Only the cows" },
	{ inputs: { itemId: COLD_RUPTURE }, expected: "only in a terror zone" },
	{ inputs: { itemId: HELLFIRE_TORCH }, expected: "Uber Tristram" },
	{ inputs: { itemId: KEY_OF_TERROR }, expected: "never carries it" },
	{ inputs: { itemId: ANNIHILUS }, expected: "Best sources shows" },
	{
		inputs: { itemId: COLD_RUPTURE, terrorCharacterLevel: 90, questDrop: true },
		expected: "A quest drop never has it",
	},
	{
		inputs: { itemId: ISENHARTS_CASE, ladder: false },
		ruleset: "rotw",
		expected: "only in ladder and offline games",
	},
	{
		inputs: { itemId: RENEWED_COLD_RUPTURE },
		ruleset: "rotw",
		expected: "made in the Horadric Cube",
	},
	{
		inputs: { itemId: LATENT_COLD_RUPTURE, difficulty: "nightmare" },
		ruleset: "rotw",
		expected: "only in Hell",
	},
])("explains an impossible drop with “$expected”", ({ inputs, ruleset, expected }) => {
	expect(createReport(inputs, ruleset).impossibilityReason).toContain(expected);
});

it("has no qualities for a rune", () => {
	expect(createReport({ itemId: IST }).qualities).toBeNull();
});

it.each([
	{ name: "Mephisto's items", inputs: {}, expected: "raises" },
	{ name: "Pindleskin's items", inputs: HELL_PINDLESKIN, expected: "none" },
	{ name: "the Countess's runes", inputs: { ...HELL_COUNTESS, itemId: IST }, expected: "lowers" },
])("reports the effect of players on $name as $expected", ({ inputs, expected }) => {
	expect(createReport(inputs).effects.players).toBe(expected);
});

it("reports no effect of magic find on a rune", () => {
	expect(createReport({ itemId: IST }).effects.magicFind).toBe("none");
});
