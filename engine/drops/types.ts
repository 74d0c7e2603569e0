import type { MonsterVariant, Quality, TreasureClass } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";

export interface DropSource {
	monsterId: string;
	variant: MonsterVariant;
	difficulty: Difficulty;
	/** The game's numeric level id; null for a monster that can appear anywhere. */
	areaId: number | null;
}

/** A setting that does not apply to a source is ignored. */
export interface DropSettings {
	magicFind: number;
	players: number;
	/** Includes the player. */
	partyNear: number;
	/** Offline play counts as ladder. */
	ladder: boolean;
	questDrop: boolean;
	/** Null outside terror zones. */
	terrorCharacterLevel: number | null;
	heraldTier: number | null;
}

/** The properties of a kill that a `DropCondition` can test. */
export interface DropContext {
	/** Equal contexts have the same key and are the same object. */
	key: string;
	difficulty: Difficulty;
	isTerrorized: boolean;
	isLadder: boolean;
	/** 0 when the monster is not a herald. */
	heraldTier: number;
}

/** A source reduced to the values that determine its drops. */
export interface Kill {
	context: DropContext;
	/** Also the item level of everything that drops. */
	monsterLevel: number;
	treasureClass: TreasureClass;
	isCow: boolean;
}

/**
 * Matches one unique or set item, one quality of a base, or (with neither field) the whole base.
 */
export interface DropTarget {
	baseCode: string;
	itemId?: string;
	quality?: Quality;
}
