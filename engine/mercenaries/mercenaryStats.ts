import type { Difficulty, NumberRange } from "@/data/types/game";
import type { LevelBracket, Mercenary, MercenarySkill } from "@/data/types/mercenaries";
import { isIntegerInRange } from "../common/numberRanges";

const MAX_MERCENARY_LEVEL = 98;

/** Without gear, bonuses from attributes and the difficulty's resistance penalty. */
export interface MercenaryStats {
	life: number;
	strength: number;
	dexterity: number;
	defense: number;
	attackRating: number;
	resistance: number;
	minDamage: number;
	maxDamage: number;
	/** Skill levels by skill name. */
	skills: Record<string, number>;
	/** The bracket that contains the level. It holds the current gains per level. */
	bracket: LevelBracket;
}

export function getMercenaryLevelRange({ brackets }: Mercenary): NumberRange {
	return { min: Math.min(...brackets.map(({ minLevel }) => minLevel)), max: MAX_MERCENARY_LEVEL };
}

/** Returns an empty list when `mercenary` is not for hire in `hireDifficulty`. */
export function listMercenarySkills(
	mercenary: Mercenary,
	hireDifficulty: Difficulty,
): MercenarySkill[] {
	return mercenary.skills.filter(({ difficulty }) => difficulty === hireDifficulty);
}

/** Throws when `level` is outside `getMercenaryLevelRange`. */
export function calculateMercenaryStats(mercenary: Mercenary, level: number): MercenaryStats {
	const range = getMercenaryLevelRange(mercenary);
	const bracket = mercenary.brackets.filter(({ minLevel }) => minLevel <= level).at(-1);
	if (bracket === undefined || !isIntegerInRange(level, range)) {
		throw new RangeError(
			`level must be an integer from ${range.min} to ${range.max}, received ${level}`,
		);
	}
	const applyGain = (baseValue: number, gainPerLevel: number): number =>
		baseValue + Math.floor((level - bracket.minLevel) * gainPerLevel);

	return {
		life: applyGain(bracket.hp, bracket.hpPerLevel),
		strength: applyGain(bracket.str, bracket.strPerLevel),
		dexterity: applyGain(bracket.dex, bracket.dexPerLevel),
		defense: applyGain(bracket.defense, bracket.defensePerLevel),
		attackRating: applyGain(bracket.attackRating, bracket.attackRatingPerLevel),
		resistance: applyGain(bracket.resistance, bracket.resistancePerLevel),
		minDamage: applyGain(bracket.minDamage, bracket.damagePerLevel),
		maxDamage: applyGain(bracket.maxDamage, bracket.damagePerLevel),
		skills: Object.fromEntries(
			bracket.skillLevels.map((entry) => [entry.skill, applyGain(entry.level, entry.gainPerLevel)]),
		),
		bracket,
	};
}
