import union from "lodash/union";
import xor from "lodash/xor";
import type { StoreApi } from "zustand/vanilla";
import { favouritesSchema } from "@/engine/userData/collectionSchemas";
import { filterKnownRunewords } from "@/engine/userData/knownIds";
import type { StorageFormat } from "./persistence/storageFormat";

export interface FavouritesState {
	runewordIds: string[];
}

export const FAVOURITES_FORMAT: StorageFormat<FavouritesState> = {
	key: "favourites",
	label: "favourites",
	emptyState: { runewordIds: [] },
	schema: favouritesSchema.transform((ids) => ({ runewordIds: filterKnownRunewords(ids) })),
	getData: ({ runewordIds }) => runewordIds,
	mergeStates: (stored, changed) => ({
		runewordIds: union(stored.runewordIds, changed.runewordIds),
	}),
};

export function toggleFavourite(store: StoreApi<FavouritesState>, runewordId: string): void {
	store.setState(({ runewordIds }) => ({ runewordIds: xor(runewordIds, [runewordId]) }));
}
