import findLast from "lodash/findLast";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { findBaseItem, findItem, findRune } from "@/data/lookups/catalogue";
import { getItemDropRule, getMonster } from "@/data/lookups/drops";
import type { Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { CHARACTER_LEVEL_RANGE } from "@/data/types/game";
import { calculateInputChance, getDropTarget } from "./calculateDropChance";
import { getDropSettings, type DropInputs } from "./dropInputs";
import { resolveKill } from "./rules/resolveKill";
import type { DropSettings, Kill } from "./types";

const MAX_NON_EVENT_MONSTER_LEVEL = 99;

/** Explains why no monster at all drops `item`, when its own record is the cause. */
export function findItemRestriction(
	dataset: Dataset,
	item: Item,
	settings: DropSettings,
): string | undefined {
	const { condition, scriptedDropNote } = getItemDropRule(dataset, item.id);
	if (!item.inGrail) {
		return "It never drops: it is made in the Horadric Cube.";
	}
	if (condition?.isLadder && !settings.ladder) {
		return "This season's version drops only in ladder and offline games.";
	}
	return scriptedDropNote;
}

function findKillRestriction(
	dataset: Dataset,
	item: Item,
	kill: Kill,
	monsterName: string,
): string | undefined {
	const { condition, isCowOnly, rarity } = getItemDropRule(dataset, item.id);
	if (isCowOnly && !kill.isCow) {
		return "Only the cows of the Secret Cow Level drop it.";
	}
	if (condition?.difficulty !== undefined && condition.difficulty !== kill.context.difficulty) {
		return `It drops only in ${DIFFICULTY_LABELS[condition.difficulty]}.`;
	}
	// Otherwise the item drops only where a treasure class names it, and level is not the obstacle.
	const isRollable = rarity > 0 && item.itemLevel <= MAX_NON_EVENT_MONSTER_LEVEL;
	if (isRollable && item.itemLevel > kill.monsterLevel) {
		return `It needs monster level ${item.itemLevel}; ${monsterName} is ${kill.monsterLevel}.`;
	}
	return undefined;
}

/** Names the optional setting that would make the drop possible. */
function findSettingRestriction(
	dataset: Dataset,
	inputs: DropInputs,
	monsterName: string,
): string | undefined {
	if (calculateInputChance(dataset, { ...inputs, questDrop: false }) > 0) {
		return `A quest drop never has it. Later kills of ${monsterName} can.`;
	}
	if (
		calculateInputChance(dataset, {
			...inputs,
			terrorCharacterLevel: CHARACTER_LEVEL_RANGE.max,
		}) === 0
	) {
		return undefined;
	}
	return inputs.terrorCharacterLevel === null
		? `${monsterName} drops it only in a terror zone.`
		: `${monsterName} drops it only at a higher character level.`;
}

function describeLootLimit(dataset: Dataset, inputs: DropInputs, monsterName: string): string {
	const canDrop = (itemId: string): boolean =>
		calculateInputChance(dataset, { ...inputs, itemId }) > 0;

	if (findRune(dataset, inputs.itemId)) {
		const highestRune = findLast(dataset.runes, ({ code }) => canDrop(code));
		return highestRune
			? `${monsterName} drops runes only up to ${highestRune.name} here.`
			: `${monsterName} drops no runes here.`;
	}
	const baseItem = findBaseItem(dataset, getDropTarget(dataset, inputs.itemId).baseCode);
	if (baseItem !== undefined && !baseItem.isUniqueOnly && !canDrop(baseItem.code)) {
		return `${monsterName} never drops the ${baseItem.name} base (level ${baseItem.level}) here.`;
	}
	return `${monsterName} never carries it here. Best sources shows whether any monster does.`;
}

/** Returns the reason for the player. The chance for `inputs` must be 0. */
export function explainImpossibleDrop(dataset: Dataset, inputs: DropInputs): string {
	const settings = getDropSettings(inputs);
	const item = findItem(dataset, inputs.itemId);
	const kill = resolveKill(dataset, inputs, settings);
	const monsterName = getMonster(dataset, inputs.monsterId).name;
	return (
		(item && findItemRestriction(dataset, item, settings)) ??
		(item && findKillRestriction(dataset, item, kill, monsterName)) ??
		findSettingRestriction(dataset, inputs, monsterName) ??
		describeLootLimit(dataset, inputs, monsterName)
	);
}
