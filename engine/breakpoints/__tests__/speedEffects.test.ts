import { loadDataset } from "@/data/loadDataset";
import { DEFAULT_BREAKPOINT_INPUTS } from "../breakpointInputs";
import { calculateSkillIas, listAvailableEffects } from "../speedEffects";
import { createInputs, dataset } from "./createInputs";

it.each([
	["fanaticism", 1, 14],
	["fanaticism", 20, 35],
	["burst-of-speed", 10, 45],
	["werewolf", 20, 68],
	["frenzy", 1, 7],
	["maul", 1, 9],
	["maul", 20, 39],
	["hex-purge", 5, 14],
	["hex-purge", 40, 30],
	["holy-freeze", 10, -48],
	["holy-freeze", 20, -50],
	["decrepify", 1, -50],
])("converts %s at level %i to %i", (effectId, level, expectedIas) => {
	expect(calculateSkillIas(dataset, { [effectId]: level })).toBe(expectedIas);
});

it("subtracts slows from buffs", () => {
	expect(calculateSkillIas(dataset, { fanaticism: 20, chilled: 1 })).toBe(-15);
});

it("offers a Paladin in lod no effect of another class, form or ruleset", () => {
	const effects = listAvailableEffects(loadDataset("lod"), DEFAULT_BREAKPOINT_INPUTS);

	expect(effects.map(({ id }) => id)).toEqual([
		"fanaticism",
		"burst-of-speed",
		"mark-of-the-bear",
		"holy-freeze",
		"slows-target",
		"decrepify",
		"chilled",
	]);
});

it("omits an effect that excludes the skill", () => {
	const effects = listAvailableEffects(
		dataset,
		createInputs({ classId: "amazon", skill: "dodge" }),
	);

	expect(effects.map(({ id }) => id)).toEqual([
		"fanaticism",
		"holy-freeze",
		"slows-target",
		"chilled",
	]);
});
