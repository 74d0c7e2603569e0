import uniq from "lodash/uniq";
import { getAttackSkill, getCharacterForm } from "@/data/lookups/breakpoints";
import { FORM_IDS } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import { createSearch } from "../search/createSearch";
import type { Attack } from "./attack";

export const searchClasses = createSearch(
	(dataset: Dataset) => dataset.characterClasses,
	({ name, description = "", aliases = [] }) => ({ name, keywords: [description, ...aliases] }),
);

/** Lists every skill of every class in every form. A class's default form and skill come first. */
export function listAttacks(dataset: Dataset): Attack[] {
	return dataset.characterClasses.flatMap((characterClass) =>
		uniq([characterClass.defaultForm, ...FORM_IDS]).flatMap((formId) =>
			characterClass.skillIdsByForm[formId].map((skillId) => ({
				characterClass,
				form: getCharacterForm(dataset, formId),
				skill: getAttackSkill(dataset, skillId),
			})),
		),
	);
}

const searchAllAttacks = createSearch(listAttacks, ({ form, skill }) => ({
	name: skill.name,
	keywords: [form.name, ...(skill.includedSkillNames ?? [])],
}));

export function searchAttacks(dataset: Dataset, classId: string, query: string): Attack[] {
	return searchAllAttacks(dataset, query).filter(
		({ characterClass }) => characterClass.id === classId,
	);
}
