import type { Dataset } from "@/data/types/dataset";
import type { IncrementalTask } from "@/engine/common/incrementalTask";
import type { DropSettings } from "../types";
import { explainUnavailableItems } from "./explainUnavailableItems";
import { ALL_SOURCE_FILTERS, DEFAULT_SOURCE_FILTERS, filterRanking } from "./filterRanking";
import { rankDropSources, type RankedSources } from "./rankDropSources";

export interface ItemSources {
	ranking: RankedSources[];
	/** How to get the item. Present only when `ranking` is empty. */
	unavailableReason?: string;
}

export function* findItemSources(
	dataset: Dataset,
	itemId: string,
	settings: DropSettings,
): IncrementalTask<ItemSources> {
	const ranking = yield* rankDropSources(dataset, [itemId], settings);
	if (ranking.length > 0) {
		return { ranking };
	}
	const [unavailableItem] = yield* explainUnavailableItems(dataset, [itemId], settings);
	return { ranking, unavailableReason: unavailableItem?.reason };
}

/**
 * Returns the best bosses and super uniques, or the best of any kind when none of those
 * qualifies.
 */
export function getTopSources(ranking: RankedSources[], rowCount: number): RankedSources[] {
	const namedMonsterRows = filterRanking(ranking, DEFAULT_SOURCE_FILTERS);
	const rows =
		namedMonsterRows.length > 0 ? namedMonsterRows : filterRanking(ranking, ALL_SOURCE_FILTERS);
	return rows.slice(0, rowCount);
}
