import fc from "fast-check";
import sum from "lodash/sum";
import { CLASS_IDS } from "@/data/types/breakpoints";
import type { Attack } from "../attack";
import { searchAttacks } from "../attackOptions";
import { getAttackSetup } from "../attackSetup";
import type { BreakpointInputs } from "../breakpointInputs";
import { createAttackReport } from "../createAttackReport";
import { createFrameCalculator } from "../createFrameCalculator";
import type { WeaponField } from "../inputChanges";
import { searchWeaponOptions } from "../weaponOptions";
import { createInputs, dataset } from "./createInputs";

const RUN_PARAMETERS = { seed: 8, numRuns: 100 };

function generateWeaponCode(attack: Attack, field: WeaponField) {
	const options = searchWeaponOptions(dataset, attack, field, "").flatMap((group) => group.options);
	return fc.constantFrom(...options.map(({ weaponCode }) => weaponCode));
}

/** Generates allowed inputs for `attacks` that have a next breakpoint. */
function generateInputs(attacks: Attack[], minSkillIas: number) {
	const generators = attacks.map((attack) =>
		fc.record({
			classId: fc.constant(attack.characterClass.id),
			form: fc.constant(attack.form.id),
			skill: fc.constant(attack.skill.id),
			weaponCode: generateWeaponCode(attack, "weaponCode"),
			offhandCode: fc.option(generateWeaponCode(attack, "offhandCode")),
			ias: fc.integer({ min: 0, max: 200 }),
			skillIas: fc.integer({ min: minSkillIas, max: 60 }),
		}),
	);
	return fc
		.oneof(...generators)
		.map(createInputs)
		.filter((inputs) => createAttackReport(dataset, inputs).next !== undefined);
}

/** Returns the total frames now, as displayed for the next breakpoint, just under it and at it. */
function measureNextBreakpoint(inputs: BreakpointInputs) {
	const { frames, next } = createAttackReport(dataset, inputs);
	const nextIas = next?.ias ?? NaN;
	const calculateFrames = createFrameCalculator(dataset, getAttackSetup(dataset, inputs));
	return {
		current: sum(frames),
		displayed: sum(next?.frames),
		belowNext: sum(calculateFrames(nextIas - 1)),
		atNext: sum(calculateFrames(nextIas)),
	};
}

describe.each(CLASS_IDS)("the next breakpoint of %s", (classId) => {
	const attacks = searchAttacks(dataset, classId, "");

	it("removes exactly one frame, without a rollback or a slow (acceptance 8)", () => {
		const oneDurationAttacks = attacks.filter(({ skill }) => skill.kind !== "rollback");

		fc.assert(
			fc.property(generateInputs(oneDurationAttacks, 0), (inputs) => {
				const { current, atNext } = measureNextBreakpoint(inputs);

				expect(atNext).toBe(current - 1);
			}),
			RUN_PARAMETERS,
		);
	});

	it("is the lowest speed that is faster, and gives the displayed frames", () => {
		fc.assert(
			fc.property(generateInputs(attacks, -100), (inputs) => {
				const { current, displayed, belowNext, atNext } = measureNextBreakpoint(inputs);

				expect(belowNext).toBeGreaterThanOrEqual(current);
				expect(atNext).toBeLessThan(current);
				expect(atNext).toBe(displayed);
			}),
			RUN_PARAMETERS,
		);
	});
});
