import type { Difficulty } from "./game";

export const MERCENARY_ACTS = [1, 2, 3, 5] as const;
export type MercenaryAct = (typeof MERCENARY_ACTS)[number];

/** A skill that the mercenary has when hired in `difficulty`. */
export interface MercenarySkill {
	difficulty: Difficulty;
	skill: string;
	isAura: boolean;
}

/** The values at `minLevel`, and what each level adds until the next bracket starts. */
export interface LevelBracket {
	minLevel: number;
	hp: number;
	hpPerLevel: number;
	str: number;
	strPerLevel: number;
	dex: number;
	dexPerLevel: number;
	defense: number;
	defensePerLevel: number;
	attackRating: number;
	attackRatingPerLevel: number;
	/** Fire, cold, lightning and poison resistance are equal. */
	resistance: number;
	resistancePerLevel: number;
	minDamage: number;
	maxDamage: number;
	damagePerLevel: number;
	skillLevels: { skill: string; level: number; gainPerLevel: number }[];
}

export interface Mercenary {
	id: string;
	act: MercenaryAct;
	/** Shared by every mercenary of the act, such as "Desert Mercenary". */
	name: string;
	/** The element, aura or attack that distinguishes it within the act, such as "Might". */
	type: string;
	vendorName: string;
	/** Its class in the breakpoint calculator. */
	classId: string;
	/** A difficulty has no entry when the mercenary is not for hire there. */
	skills: MercenarySkill[];
	/** In ascending level. They do not depend on the hire difficulty. */
	brackets: LevelBracket[];
	/** The values of `BaseItem.type` that it can equip, weapons first. */
	baseTypes: string[];
	oneHandedOnly: boolean;
	/** The exceptions that a list of base categories does not show. */
	gearNote: string;
}
