import type { Dataset } from "@/data/types/dataset";
import type { GrailEntries } from "@/engine/grail/grailEntries";
import { listMissingItemIds } from "@/engine/grail/grailProgress";
import { searchDropItems, type DropItemKind } from "../dropItems";
import type { LootChance } from "./rankLoot";

interface LootFilters {
	searchText: string;
	kinds: DropItemKind[];
	isMissingOnly: boolean;
}

/** Keeps the order of `loot`. */
export function filterLoot(
	dataset: Dataset,
	loot: LootChance[],
	entries: GrailEntries,
	{ searchText, kinds, isMissingOnly }: LootFilters,
): LootChance[] {
	const matchingIds = new Set(
		searchDropItems(dataset, searchText)
			.filter(({ kind }) => kinds.includes(kind))
			.map(({ id }) => id),
	);
	const missingIds = new Set(listMissingItemIds(dataset, entries));
	return loot.filter(
		({ itemId }) => matchingIds.has(itemId) && (!isMissingOnly || missingIds.has(itemId)),
	);
}
