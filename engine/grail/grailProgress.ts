import { memoizeByReference } from "@/data/memoizeByReference";
import type { Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { isItemFound, type GrailEntries } from "./grailEntries";

export interface Progress {
	foundCount: number;
	totalCount: number;
}

export const listGrailItems = memoizeByReference((dataset: Dataset) =>
	dataset.items.filter((item) => item.inGrail),
);

export function listMissingItemIds(dataset: Dataset, entries: GrailEntries): string[] {
	return listGrailItems(dataset)
		.map(({ id }) => id)
		.filter((id) => !isItemFound(entries, id));
}

export function getProgress(items: Item[], entries: GrailEntries): Progress {
	return {
		foundCount: items.filter((item) => isItemFound(entries, item.id)).length,
		totalCount: items.length,
	};
}

/** Rounds down, so that only a finished grail reads 100. */
export function getPercentComplete({ foundCount, totalCount }: Progress): number {
	return Math.floor((100 * foundCount) / totalCount);
}
