import castArray from "lodash/castArray";
import { loadDataset } from "@/data/loadDataset";
import { getAttackSetup } from "@/engine/breakpoints/attackSetup";
import {
	breakpointInputsSchema,
	type BreakpointInputs,
} from "@/engine/breakpoints/breakpointInputs";
import { createAttackReport } from "@/engine/breakpoints/createAttackReport";
import { createFrameCalculator } from "@/engine/breakpoints/createFrameCalculator";
import { listBreakpoints } from "@/engine/breakpoints/listBreakpoints";
import { resolveBreakpointInputs } from "@/engine/breakpoints/resolveBreakpointInputs";
import { calculateSkillIas } from "@/engine/breakpoints/speedEffects";
import { readReferenceFile } from "./referenceFiles";

interface AttackSpeedCase extends Partial<BreakpointInputs> {
	id: string;
	skillId: string;
	effects?: Record<string, number>;
	/** The input that the rows of `expected` vary. */
	axis?: "ias" | "weaponIas";
	/** Where the recorded list ends. */
	maxIas: number;
	expected: { ias: number; frames: number | number[] }[];
}

// This ruleset has every class, and weapon speeds are the same in both.
const dataset = loadDataset("rotw");
const cases = JSON.parse(readReferenceFile("attack-speed.json")) as AttackSpeedCase[];

const LIST_BUILDERS_BY_AXIS = {
	ias: (inputs: BreakpointInputs) => createAttackReport(dataset, inputs).breakpoints,
	weaponIas: (inputs: BreakpointInputs) =>
		listBreakpoints((weaponIas) =>
			createFrameCalculator(dataset, getAttackSetup(dataset, { ...inputs, weaponIas }))(inputs.ias),
		),
};

it.each(cases)(
	"$id: $form $classId, $skillId with $weaponCode",
	({ skillId, ias = 0, skillIas = 0, effects, axis = "ias", maxIas, expected, ...otherFields }) => {
		const storedInputs = breakpointInputsSchema.parse({
			...otherFields,
			skill: skillId,
			ias,
			skillIas,
		});
		const inputs = resolveBreakpointInputs(dataset, storedInputs);

		const breakpoints = LIST_BUILDERS_BY_AXIS[axis](inputs);

		expect(effects ? calculateSkillIas(dataset, effects) : inputs.skillIas).toBe(skillIas);
		expect(breakpoints.filter((row) => row.ias <= maxIas)).toEqual(
			expected.map((row) => ({ ias: row.ias, frames: castArray(row.frames) })),
		);
	},
);
