import fc from "fast-check";
import clamp from "lodash/clamp";
import type { BreakpointInputs } from "../breakpointInputs";
import { createAttackReport } from "../createAttackReport";
import { createInputs, dataset } from "./createInputs";

function createReport(changes: Partial<BreakpointInputs>) {
	return createAttackReport(dataset, createInputs(changes));
}

it("equals the short formula for a human single attack with no start frame or offset", () => {
	const speeds = fc.record({
		ias: fc.integer({ min: 0, max: 500 }),
		skillIas: fc.integer({ min: -150, max: 150 }),
		speedMod: fc.integer({ min: -60, max: 20 }),
	});

	fc.assert(
		fc.property(speeds, ({ ias, skillIas, speedMod }) => {
			// A Paladin's one-handed swing has 15 frames at an animation speed of 256.
			const eias = clamp(Math.floor((120 * ias) / (120 + ias)) + skillIas - speedMod, -85, 75);
			const expectedFrames = Math.ceil((256 * 15) / Math.floor((256 * (100 + eias)) / 100)) - 1;

			expect(createReport({ ias, skillIas, speedMod }).frames).toEqual([expectedFrames]);
		}),
		{ seed: 1, numRuns: 500 },
	);
});

it("lists every breakpoint", () => {
	expect(createReport({}).breakpoints).toEqual([
		{ ias: 0, frames: [11] },
		{ ias: 8, frames: [10] },
		{ ias: 24, frames: [9] },
		{ ias: 54, frames: [8] },
	]);
});

it("locates an item speed between two breakpoints", () => {
	expect(createReport({ ias: 10 })).toMatchObject({
		frames: [10],
		attacksPerSecond: 2.5,
		currentIndex: 1,
		previous: { belowIas: 8, frames: [11] },
		next: { ias: 24, frames: [9] },
		fastest: { ias: 54, frames: [8] },
	});
});

it("has no previous breakpoint on the first step", () => {
	expect(createReport({ ias: 7 }).previous).toBeUndefined();
});

it("keeps Whirlwind with a Phase Blade at 4 frames with 500 attack speed", () => {
	const report = createReport({ classId: "barbarian", skill: "whirlwind", ias: 500 });

	expect(report).toMatchObject({ frames: [4], next: undefined });
});

it("ignores item speed for Dodge", () => {
	expect(createReport({ classId: "amazon", skill: "dodge" }).breakpoints).toEqual([
		{ ias: 0, frames: [8] },
	]);
});

it("counts each hit of a rollback skill as an attack", () => {
	expect(createReport({ skill: "zeal", skillIas: 45, hitCount: 3 })).toMatchObject({
		frames: [4, 4, 8],
		attacksPerSecond: 4.6875,
	});
});

describe("a pattern that changes at an equal total", () => {
	const fend = { classId: "amazon", skill: "fend", weaponCode: "7sr", skillIas: 39 };

	it("is listed but is not the next breakpoint", () => {
		const { frames, breakpoints, next } = createReport(fend);

		expect(frames).toEqual([7, 3, 3, 6]);
		expect(breakpoints[1]).toEqual({ ias: 2, frames: [6, 3, 3, 7] });
		expect(next?.ias).toBeGreaterThan(2);
	});

	it("is not the previous breakpoint", () => {
		expect(createReport({ ...fend, ias: 2 }).previous).toBeUndefined();
	});
});

it("gives each of two weapons its own normal attack", () => {
	const report = createReport({ classId: "barbarian", weaponCode: "7wa", offhandCode: "7cr" });

	expect(report.framesByHand).toEqual({ main: [15], offhand: [9] });
});

it("gives a two-weapon sequence one result", () => {
	const report = createReport({
		classId: "barbarian",
		skill: "frenzy",
		offhandCode: "7gd",
		ias: 40,
		skillIas: 42,
	});

	expect(report).toMatchObject({ frames: [12], framesByHand: undefined });
});

it.each<[Partial<BreakpointInputs>, string]>([
	[{ classId: "mercenary-act5-frenzy" }, "1 frame too high"],
	[{ classId: "mercenary-act2" }, "adds 2 frames"],
	[{ classId: "barbarian", skill: "whirlwind", offhandCode: "7wa" }, "base speeds"],
	[{ classId: "amazon", skill: "strafe", weaponCode: "rxb" }, "crossbow"],
	[{ classId: "druid", form: "werewolf" }, "Wereform"],
	[{ classId: "warlock", skill: "cleave" }, "length of this skill"],
	[{ weaponCode: "7gd" }, "second animation"],
])("marks %j as unconfirmed", (changes, expectedText) => {
	expect(createReport(changes).caveats).toEqual([expect.stringContaining(expectedText)]);
});

it.each([
	{ classId: "barbarian", skill: "whirlwind" },
	{ classId: "amazon", skill: "strafe", weaponCode: "amc" },
	{ classId: "paladin", skill: "zeal", weaponCode: "7gd" },
])("has no caveat for %j", (changes) => {
	expect(createReport(changes).caveats).toEqual([]);
});
