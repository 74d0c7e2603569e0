import type { Difficulty } from "@/data/types/game";
import type { RankedSources } from "./rankDropSources";
import { SOURCE_KINDS, type SourceKind } from "./sourceGroups";

export interface SourceFilters {
	kinds: SourceKind[];
	/** Null allows every difficulty. */
	difficulty: Difficulty | null;
	includesEvents: boolean;
}

export const DEFAULT_SOURCE_FILTERS: SourceFilters = {
	kinds: ["boss", "superUnique", "herald"],
	difficulty: null,
	includesEvents: false,
};

export const ALL_SOURCE_FILTERS: SourceFilters = {
	...DEFAULT_SOURCE_FILTERS,
	kinds: [...SOURCE_KINDS],
};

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
