import {
	ACCESSORY_SLOTS,
	type BaseCategory,
	type BaseItem,
	type Slot,
	type SocketSlot,
	type Tier,
} from "./types/catalogue";
import type { MiscCategory, MonsterVariant, Quality } from "./types/drops";
import type { Difficulty, Ruleset } from "./types/game";

export const RULESET_LABELS: Record<Ruleset, string> = {
	lod: "Lord of Destruction",
	rotw: "Reign of the Warlock",
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
	normal: "Normal",
	nightmare: "Nightmare",
	hell: "Hell",
};

export const TIER_LABELS: Record<Tier, string> = {
	normal: "Normal",
	exceptional: "Exceptional",
	elite: "Elite",
};

export const SLOT_LABELS: Record<Slot, string> = {
	helm: "Helms",
	armor: "Body armor",
	weapon: "Weapons",
	shield: "Shields",
	gloves: "Gloves",
	belt: "Belts",
	boots: "Boots",
	amulet: "Amulets",
	ring: "Rings",
	charm: "Charms",
	jewel: "Jewels",
};

export const BASE_CATEGORY_LABELS: Record<BaseCategory, string> = {
	bodyArmor: "Body armor",
	helm: "Helm",
	circlet: "Circlet",
	barbarianHelm: "Barbarian helm",
	pelt: "Druid pelt",
	shield: "Shield",
	paladinShield: "Paladin shield",
	shrunkenHead: "Shrunken head",
	grimoire: "Grimoire",
	gloves: "Gloves",
	belt: "Belt",
	boots: "Boots",
	sword: "Sword",
	axe: "Axe",
	mace: "Mace",
	hammer: "Hammer",
	club: "Club",
	scepter: "Scepter",
	polearm: "Polearm",
	spear: "Spear",
	dagger: "Dagger",
	claw: "Claw",
	staff: "Staff",
	wand: "Wand",
	orb: "Orb",
	bow: "Bow",
	crossbow: "Crossbow",
	javelin: "Javelin",
	throwingAxe: "Throwing axe",
	throwingKnife: "Throwing knife",
	amulet: "Amulet",
	ring: "Ring",
	charm: "Charm",
	jewel: "Jewel",
};

export const MISC_CATEGORY_LABELS: Record<MiscCategory, string> = {
	rune: "Rune",
	key: "Key",
	essence: "Essence",
	organ: "Organ",
	shard: "Worldstone shard",
	statue: "Ancient statue",
	gem: "Gem",
	skull: "Gem",
	potion: "Potion",
	scroll: "Scroll",
	quiver: "Ammunition",
};

export const MONSTER_VARIANT_LABELS: Record<MonsterVariant, string> = {
	normal: "Normal",
	champion: "Champion",
	unique: "Unique",
	minion: "Minion",
	boss: "Boss",
};

export const QUALITY_LABELS: Record<Quality, string> = {
	unique: "Unique",
	set: "Set",
	rare: "Rare",
	magic: "Magic",
	superior: "Superior",
	normal: "Normal",
	low: "Low quality",
};

/** Returns "Elite helm", or only the category for a base without tiers, such as a ring. */
export function formatBaseType({ category, slot, tier }: BaseItem): string {
	const categoryLabel = BASE_CATEGORY_LABELS[category];
	return ACCESSORY_SLOTS.includes(slot)
		? categoryLabel
		: `${TIER_LABELS[tier]} ${categoryLabel.toLowerCase()}`;
}

export const SOCKET_SLOT_LABELS: Record<SocketSlot, string> = {
	weapon: "In a weapon",
	armor: "In body armor",
	helm: "In a helm",
	shield: "In a shield",
};
