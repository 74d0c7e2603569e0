import type { NumberRange } from "./game";

export const SLOTS = [
	"helm",
	"armor",
	"weapon",
	"shield",
	"gloves",
	"belt",
	"boots",
	"amulet",
	"ring",
	"charm",
	"jewel",
] as const;
export type Slot = (typeof SLOTS)[number];

/** The slots whose bases have no tiers. */
export const ACCESSORY_SLOTS: Slot[] = ["amulet", "ring", "charm", "jewel"];

/** The slots whose items can have sockets. */
export const SOCKET_SLOTS = ["weapon", "armor", "helm", "shield"] as const;
export type SocketSlot = (typeof SOCKET_SLOTS)[number];

export const TIERS = ["normal", "exceptional", "elite"] as const;
export type Tier = (typeof TIERS)[number];

export const ITEM_KINDS = ["unique", "set"] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The type of a base item as players name it. Each category has a glyph of the same name. */
export type BaseCategory =
	| "bodyArmor"
	| "helm"
	| "circlet"
	| "barbarianHelm"
	| "pelt"
	| "shield"
	| "paladinShield"
	| "shrunkenHead"
	| "grimoire"
	| "gloves"
	| "belt"
	| "boots"
	| "sword"
	| "axe"
	| "mace"
	| "hammer"
	| "club"
	| "scepter"
	| "polearm"
	| "spear"
	| "dagger"
	| "claw"
	| "staff"
	| "wand"
	| "orb"
	| "bow"
	| "crossbow"
	| "javelin"
	| "throwingAxe"
	| "throwingKnife"
	| "amulet"
	| "ring"
	| "charm"
	| "jewel";

/** One bonus, in the game's wording. */
export interface StatLine {
	text: string;
	/** The figure in `text`. Null, like `max`, for damage pairs, charges and flags. */
	min: number | null;
	max: number | null;
	/** Start (inclusive) and end (exclusive) index in `text` of each randomly rolled range. */
	rollSpans?: [number, number][];
}

/** The cube recipe that turns a rune into the next one. */
export interface RuneUpgrade {
	runeCount: number;
	gemName: string | null;
}

export interface Rune {
	code: string;
	name: string;
	/** 1 (El) to 33 (Zod). */
	order: number;
	/** Required character level; 0 when there is none. */
	level: number;
	stats: Record<SocketSlot, StatLine[]>;
	/** Null for the last rune. */
	upgrade: RuneUpgrade | null;
}

export interface Runeword {
	id: string;
	name: string;
	/** Former names and other spellings, matched by search. */
	aliases: string[];
	/** Rune codes in socket order, with repeats. */
	runes: string[];
	sockets: number;
	/** Display labels of the allowed base types. */
	bases: string[];
	/** Codes of the base items that have an allowed type and enough sockets. */
	baseCodes: string[];
	reqLevel: number;
	ladderOnly: boolean;
	ladderDisabled: boolean;
	/** The runeword's and its runes' bonuses, for each slot that has a fitting base. */
	stats: Partial<Record<SocketSlot, StatLine[]>>;
}

/** The most sockets that a base can have from `minItemLevel` until the next limit. */
export interface SocketLimit {
	minItemLevel: number;
	sockets: number;
}

/** A weapon, armor, ring, amulet, charm or jewel, before any quality is applied. */
export interface BaseItem {
	code: string;
	name: string;
	/** The base's own `itemtypes` code. */
	type: string;
	category: BaseCategory;
	slot: Slot;
	tier: Tier;
	level: number;
	reqLevel: number;
	reqStrength: number;
	reqDexterity: number;
	maxSockets: number;
	/** In ascending item level; empty when `maxSockets` is 0. */
	socketLimits: SocketLimit[];
	/** The base exists only under uniques, and shares its name with an ordinary base. */
	isUniqueOnly?: boolean;
	/** Display name of the only class that can use the base. */
	className?: string;
	defense?: NumberRange;
	oneHandDamage?: NumberRange;
	twoHandDamage?: NumberRange;
	throwDamage?: NumberRange;
}

/** A unique or set item. */
export interface Item {
	id: string;
	name: string;
	kind: ItemKind;
	setName: string | null;
	baseCode: string;
	slot: Slot;
	tier: Tier;
	reqLevel: number;
	itemLevel: number;
	inGrail: boolean;
	ladderOnly: boolean;
	stats: StatLine[];
	/** Bonuses that this piece gains from other pieces of its set. */
	setBonuses: string[];
}

/** A set is identified by its name. */
export interface ItemSet {
	name: string;
	itemIds: string[];
	partialBonuses: string[];
	fullBonuses: string[];
}

export interface CatalogueTables {
	/** In game order. */
	runes: Rune[];
	/** By required level, then name. */
	runewords: Runeword[];
	/** By level, then name. */
	baseItems: BaseItem[];
	/** By name. */
	items: Item[];
	sets: ItemSet[];
}

/** The ids of both rulesets, for validating stored data without loading either. */
export interface CatalogueIndex {
	runeCodes: string[];
	runewordIds: string[];
	items: Pick<Item, "id" | "name">[];
}
