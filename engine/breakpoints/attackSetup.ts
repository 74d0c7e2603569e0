import { getWeapon } from "@/data/lookups/breakpoints";
import type { AttackSkill } from "@/data/types/breakpoints";
import type { Dataset } from "@/data/types/dataset";
import { getAttack, type Attack } from "./attack";
import type { BreakpointInputs } from "./breakpointInputs";

const UNARMED_CLASS = "hth";
const ONE_CLAW_CLASS = "ht1";
const TWO_CLAWS_CLASS = "ht2";

export interface Hand {
	weaponClass: string;
	speedMod: number;
	/** Item attack speed that applies to this hand only. */
	ownIas: number;
}

/** Everything that decides the frames of an attack, except the item speed that both hands share. */
export interface AttackSetup
	extends Attack, Pick<BreakpointInputs, "skillIas" | "hand" | "hitCount"> {
	mainHand: Hand;
	offhand: Hand | null;
}

export function getBaseSpeed(dataset: Dataset, weaponCode: string | null): number {
	return weaponCode === null ? 0 : getWeapon(dataset, weaponCode).speedMod;
}

function getWeaponClass(
	dataset: Dataset,
	weaponCode: string | null,
	skill: AttackSkill,
	{ offhandCode, grip }: BreakpointInputs,
): string {
	if (weaponCode === null) {
		return UNARMED_CLASS;
	}
	const { weaponClass, twoHandedClass = weaponClass } = getWeapon(dataset, weaponCode);
	if (offhandCode !== null) {
		return weaponClass === ONE_CLAW_CLASS ? TWO_CLAWS_CLASS : weaponClass;
	}
	return grip === "one-handed" || skill.kind === "whirlwind" ? weaponClass : twoHandedClass;
}

/** `inputs` must come from `resolveBreakpointInputs`. */
export function getAttackSetup(dataset: Dataset, inputs: BreakpointInputs): AttackSetup {
	const attack = getAttack(dataset, inputs);
	const { weaponCode, offhandCode, skillIas, hand, hitCount } = inputs;

	function createHand(code: string | null, ownIas: number, speedMod: number | null): Hand {
		return {
			weaponClass: getWeaponClass(dataset, code, attack.skill, inputs),
			speedMod: speedMod ?? getBaseSpeed(dataset, code),
			ownIas,
		};
	}

	return {
		...attack,
		skillIas,
		hand,
		hitCount,
		mainHand: createHand(weaponCode, inputs.weaponIas, inputs.speedMod),
		offhand: offhandCode === null ? null : createHand(offhandCode, inputs.offhandIas, null),
	};
}
