import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import type { BaseCategory, BaseItem, Runeword, Slot } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { Mercenary } from "@/data/types/mercenaries";
import { filterRunewords, NO_RUNEWORD_FILTERS } from "../runewords/filterRunewords";
import type { RuneCounts } from "../runewords/runeCounts";

export interface MercenaryRunewordQuery {
	searchText: string;
	/** Null for every slot. */
	slot: Slot | null;
	isMakeableOnly: boolean;
	runeCounts: RuneCounts;
}

/** Ignores strength and dexterity requirements, which other gear can help to meet. */
function listEquippableBases(
	dataset: Dataset,
	{ baseTypes, oneHandedOnly }: Mercenary,
): BaseItem[] {
	const bases = dataset.baseItems.filter(
		({ type, twoHandDamage }) =>
			baseTypes.includes(type) && (!oneHandedOnly || twoHandDamage === undefined),
	);
	return sortBy(bases, ({ type }) => baseTypes.indexOf(type));
}

export function listGearCategories(dataset: Dataset, mercenary: Mercenary): BaseCategory[] {
	return uniq(listEquippableBases(dataset, mercenary).map(({ category }) => category));
}

export function listGearSlots(dataset: Dataset, mercenary: Mercenary): Slot[] {
	return uniq(listEquippableBases(dataset, mercenary).map(({ slot }) => slot));
}

function formatBaseLabel({ oneHandedOnly }: Mercenary, { category, slot }: BaseItem): string {
	const label = BASE_CATEGORY_LABELS[category];
	return oneHandedOnly && slot === "weapon" ? `One-handed ${label.toLowerCase()}` : label;
}

/**
 * Returns the runewords that fit a base which `mercenary` can equip, each with only those bases.
 */
export function filterMercenaryRunewords(
	dataset: Dataset,
	mercenary: Mercenary,
	{ searchText, slot, isMakeableOnly, runeCounts }: MercenaryRunewordQuery,
): Runeword[] {
	const equippableBases = listEquippableBases(dataset, mercenary).filter(
		(baseItem) => slot === null || baseItem.slot === slot,
	);
	const runewords = filterRunewords(dataset, {
		searchText,
		filters: { ...NO_RUNEWORD_FILTERS, isMakeableOnly },
		sort: "level",
		runeCounts,
		favouriteIds: [],
	});

	return runewords
		.map((runeword) => {
			const fittingCodes = new Set(runeword.baseCodes);
			const fittingBases = equippableBases.filter(({ code }) => fittingCodes.has(code));
			return {
				...runeword,
				bases: uniq(fittingBases.map((baseItem) => formatBaseLabel(mercenary, baseItem))),
				baseCodes: fittingBases.map(({ code }) => code),
			};
		})
		.filter(({ baseCodes }) => baseCodes.length > 0);
}
