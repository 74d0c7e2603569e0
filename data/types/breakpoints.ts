import type { NumberRange } from "./game";

export const CLASS_IDS = [
	"amazon",
	"assassin",
	"barbarian",
	"druid",
	"necromancer",
	"paladin",
	"sorceress",
	"warlock",
	"mercenary-act1",
	"mercenary-act2",
	"mercenary-act3",
	"mercenary-act5-bash",
	"mercenary-act5-frenzy",
] as const;
export type ClassId = (typeof CLASS_IDS)[number];

export const FORM_IDS = ["human", "werewolf", "werebear"] as const;
export type FormId = (typeof FORM_IDS)[number];

/** Faster cast rate, faster hit recovery and faster block rate. */
export const RATE_KINDS = ["fcr", "fhr", "fbr"] as const;
export type RateKind = (typeof RATE_KINDS)[number];

/** EIAS is the effective attack speed: items, skills and base speed together. */
export interface CharacterForm {
	id: FormId;
	name: string;
	minEias: number;
	maxEias: number;
}

/** A player class or a kind of mercenary. */
export interface CharacterClass {
	id: ClassId;
	name: string;
	/** Only on a mercenary: "Act II mercenary". */
	description?: string;
	/** Other spellings, matched by search. */
	aliases?: string[];
	kind: "player" | "mercenary";
	/** Added to the EIAS of a sequence skill. */
	sequenceOffset: number;
	weaponTypes: string[];
	oneHandedOnly?: boolean;
	/** The weapon group that the class can hold in both hands. */
	dualWieldGroup?: string;
	canGripOneHanded?: boolean;
	/** In display order. The list of a form that the class cannot take is empty. */
	skillIdsByForm: Record<FormId, string[]>;
	defaultForm: FormId;
	defaultSkillId: string;
	/** Most popular first. Every skill of the class allows at least one of them. */
	popularWeaponCodes: string[];
}

interface SkillFields {
	id: string;
	name: string;
	/** The game's skills that share this record. */
	includedSkillNames?: string[];
	/** The `mode` of its animation. */
	mode: string;
	speedOffset: number;
	ignoresItems?: boolean;
	weaponGroup: string;
	oneHandedOnly?: boolean;
	allowsUnarmed: boolean;
	offhand: "none" | "optional" | "required";
}

/** A skill whose animation rewinds by `rollbackPercent` after each hit but the last. */
export interface RollbackSkill extends SkillFields {
	kind: "rollback";
	rollbackPercent: number;
	/** The default number of hits. */
	hitCount: number;
	hitCountRange: NumberRange;
}

export type AttackSkill =
	RollbackSkill | (SkillFields & { kind: "single" | "sequence" | "whirlwind" });

/** Limits a record to some attacks. An absent list does not restrict. */
export interface AttackFilter {
	classIds?: ClassId[];
	forms?: FormId[];
	skillIds?: string[];
	excludedSkillIds?: string[];
}

export type EffectFormula =
	| { formula: "diminishing"; min: number; max: number }
	| { formula: "linear"; baseValue: number; perLevel: number }
	| { formula: "charges"; perCharge: number; baseCharges: number; levelsPerCharge: number }
	| { formula: "fixed"; value: number };

interface EffectFields extends AttackFilter {
	id: string;
	name: string;
	sign: 1 | -1;
	maxValue?: number;
	/** Always active on the attacks that it applies to. */
	required?: boolean;
	/** The level is an item's percentage, not a skill level. */
	isLevelPercent?: boolean;
	/** Also speeds up the mercenary and the party. */
	isPartyAura?: boolean;
}

/** An aura, buff or slow that changes the skill speed bonus. */
export type SpeedEffect = EffectFields & EffectFormula;

/** Why the result of the matching setups is unconfirmed. */
interface AttackCaveat extends AttackFilter {
	text: string;
	weaponClasses?: string[];
	requiresTwoWeapons?: boolean;
}

interface WeaponGroup {
	id: string;
	weaponTypes: string[];
}

/** The speed data of the base item with the same `code`. */
export interface Weapon {
	code: string;
	/** Base speed; negative is faster. */
	speedMod: number;
	/** Selects the animation. */
	weaponClass: string;
	isTwoHanded?: boolean;
	/** Only on a sword that has two grips: replaces `weaponClass` when it is held in both hands. */
	twoHandedClass?: string;
}

/** The animation modes of a normal attack with the main hand and with the off hand. */
export const ATTACK_MODE = "attack";
export const OFFHAND_ATTACK_MODE = "attack-offhand";

export interface AnimationData {
	/** A class id or a wereform id. */
	classId: string;
	mode: string;
	/** "any" covers every weapon class that has no record of its own. */
	weaponClass: string;
	frames: number;
	/** In 256ths of an animation frame per game frame. */
	animSpeed: number;
	/** The frame that hits. Null where no skill reads it. */
	actionFrame: number | null;
	startFrame: number;
}

interface RateStep {
	percent: number;
	frames: number;
}

export interface RateTable {
	classId: ClassId;
	kind: RateKind;
	/** Unique within a class and kind. A wereform's table has the form's id. */
	variant: string;
	/** Null when the class has one table of this kind. */
	label: string | null;
	steps: RateStep[];
}

export interface BreakpointTables {
	characterForms: CharacterForm[];
	characterClasses: CharacterClass[];
	attackSkills: AttackSkill[];
	speedEffects: SpeedEffect[];
	attackCaveats: AttackCaveat[];
	weaponGroups: WeaponGroup[];
	/** In the order of `baseItems`. */
	weapons: Weapon[];
	animations: AnimationData[];
	rateTables: RateTable[];
}
