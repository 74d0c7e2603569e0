import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { BASE_CATEGORY_LABELS, SLOT_LABELS } from "@/data/labels";
import { getRune } from "@/data/lookups/catalogue";
import type { Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { CHARACTER_LEVEL_RANGE } from "@/data/types/game";
import { getRangeError, type FieldErrors } from "../common/fieldErrors";
import { createSearch } from "../search/createSearch";
import { isMakeable, type RuneCounts } from "./runeCounts";
import { getFittingBases, type BaseFilter } from "./runewordBases";

export type RunewordSort = "level" | "name";

/** Null and false mean that a filter is off. */
export interface RunewordFilters {
	baseCategory: BaseFilter | null;
	sockets: number | null;
	runeCode: string | null;
	maxLevel: number | null;
	isLadderOnly: boolean;
	isMakeableOnly: boolean;
	isFavouritesOnly: boolean;
}

interface RunewordQuery {
	searchText: string;
	filters: RunewordFilters;
	sort: RunewordSort;
	runeCounts: RuneCounts;
	favouriteIds: string[];
}

export const NO_RUNEWORD_FILTERS: RunewordFilters = {
	baseCategory: null,
	sockets: null,
	runeCode: null,
	maxLevel: null,
	isLadderOnly: false,
	isMakeableOnly: false,
	isFavouritesOnly: false,
};

export function validateRunewordFilters({
	maxLevel,
}: RunewordFilters): FieldErrors<RunewordFilters> {
	return { maxLevel: getRangeError(maxLevel, CHARACTER_LEVEL_RANGE, "a level") };
}

const searchRunewords = createSearch(
	(dataset: Dataset) => dataset.runewords,
	(runeword, dataset) => {
		const fittingBases = getFittingBases(dataset, runeword);
		return {
			name: runeword.name,
			keywords: [
				...runeword.aliases,
				...runeword.runes.map((code) => `${getRune(dataset, code).name} Rune`),
				`${runeword.sockets} sockets`,
				`${runeword.sockets}os`,
				...uniq(fittingBases.map(({ slot }) => SLOT_LABELS[slot])),
				...runeword.bases,
				...uniq(fittingBases.map(({ category }) => BASE_CATEGORY_LABELS[category])),
			],
			details: Object.values(runeword.stats).flatMap((lines) => lines.map(({ text }) => text)),
			getFallbackKeywords: () => fittingBases.map(({ name }) => name),
		};
	},
);

/** With `searchText`, the sort "level" puts the best matches first. */
export function filterRunewords(dataset: Dataset, query: RunewordQuery): Runeword[] {
	const { searchText, filters, sort, runeCounts, favouriteIds } = query;
	const categoryCodes = new Set(
		dataset.baseItems
			.filter(({ category, slot }) =>
				filters.baseCategory === "anyWeapon"
					? slot === "weapon"
					: category === filters.baseCategory,
			)
			.map(({ code }) => code),
	);
	const runewords = searchRunewords(dataset, searchText).filter(
		(runeword) =>
			(filters.baseCategory === null ||
				runeword.baseCodes.some((code) => categoryCodes.has(code))) &&
			(filters.sockets === null || runeword.sockets === filters.sockets) &&
			(filters.runeCode === null || runeword.runes.includes(filters.runeCode)) &&
			(filters.maxLevel === null || runeword.reqLevel <= filters.maxLevel) &&
			(!filters.isLadderOnly || runeword.ladderOnly) &&
			(!filters.isMakeableOnly || isMakeable(runeword, runeCounts)) &&
			(!filters.isFavouritesOnly || favouriteIds.includes(runeword.id)),
	);
	return sort === "name" ? sortBy(runewords, ({ name }) => name) : runewords;
}
