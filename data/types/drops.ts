import type { Difficulty, NumberRange } from "./game";

export const MONSTER_VARIANTS = ["normal", "champion", "unique", "minion", "boss"] as const;
export type MonsterVariant = (typeof MONSTER_VARIANTS)[number];

/** In the order that the game rolls them. */
export const QUALITIES = ["unique", "set", "rare", "magic", "superior", "normal", "low"] as const;
export type Quality = (typeof QUALITIES)[number];

/** 1024ths by which a treasure class shrinks the range of each quality roll. */
export type QualityRatios = Partial<Record<Quality, number>>;

/** Restricts a treasure class or an item to some kills. Every field that is present must hold. */
export interface DropCondition {
	difficulty?: Difficulty;
	isTerrorized?: boolean;
	isLadder?: boolean;
	minHeraldTier?: number;
	maxHeraldTier?: number;
}

export interface TreasureClassEntry {
	/** A treasure class id, an item id or a base code. */
	ref: string;
	freq: number;
}

export interface TreasureClass {
	id: string;
	/** Positive: that many random picks. Negative: the entries in order, `freq` times each. */
	picks: number;
	noDrop: number;
	entries: TreasureClassEntry[];
	qualityRatios?: QualityRatios;
	condition?: DropCondition;
	/** The treasure class that replaces this one for a monster of at least `level`. */
	upgrade?: { id: string; level: number };
}

export type TreasureClassColumn = "normal" | "champion" | "unique";

export const TREASURE_CLASS_COLUMNS: Record<MonsterVariant, TreasureClassColumn> = {
	normal: "normal",
	champion: "champion",
	unique: "unique",
	minion: "normal",
	boss: "normal",
};

/** The ids of a monster's treasure classes in one difficulty. */
export interface MonsterTreasureClasses extends Partial<Record<TreasureClassColumn, string>> {
	terror?: Partial<Record<TreasureClassColumn, string>>;
	quest?: string;
	herald?: string;
}

export type MonsterKind = "boss" | "superUnique" | "ordinary";

export interface Monster {
	id: string;
	name: string;
	kind: MonsterKind;
	/** A difficulty is absent when the area sets the monster's level there. */
	levels: Partial<Record<Difficulty, number>>;
	/** A difficulty is absent when the monster does not spawn there. */
	treasureClasses: Partial<Record<Difficulty, MonsterTreasureClasses>>;
	/** Spawns only in an event that needs keys, statues or a world trigger. */
	isEvent?: boolean;
	isCow?: boolean;
}

/** The monsters that can drop items in one area and difficulty. */
export interface AreaSpawns {
	/** The game's numeric level id; null for a monster that can appear anywhere. */
	areaId: number | null;
	difficulty: Difficulty;
	monsterIds: Partial<Record<MonsterVariant, string[]>>;
}

export interface TerrorZoneRules {
	difficulty: Difficulty;
	areaIds: number[];
	/** Added to the character level to give the zone's level, within `levelRange`. */
	levelBonus: number;
	levelRange: NumberRange;
	/** Added to a herald's level when its treasure class is upgraded. Index 0 is tier 1. */
	heraldUpgradeBonuses: number[];
}

export interface ItemRatio {
	quality: Quality;
	base: number;
	divisor: number;
	min: number;
}

/** The quality rolls that a group of bases makes, in order. */
export interface QualityTable {
	baseCodes: string[];
	itemRatios: ItemRatio[];
	/** The quality when every roll fails. */
	fallbackQuality: Quality;
}

export interface ItemDropRule {
	itemId: string;
	/** Weight among the items of its kind on its base; 0 when no quality roll can select it. */
	rarity: number;
	condition?: DropCondition;
	isCowOnly?: boolean;
	/** How to get an item that a script, not a treasure class, drops. */
	scriptedDropNote?: string;
}

/** Each category has a glyph of the same name. */
export type MiscCategory =
	| "rune"
	| "key"
	| "essence"
	| "organ"
	| "shard"
	| "statue"
	| "gem"
	| "skull"
	| "potion"
	| "scroll"
	| "quiver";

/** A droppable item that has no quality. */
export interface MiscItem {
	code: string;
	name: string;
	category: MiscCategory;
}

export interface DropTables {
	monsters: Monster[];
	spawns: AreaSpawns[];
	treasureClasses: TreasureClass[];
	terrorZones: TerrorZoneRules[];
	qualityTables: QualityTable[];
	itemDropRules: ItemDropRule[];
	miscItems: MiscItem[];
}
