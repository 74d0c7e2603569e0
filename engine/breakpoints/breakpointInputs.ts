import * as z from "zod/v3";
import { FORM_IDS } from "@/data/types/breakpoints";
import type { NumberRange } from "@/data/types/game";
import { getRangeError, hasFieldErrors, type FieldErrors } from "../common/fieldErrors";

export const IAS_RANGE: NumberRange = { min: 0, max: 500 };
const SPEED_MOD_RANGE: NumberRange = { min: -100, max: 100 };
// Contains the sum of all buffs and the sum of all slows.
const SKILL_IAS_RANGE: NumberRange = { min: -300, max: 300 };
const EFFECT_LEVEL_RANGE: NumberRange = { min: 1, max: 60 };
const RATE_PERCENT_RANGE: NumberRange = { min: 0, max: 999 };

const breakpointInputsShape = z.object({
	classId: z.string(),
	form: z.enum(FORM_IDS).default("human"),
	skill: z.string(),
	/** Null is unarmed. */
	weaponCode: z.string().nullable(),
	/** Replaces the main weapon's base speed, unless null. */
	speedMod: z.number().nullable().default(null),
	grip: z.literal("one-handed").nullable().default(null),
	/** Item attack speed. With two weapons it excludes `weaponIas` and `offhandIas`. */
	ias: z.number(),
	skillIas: z.number(),
	/** Level by id of each active effect. Empty when `skillIas` was typed. */
	effectLevels: z.record(z.number()).default({}),
	offhandCode: z.string().nullable().default(null),
	weaponIas: z.number().default(0),
	offhandIas: z.number().default(0),
	/** Limits the result to one of two weapons. */
	hand: z.enum(["main", "offhand"]).nullable().default(null),
	/** Replaces the default number of hits of a rollback skill, unless null. */
	hitCount: z.number().nullable().default(null),
	fcr: z.number().nullable().default(null),
	fhr: z.number().nullable().default(null),
	fbr: z.number().nullable().default(null),
});

/** The breakpoint calculator's inputs, as they are stored. */
export type BreakpointInputs = z.infer<typeof breakpointInputsShape>;

/** A Paladin's normal attack with a Phase Blade. */
export const DEFAULT_BREAKPOINT_INPUTS: BreakpointInputs = {
	classId: "paladin",
	form: "human",
	skill: "attack",
	weaponCode: "7cr",
	speedMod: null,
	grip: null,
	ias: 0,
	skillIas: 0,
	effectLevels: {},
	offhandCode: null,
	weaponIas: 0,
	offhandIas: 0,
	hand: null,
	hitCount: null,
	fcr: null,
	fhr: null,
	fbr: null,
};

export function getEffectLevelError(level: number | null): string | undefined {
	return getRangeError(level, EFFECT_LEVEL_RANGE, "a level");
}

export function validateBreakpointInputs(inputs: BreakpointInputs): FieldErrors<BreakpointInputs> {
	return {
		speedMod: getRangeError(inputs.speedMod, SPEED_MOD_RANGE, "a base speed"),
		ias: getRangeError(inputs.ias, IAS_RANGE, "an item speed"),
		skillIas: getRangeError(inputs.skillIas, SKILL_IAS_RANGE, "a skill bonus"),
		effectLevels: Object.values(inputs.effectLevels)
			.map(getEffectLevelError)
			.find((message) => message !== undefined),
		weaponIas: getRangeError(inputs.weaponIas, IAS_RANGE, "a main hand speed"),
		offhandIas: getRangeError(inputs.offhandIas, IAS_RANGE, "an off hand speed"),
		fcr: getRangeError(inputs.fcr, RATE_PERCENT_RANGE, "a cast rate"),
		fhr: getRangeError(inputs.fhr, RATE_PERCENT_RANGE, "a hit recovery"),
		fbr: getRangeError(inputs.fbr, RATE_PERCENT_RANGE, "a block rate"),
	};
}

export const breakpointInputsSchema = breakpointInputsShape.refine(
	(inputs) => !hasFieldErrors(validateBreakpointInputs(inputs)),
);
