import { getAttack } from "../attack";
import type { BreakpointInputs } from "../breakpointInputs";
import { searchWeaponOptions } from "../weaponOptions";
import { createInputs, dataset } from "./createInputs";

function searchMainWeapons(changes: Partial<BreakpointInputs>, query: string) {
	return searchWeaponOptions(
		dataset,
		getAttack(dataset, createInputs(changes)),
		"weaponCode",
		query,
	);
}

it.each([
	["mercenary-act2", "jab", ["Suggested", "Javelin", "Polearm", "Spear"]],
	["amazon", "jab", ["Suggested", "Javelin", "Spear"]],
	["mercenary-act3", "attack", ["Suggested", "One-handed sword"]],
])("groups the weapons of %s, %s by type", (classId, skill, expectedTitles) => {
	expect(searchMainWeapons({ classId, skill }, "").map(({ title }) => title)).toEqual(
		expectedTitles,
	);
});

it("finds a unique weapon's base by the unique's name", () => {
	expect(searchMainWeapons({}, "reapers toll")).toMatchObject([
		{ title: "Polearm", options: [{ weaponCode: "7s8", item: { name: "The Reaper's Toll" } }] },
	]);
});

it("omits a unique weapon that the skill does not allow", () => {
	expect(searchMainWeapons({ skill: "zeal" }, "Windforce")).toEqual([]);
});

it("omits the empty hand for a skill that needs two weapons", () => {
	expect(searchMainWeapons({ classId: "mercenary-act5-frenzy" }, "unarmed")).toEqual([]);
});
