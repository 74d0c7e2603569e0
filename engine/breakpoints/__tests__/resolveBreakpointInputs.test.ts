import { loadDataset } from "@/data/loadDataset";
import { listAttacks } from "../attackOptions";
import { DEFAULT_BREAKPOINT_INPUTS, type BreakpointInputs } from "../breakpointInputs";
import { resolveBreakpointInputs } from "../resolveBreakpointInputs";
import { createInputs, dataset } from "./createInputs";

type Changes = Partial<BreakpointInputs>;

it("replaces a Warlock, his skill and his effects with the defaults in lod", () => {
	const inputs = createInputs({
		classId: "warlock",
		skill: "cleave",
		effectLevels: { cleave: 20, "sigil-lethargy": 1 },
		ias: 40,
	});

	expect(resolveBreakpointInputs(loadDataset("lod"), inputs)).toEqual({
		...DEFAULT_BREAKPOINT_INPUTS,
		ias: 40,
	});
});

it.each<[string, Changes, Changes]>([
	["a form that the class lacks", { form: "werewolf" }, { form: "human", skill: "zeal" }],
	["an unknown weapon", { weaponCode: "xyz", speedMod: 5 }, { weaponCode: "7cr", speedMod: null }],
	["Zeal with a bow", { skill: "zeal", weaponCode: "6lw" }, { weaponCode: "7cr" }],
	["Smite with a two-handed sword", { skill: "smite", weaponCode: "7gd" }, { weaponCode: "7cr" }],
	[
		"a Paladin's second weapon",
		{ offhandCode: "7wa", weaponIas: 30 },
		{ offhandCode: null, weaponIas: 0 },
	],
	["Frenzy with one weapon", { classId: "barbarian", skill: "frenzy" }, { offhandCode: "7cr" }],
	[
		"two weapons in a wereform",
		{ classId: "barbarian", form: "werewolf", offhandCode: "7wa" },
		{ offhandCode: null },
	],
	[
		"a second weapon beside a polearm",
		{ classId: "barbarian", weaponCode: "7s8", offhandCode: "7wa" },
		{ offhandCode: null },
	],
	[
		"an Assassin's sword beside a claw",
		{ classId: "assassin", weaponCode: "7tw", offhandCode: "7cr" },
		{ offhandCode: null },
	],
	["a Paladin's one-handed grip", { weaponCode: "7gd", grip: "one-handed" }, { grip: null }],
	["the off hand of one weapon", { hand: "offhand" }, { hand: null }],
	["six Zeal hits", { skill: "zeal", hitCount: 6 }, { hitCount: null }],
])("corrects %s", (_description, changes, expectedInputs) => {
	expect(createInputs(changes)).toMatchObject(expectedInputs);
});

it.each(listAttacks(dataset))(
	"has a popular weapon for $form.id $characterClass.id, $skill.id",
	({ characterClass, form, skill }) => {
		const inputs = createInputs({
			classId: characterClass.id,
			form: form.id,
			skill: skill.id,
			weaponCode: "xyz",
		});

		expect(characterClass.popularWeaponCodes).toContain(inputs.weaponCode);
	},
);
