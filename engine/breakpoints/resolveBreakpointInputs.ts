import pickBy from "lodash/pickBy";
import { findCharacterClass } from "@/data/lookups/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import { isIntegerInRange } from "../common/numberRanges";
import { getAttack, type Attack } from "./attack";
import { DEFAULT_BREAKPOINT_INPUTS, type BreakpointInputs } from "./breakpointInputs";
import {
	canChooseGrip,
	canDualWield,
	isAllowedInMainHand,
	isAllowedInOffhand,
	listHandChoices,
} from "./equipmentRules";
import { calculateSkillIas, isSkillIasTyped, listAvailableEffects } from "./speedEffects";

function resolveAttack(dataset: Dataset, inputs: BreakpointInputs): BreakpointInputs {
	const characterClass = findCharacterClass(dataset, inputs.classId);
	if (characterClass === undefined) {
		const { classId, form, skill } = DEFAULT_BREAKPOINT_INPUTS;
		return { ...inputs, classId, form, skill };
	}
	return characterClass.skillIdsByForm[inputs.form].includes(inputs.skill)
		? inputs
		: { ...inputs, form: characterClass.defaultForm, skill: characterClass.defaultSkillId };
}

function resolveWeaponCode(
	dataset: Dataset,
	attack: Attack,
	requestedCode: string | null,
): string | null {
	const { characterClass, skill } = attack;
	const weaponCode = [requestedCode, ...characterClass.popularWeaponCodes].find((code) =>
		isAllowedInMainHand(dataset, attack, code),
	);
	if (weaponCode === undefined) {
		throw new RangeError(
			`Skill "${skill.id}" allows none of the popularWeaponCodes of "${characterClass.id}"`,
		);
	}
	return weaponCode;
}

/**
 * Falls back to an empty hand or, for a skill that needs two weapons, to a copy of the main one.
 */
function resolveOffhandCode(
	dataset: Dataset,
	attack: Attack,
	weaponCode: string | null,
	requestedCode: string | null,
): string | null {
	if (!canDualWield(dataset, attack, weaponCode)) {
		return null;
	}
	if (isAllowedInOffhand(dataset, attack, requestedCode)) {
		return requestedCode;
	}
	return attack.skill.offhand === "required" ? weaponCode : null;
}

function resolveHitCount({ skill }: Attack, hitCount: number | null): number | null {
	const isAllowed =
		hitCount !== null &&
		skill.kind === "rollback" &&
		isIntegerInRange(hitCount, skill.hitCountRange);
	return isAllowed ? hitCount : null;
}

function resolveEquipment(dataset: Dataset, inputs: BreakpointInputs): BreakpointInputs {
	const attack = getAttack(dataset, inputs);
	const weaponCode = resolveWeaponCode(dataset, attack, inputs.weaponCode);
	const offhandCode = resolveOffhandCode(dataset, attack, weaponCode, inputs.offhandCode);
	const handChoices = listHandChoices(attack.skill, offhandCode);
	return {
		...inputs,
		weaponCode,
		offhandCode,
		speedMod: weaponCode === inputs.weaponCode ? inputs.speedMod : null,
		grip: canChooseGrip(dataset, attack, { weaponCode, offhandCode }) ? inputs.grip : null,
		weaponIas: offhandCode === null ? 0 : inputs.weaponIas,
		offhandIas: offhandCode === null ? 0 : inputs.offhandIas,
		hand: handChoices.includes(inputs.hand) ? inputs.hand : (handChoices[0] ?? null),
		hitCount: resolveHitCount(attack, inputs.hitCount),
	};
}

function resolveEffects(dataset: Dataset, inputs: BreakpointInputs): BreakpointInputs {
	if (isSkillIasTyped(inputs)) {
		return inputs;
	}
	const availableIds = listAvailableEffects(dataset, inputs).map(({ id }) => id);
	const effectLevels = pickBy(inputs.effectLevels, (_level, effectId) =>
		availableIds.includes(effectId),
	);
	return { ...inputs, effectLevels, skillIas: calculateSkillIas(dataset, effectLevels) };
}

/** Returns the closest inputs that exist in `dataset` and that the game allows together. */
export function resolveBreakpointInputs(
	dataset: Dataset,
	inputs: BreakpointInputs,
): BreakpointInputs {
	return resolveEffects(dataset, resolveEquipment(dataset, resolveAttack(dataset, inputs)));
}
