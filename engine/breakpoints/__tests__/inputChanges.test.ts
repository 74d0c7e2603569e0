import { validateBreakpointInputs } from "../breakpointInputs";
import {
	changeClass,
	changeEffectLevel,
	changeSkill,
	changeSkillIas,
	changeWeapon,
} from "../inputChanges";
import { createInputs, dataset } from "./createInputs";

describe("changeClass", () => {
	it.each([
		["amazon", "javelin-throws", "amf"],
		["assassin", "laying-traps", "9tw"],
		["barbarian", "whirlwind", "7wa"],
		["druid", "fury", "7s8"],
		["mercenary-act2", "jab", "7s8"],
		["mercenary-act5-frenzy", "frenzy", "7cr"],
	])("starts %s on %s with %s", (classId, skill, weaponCode) => {
		expect(changeClass(dataset, createInputs(), classId)).toMatchObject({
			classId,
			skill,
			weaponCode,
		});
	});

	it("keeps a party aura and drops the other effects", () => {
		const inputs = createInputs({ effectLevels: { fanaticism: 20, "burst-of-speed": 1 } });

		expect(changeClass(dataset, inputs, "mercenary-act2").skillIas).toBe(35);
	});

	it("clears the skill bonus together with its last effect", () => {
		const inputs = createInputs({ effectLevels: { "burst-of-speed": 1 } });

		expect(changeClass(dataset, inputs, "amazon").skillIas).toBe(0);
	});

	it("gives a required effect a level", () => {
		expect(changeClass(dataset, createInputs(), "druid")).toMatchObject({
			effectLevels: { werewolf: 20 },
			skillIas: 68,
		});
	});

	it("keeps a typed skill bonus", () => {
		expect(changeClass(dataset, createInputs({ skillIas: 90 }), "druid").skillIas).toBe(90);
	});

	it.each(["paladin", "unknown"])("changes nothing for a Paladin given %s", (classId) => {
		const inputs = createInputs({ skill: "smite" });

		expect(changeClass(dataset, inputs, classId)).toBe(inputs);
	});
});

describe("changeSkill", () => {
	it("keeps an allowed weapon", () => {
		expect(
			changeSkill(dataset, createInputs({ weaponCode: "7gd" }), "human", "zeal").weaponCode,
		).toBe("7gd");
	});

	it("replaces a javelin with a popular bow for Strafe", () => {
		const inputs = createInputs({ classId: "amazon", weaponCode: "amf" });

		expect(changeSkill(dataset, inputs, "human", "strafe").weaponCode).toBe("amc");
	});

	it("removes the Werewolf bonus in human form", () => {
		const inputs = createInputs({
			classId: "druid",
			form: "werewolf",
			effectLevels: { werewolf: 20 },
		});

		expect(changeSkill(dataset, inputs, "human", "attack").skillIas).toBe(0);
	});
});

describe("changeWeapon", () => {
	const inputs = createInputs({ classId: "barbarian", speedMod: 10 });

	it("discards an edited base speed with the main weapon", () => {
		expect(changeWeapon(dataset, inputs, "weaponCode", "7wa").speedMod).toBeNull();
	});

	it("keeps an edited base speed when the second weapon changes", () => {
		expect(changeWeapon(dataset, inputs, "offhandCode", "7wa").speedMod).toBe(10);
	});
});

describe("changeEffectLevel", () => {
	const inputs = createInputs({
		classId: "druid",
		form: "werewolf",
		effectLevels: { werewolf: 20, fanaticism: 20 },
	});

	it.each([null, 0])("removes an optional effect at level %s", (level) => {
		expect(changeEffectLevel(dataset, inputs, "fanaticism", level).skillIas).toBe(68);
	});

	it("makes an empty required level an error", () => {
		const errors = validateBreakpointInputs(changeEffectLevel(dataset, inputs, "werewolf", null));

		expect(errors.effectLevels).toBe("Enter a level from 1 to 60.");
	});

	it("keeps the skill bonus while a level is invalid", () => {
		expect(changeEffectLevel(dataset, inputs, "fanaticism", 61).skillIas).toBe(103);
	});
});

describe("changeSkillIas", () => {
	const inputs = createInputs({ effectLevels: { fanaticism: 20 } });

	it("replaces the effect levels", () => {
		expect(changeSkillIas(inputs, 10).effectLevels).toEqual({});
	});

	it("keeps the effect levels while the value is invalid", () => {
		expect(changeSkillIas(inputs, NaN).effectLevels).toEqual({ fanaticism: 20 });
	});
});
