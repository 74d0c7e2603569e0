import type { Dataset } from "@/data/types/dataset";
import type { IncrementalTask } from "@/engine/common/incrementalTask";
import { createItemEvaluator } from "../calculateDropChance";
import type { DropSettings } from "../types";
import { getSourceGroups, type SourceGroup } from "./sourceGroups";

const GROUPS_PER_YIELD = 16;

/** Sources of one difficulty and variant that have the same chance. */
export interface RankedSources {
	chance: number;
	groups: [SourceGroup, ...SourceGroup[]];
}

/** `rows` must be sorted by chance and, within one chance, by category. */
function mergeEqualRows(rows: RankedSources[]): RankedSources[] {
	const mergedRows: RankedSources[] = [];
	let previousRow: RankedSources | undefined;
	for (const row of rows) {
		if (
			previousRow?.chance === row.chance &&
			previousRow.groups[0].category === row.groups[0].category
		) {
			previousRow.groups.push(row.groups[0]);
		} else {
			mergedRows.push(row);
			previousRow = row;
		}
	}
	return mergedRows;
}

/** Ranks every source that can drop any of `itemIds` by its chance of at least one, best first. */
export function* rankDropSources(
	dataset: Dataset,
	itemIds: string[],
	settings: DropSettings,
): IncrementalTask<RankedSources[]> {
	const groups = getSourceGroups(dataset, settings);
	const evaluateKill = createItemEvaluator(dataset, itemIds, settings);
	const rows: RankedSources[] = [];
	let evaluatedCount = 0;

	for (const group of groups) {
		if (evaluatedCount % GROUPS_PER_YIELD === 0) {
			yield evaluatedCount / groups.length;
		}
		const chance = evaluateKill(group.kill);
		if (chance > 0) {
			rows.push({ chance, groups: [group] });
		}
		evaluatedCount++;
	}
	return mergeEqualRows(rows.sort((first, second) => second.chance - first.chance));
}
