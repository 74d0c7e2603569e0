import { getAttackSkill, getCharacterClass, getCharacterForm } from "@/data/lookups/breakpoints";
import type {
	AttackFilter,
	AttackSkill,
	CharacterClass,
	CharacterForm,
} from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import type { BreakpointInputs } from "./breakpointInputs";

/** A skill as one class uses it in one form, before any equipment. */
export interface Attack {
	characterClass: CharacterClass;
	form: CharacterForm;
	skill: AttackSkill;
}

export function getAttack(dataset: Dataset, inputs: BreakpointInputs): Attack {
	return {
		characterClass: getCharacterClass(dataset, inputs.classId),
		form: getCharacterForm(dataset, inputs.form),
		skill: getAttackSkill(dataset, inputs.skill),
	};
}

export function matchesAttack(
	filter: AttackFilter,
	{ characterClass, form, skill }: Attack,
): boolean {
	return (
		(filter.classIds?.includes(characterClass.id) ?? true) &&
		(filter.forms?.includes(form.id) ?? true) &&
		(filter.skillIds?.includes(skill.id) ?? true) &&
		!filter.excludedSkillIds?.includes(skill.id)
	);
}
