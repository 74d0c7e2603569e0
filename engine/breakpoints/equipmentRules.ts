import { findWeapon, getWeapon, getWeaponGroup } from "@/data/lookups/breakpoints";
import { getBaseItem } from "@/data/lookups/catalogue";
import type { AttackSkill, CharacterClass, Weapon } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import type { Attack } from "./attack";
import type { BreakpointInputs } from "./breakpointInputs";

/** Null is the combined result of both hands. */
export type HandChoice = BreakpointInputs["hand"];

const HAND_CHOICES_BY_KIND: Record<AttackSkill["kind"], HandChoice[]> = {
	single: ["main", "offhand"],
	whirlwind: [null, "main", "offhand"],
	sequence: [],
	rollback: [],
};

function isInGroup(dataset: Dataset, weaponCode: string, groupId: string): boolean {
	return getWeaponGroup(dataset, groupId).weaponTypes.includes(
		getBaseItem(dataset, weaponCode).type,
	);
}

function hasTwoGrips({ canGripOneHanded = false }: CharacterClass, weapon: Weapon): boolean {
	return canGripOneHanded && weapon.twoHandedClass !== undefined;
}

function canWield(
	dataset: Dataset,
	{ characterClass, skill }: Attack,
	weaponCode: string,
): boolean {
	const weapon = findWeapon(dataset, weaponCode);
	if (
		weapon === undefined ||
		(weapon.isTwoHanded && (characterClass.oneHandedOnly || skill.oneHandedOnly))
	) {
		return false;
	}
	return (
		characterClass.weaponTypes.includes(getBaseItem(dataset, weaponCode).type) &&
		// A mercenary uses a skill with any weapon: the Desert Mercenary jabs with polearms.
		(characterClass.kind === "mercenary" || isInGroup(dataset, weaponCode, skill.weaponGroup))
	);
}

/** Returns whether `weaponCode` can be either of two weapons. */
export function canDualWield(dataset: Dataset, attack: Attack, weaponCode: string | null): boolean {
	const { characterClass, form, skill } = attack;
	const { dualWieldGroup } = characterClass;
	if (dualWieldGroup === undefined || form.id !== "human" || skill.offhand === "none") {
		return false;
	}
	if (weaponCode === null || !canWield(dataset, attack, weaponCode)) {
		return false;
	}
	const weapon = getWeapon(dataset, weaponCode);
	const fitsOneHand = !weapon.isTwoHanded || hasTwoGrips(characterClass, weapon);
	return fitsOneHand && isInGroup(dataset, weaponCode, dualWieldGroup);
}

export function isAllowedInMainHand(
	dataset: Dataset,
	attack: Attack,
	weaponCode: string | null,
): boolean {
	if (attack.skill.offhand === "required") {
		return canDualWield(dataset, attack, weaponCode);
	}
	if (weaponCode === null) {
		return attack.skill.allowsUnarmed || attack.characterClass.kind === "mercenary";
	}
	return canWield(dataset, attack, weaponCode);
}

export function isAllowedInOffhand(
	dataset: Dataset,
	attack: Attack,
	weaponCode: string | null,
): boolean {
	return weaponCode === null
		? attack.skill.offhand !== "required"
		: canDualWield(dataset, attack, weaponCode);
}

/**
 * Two weapons and Whirlwind always use the one-handed animation, so they have no choice of grip.
 */
export function canChooseGrip(
	dataset: Dataset,
	{ characterClass, skill }: Attack,
	{ weaponCode, offhandCode }: Pick<BreakpointInputs, "weaponCode" | "offhandCode">,
): boolean {
	if (weaponCode === null || offhandCode !== null || skill.kind === "whirlwind") {
		return false;
	}
	return hasTwoGrips(characterClass, getWeapon(dataset, weaponCode));
}

/** Lists the results that two weapons give, the default first. Empty when there is only one. */
export function listHandChoices(skill: AttackSkill, offhandCode: string | null): HandChoice[] {
	return offhandCode === null ? [] : HAND_CHOICES_BY_KIND[skill.kind];
}
