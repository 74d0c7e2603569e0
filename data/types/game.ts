export const RULESETS = ["lod", "rotw"] as const;
export type Ruleset = (typeof RULESETS)[number];

export const DIFFICULTIES = ["normal", "nightmare", "hell"] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Inclusive at both ends. */
export interface NumberRange {
	min: number;
	max: number;
}

export const CHARACTER_LEVEL_RANGE: NumberRange = { min: 1, max: 99 };
