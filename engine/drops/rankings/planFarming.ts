import type { Dataset } from "@/data/types/dataset";
import { runSubtask, type IncrementalTask } from "@/engine/common/incrementalTask";
import type { DropSettings } from "../types";
import { explainUnavailableItems, type UnavailableItem } from "./explainUnavailableItems";
import { rankDropSources, type RankedSources } from "./rankDropSources";

export interface FarmPlan {
	ranking: RankedSources[];
	unavailableItems: UnavailableItem[];
}

const RANKING_SHARE_OF_WORK = 0.7;

export function* planFarming(
	dataset: Dataset,
	missingItemIds: string[],
	settings: DropSettings,
): IncrementalTask<FarmPlan> {
	const ranking = yield* runSubtask(
		rankDropSources(dataset, missingItemIds, settings),
		0,
		RANKING_SHARE_OF_WORK,
	);
	// This task makes several passes of unknown length, so its own progress is not shown.
	const unavailableItems = yield* runSubtask(
		explainUnavailableItems(dataset, missingItemIds, settings),
		RANKING_SHARE_OF_WORK,
		RANKING_SHARE_OF_WORK,
	);
	return { ranking, unavailableItems };
}
