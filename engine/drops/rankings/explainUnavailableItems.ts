import difference from "lodash/difference";
import partition from "lodash/partition";
import { findItem } from "@/data/lookups/catalogue";
import { getMonster } from "@/data/lookups/drops";
import type { Dataset } from "@/data/types/dataset";
import { CHARACTER_LEVEL_RANGE } from "@/data/types/game";
import type { IncrementalTask } from "@/engine/common/incrementalTask";
import { createItemEvaluator } from "../calculateDropChance";
import { findItemRestriction } from "../explainImpossibleDrop";
import type { DropSettings } from "../types";
import { rankGroupLoot } from "./rankLoot";
import { getSourceGroups, type SourceGroup } from "./sourceGroups";

export interface UnavailableItem {
	itemId: string;
	/** A sentence that tells the player how to get the item. */
	reason: string;
}

/** Finds, for each of `itemIds`, one of `groups` that drops it. */
function* findDroppingGroups(
	dataset: Dataset,
	itemIds: string[],
	groups: SourceGroup[],
	settings: DropSettings,
): IncrementalTask<Map<string, SourceGroup>> {
	const groupsByItemId = new Map<string, SourceGroup>();
	let remainingIds = itemIds;
	let evaluateKill = createItemEvaluator(dataset, remainingIds, settings);

	// High levels first: one such monster accounts for nearly every item.
	for (const group of [...groups].sort(
		(first, second) => second.kill.monsterLevel - first.kill.monsterLevel,
	)) {
		yield groupsByItemId.size / itemIds.length;
		if (evaluateKill(group.kill) > 0) {
			const loot = yield* rankGroupLoot(dataset, group, remainingIds, settings);
			loot.forEach(({ itemId }) => groupsByItemId.set(itemId, group));
			remainingIds = remainingIds.filter((itemId) => !groupsByItemId.has(itemId));
			evaluateKill = createItemEvaluator(dataset, remainingIds, settings);
		}
	}
	return groupsByItemId;
}

/** Lists those of `itemIds` that no monster outside an event drops under `settings`. */
export function* explainUnavailableItems(
	dataset: Dataset,
	itemIds: string[],
	settings: DropSettings,
): IncrementalTask<UnavailableItem[]> {
	const [eventGroups, nonEventGroups] = partition(
		getSourceGroups(dataset, settings),
		({ isEvent }) => isEvent,
	);
	const nonEventDrops = yield* findDroppingGroups(dataset, itemIds, nonEventGroups, settings);
	const unavailableIds = difference(itemIds, [...nonEventDrops.keys()]);
	if (unavailableIds.length === 0) {
		return [];
	}
	const eventDrops = yield* findDroppingGroups(dataset, unavailableIds, eventGroups, settings);
	const terrorSettings = { ...settings, terrorCharacterLevel: CHARACTER_LEVEL_RANGE.max };
	const terrorDrops = yield* findDroppingGroups(
		dataset,
		unavailableIds,
		getSourceGroups(dataset, terrorSettings),
		terrorSettings,
	);

	function explainItem(itemId: string): string {
		const eventSource = eventDrops.get(itemId)?.sources[0];
		if (eventSource !== undefined) {
			return `Drops only in an event, from ${getMonster(dataset, eventSource.monsterId).name}.`;
		}
		if (terrorDrops.has(itemId)) {
			return settings.terrorCharacterLevel === null
				? "Drops only in Hell terror zones. Turn on Terror zone in the drop settings."
				: "Drops only in Hell terror zones, at a higher character level.";
		}
		const item = findItem(dataset, itemId);
		return (item && findItemRestriction(dataset, item, settings)) ?? "No monster drops it.";
	}

	return unavailableIds.map((itemId) => ({ itemId, reason: explainItem(itemId) }));
}
