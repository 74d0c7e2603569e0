import { useCallback } from "react";
import { findItemSources, type ItemSources } from "@/engine/drops/rankings/findItemSources";
import type { DropSettings } from "@/engine/drops/types";
import { useDataset } from "./useDataset";
import { useIncrementalTask, type TaskState } from "./useIncrementalTask";

export const RANKING_PROGRESS_LABEL = "Comparing every monster…";

/** Ranks the sources of one item. `settings` must keep its identity between renders. */
export function useItemSources(itemId: string, settings: DropSettings): TaskState<ItemSources> {
	const dataset = useDataset();
	return useIncrementalTask(
		useCallback(() => findItemSources(dataset, itemId, settings), [dataset, itemId, settings]),
	);
}
