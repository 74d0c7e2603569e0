import type { BaseCategory, Slot, Tier } from "./types/catalogue";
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
