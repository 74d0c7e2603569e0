import omit from "lodash/omit";
import pickBy from "lodash/pickBy";
import { findCharacterClass, getSpeedEffect } from "@/data/lookups/breakpoints";
import type { FormId } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import {
	DEFAULT_BREAKPOINT_INPUTS,
	validateBreakpointInputs,
	type BreakpointInputs,
} from "./breakpointInputs";
import { resolveBreakpointInputs } from "./resolveBreakpointInputs";
import { calculateSkillIas, isSkillIasTyped, listRequiredEffects } from "./speedEffects";

// Each function here takes resolved inputs and returns resolved inputs.

const DEFAULT_REQUIRED_LEVEL = 20;

/** The input that holds the weapon of one hand. */
export type WeaponField = "weaponCode" | "offhandCode";

/**
 * A `level` of null or 0 removes an optional effect, and is invalid for a required one. While any
 * level is invalid, `skillIas` keeps its value.
 */
export function changeEffectLevel(
	dataset: Dataset,
	inputs: BreakpointInputs,
	effectId: string,
	level: number | null,
): BreakpointInputs {
	const isRemoved = (level === null || level === 0) && !getSpeedEffect(dataset, effectId).required;
	const effectLevels = isRemoved
		? omit(inputs.effectLevels, effectId)
		: { ...inputs.effectLevels, [effectId]: level ?? NaN };
	const nextInputs = { ...inputs, effectLevels };
	return validateBreakpointInputs(nextInputs).effectLevels === undefined
		? { ...nextInputs, skillIas: calculateSkillIas(dataset, effectLevels) }
		: nextInputs;
}

/** Gives each required effect a level, unless that would replace a typed `skillIas`. */
function resolveWithRequiredEffects(dataset: Dataset, inputs: BreakpointInputs): BreakpointInputs {
	const requiredEffects = isSkillIasTyped(inputs) ? [] : listRequiredEffects(dataset, inputs);
	const defaultLevels = Object.fromEntries(
		requiredEffects.map(({ id }) => [id, DEFAULT_REQUIRED_LEVEL]),
	);
	return resolveBreakpointInputs(dataset, {
		...inputs,
		effectLevels: { ...defaultLevels, ...inputs.effectLevels },
	});
}

/**
 * Moves to the usual skill and weapon of `classId`. Typed percentages and party auras carry over.
 * The current class, or one that `dataset` lacks, changes nothing.
 */
export function changeClass(
	dataset: Dataset,
	inputs: BreakpointInputs,
	classId: string,
): BreakpointInputs {
	const characterClass = findCharacterClass(dataset, classId);
	if (characterClass === undefined || classId === inputs.classId) {
		return inputs;
	}
	const { ias, skillIas, effectLevels, fcr, fhr, fbr } = inputs;
	return resolveWithRequiredEffects(dataset, {
		...DEFAULT_BREAKPOINT_INPUTS,
		classId,
		form: characterClass.defaultForm,
		skill: characterClass.defaultSkillId,
		weaponCode: characterClass.popularWeaponCodes[0] ?? null,
		ias,
		skillIas: isSkillIasTyped(inputs) ? skillIas : 0,
		effectLevels: pickBy(
			effectLevels,
			(_level, effectId) => getSpeedEffect(dataset, effectId).isPartyAura,
		),
		fcr,
		fhr,
		fbr,
	});
}

/** Keeps the weapons where the skill allows them. */
export function changeSkill(
	dataset: Dataset,
	inputs: BreakpointInputs,
	form: FormId,
	skillId: string,
): BreakpointInputs {
	const hitCount = skillId === inputs.skill ? inputs.hitCount : null;
	return resolveWithRequiredEffects(dataset, { ...inputs, form, skill: skillId, hitCount });
}

/** Choosing the main weapon discards an edited base speed. */
export function changeWeapon(
	dataset: Dataset,
	inputs: BreakpointInputs,
	field: WeaponField,
	weaponCode: string | null,
): BreakpointInputs {
	const changes =
		field === "weaponCode" ? { weaponCode, speedMod: null } : { offhandCode: weaponCode };
	return resolveBreakpointInputs(dataset, { ...inputs, ...changes });
}

/** A valid typed `skillIas` replaces the effect levels. An invalid one leaves them to return to. */
export function changeSkillIas(inputs: BreakpointInputs, skillIas: number): BreakpointInputs {
	const nextInputs = { ...inputs, skillIas };
	return validateBreakpointInputs(nextInputs).skillIas === undefined
		? { ...nextInputs, effectLevels: {} }
		: nextInputs;
}
