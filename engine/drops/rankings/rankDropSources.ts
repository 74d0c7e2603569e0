import type { Dataset } from "@/data/types/dataset";
import type { Difficulty } from "@/data/types/game";
import type { IncrementalTask } from "@/engine/common/incrementalTask";
import { getDropTarget } from "../calculateDropChance";
import { createEvaluator } from "../evaluator/createEvaluator";
import type { DropSettings } from "../types";
import { getSourceGroups, SOURCE_KINDS, type SourceGroup, type SourceKind } from "./sourceGroups";

const GROUPS_PER_YIELD = 16;

/** Sources of one difficulty and variant that have the same chance. */
export interface RankedSources {
	chance: number;
	groups: [SourceGroup, ...SourceGroup[]];
}

export interface SourceFilters {
	kinds: SourceKind[];
	/** Null allows every difficulty. */
	difficulty: Difficulty | null;
	includesEvents: boolean;
}

export const DEFAULT_SOURCE_FILTERS: SourceFilters = {
	kinds: ["boss", "superUnique"],
	difficulty: null,
	includesEvents: false,
};

export const ALL_SOURCE_FILTERS: SourceFilters = {
	...DEFAULT_SOURCE_FILTERS,
	kinds: [...SOURCE_KINDS],
};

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
	const targets = itemIds.map((itemId) => getDropTarget(dataset, itemId));
	const evaluateKill = createEvaluator(dataset, targets, settings);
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

/** Event sources are kept, whatever `filters` say, when `ranking` has no other source. */
export function filterRanking(ranking: RankedSources[], filters: SourceFilters): RankedSources[] {
	const includesEvents = filters.includesEvents || ranking.every(({ groups }) => groups[0].isEvent);
	return ranking.filter(
		({ groups: [group] }) =>
			filters.kinds.includes(group.kind) &&
			(filters.difficulty === null || filters.difficulty === group.kill.context.difficulty) &&
			(includesEvents || !group.isEvent),
	);
}
