import type { AnimationData } from "../types/breakpoints";
import type { Dataset } from "../types/dataset";
import { createLookup } from "./createLookup";

export const { find: findCharacterClass, get: getCharacterClass } = createLookup(
	"class",
	(dataset) => dataset.characterClasses,
	(characterClass): string => characterClass.id,
);

export const { get: getCharacterForm } = createLookup(
	"form",
	(dataset) => dataset.characterForms,
	(form) => form.id,
);

export const { get: getAttackSkill } = createLookup(
	"attack skill",
	(dataset) => dataset.attackSkills,
	(skill) => skill.id,
);

export const { get: getSpeedEffect } = createLookup(
	"speed effect",
	(dataset) => dataset.speedEffects,
	(effect) => effect.id,
);

export const { get: getWeaponGroup } = createLookup(
	"weapon group",
	(dataset) => dataset.weaponGroups,
	(group) => group.id,
);

export const { find: findWeapon, get: getWeapon } = createLookup(
	"weapon",
	(dataset) => dataset.weapons,
	(weapon) => weapon.code,
);

const animationLookup = createLookup(
	"animation",
	(dataset) => dataset.animations,
	({ classId, mode, weaponClass }): string => `${classId}/${mode}/${weaponClass}`,
);

export function getAnimation(
	dataset: Dataset,
	classOrFormId: string,
	mode: string,
	weaponClass: string,
): AnimationData {
	const keyPrefix = `${classOrFormId}/${mode}`;
	return (
		animationLookup.find(dataset, `${keyPrefix}/${weaponClass}`) ??
		animationLookup.get(dataset, `${keyPrefix}/any`)
	);
}
