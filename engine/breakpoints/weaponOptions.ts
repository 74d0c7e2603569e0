import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { BASE_CATEGORY_LABELS } from "@/data/labels";
import { findWeapon, getWeapon } from "@/data/lookups/breakpoints";
import { getBaseItem } from "@/data/lookups/catalogue";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { BaseCategory, Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { listRunewordsForBase } from "../runewords/runewordBases";
import { createSearch } from "../search/createSearch";
import type { Attack } from "./attack";
import { isAllowedInMainHand, isAllowedInOffhand } from "./equipmentRules";
import type { WeaponField } from "./inputChanges";

const CATEGORIES_WITH_BOTH_SIZES: BaseCategory[] = ["sword", "axe", "hammer"];

export interface WeaponOption {
	/** Null is an empty hand. */
	weaponCode: string | null;
	/** The unique or set item that stands for the base. */
	item?: Item;
}

interface WeaponOptionGroup {
	title: string;
	options: WeaponOption[];
}

/** Returns "Polearm", or "Two-handed sword" for a category that also has one-handed weapons. */
export function formatWeaponType(dataset: Dataset, weaponCode: string | null): string {
	if (weaponCode === null) {
		return "Unarmed";
	}
	const { category } = getBaseItem(dataset, weaponCode);
	const categoryLabel = BASE_CATEGORY_LABELS[category];
	if (!CATEGORIES_WITH_BOTH_SIZES.includes(category)) {
		return categoryLabel;
	}
	const sizeLabel = getWeapon(dataset, weaponCode).isTwoHanded ? "Two-handed" : "One-handed";
	return `${sizeLabel} ${categoryLabel.toLowerCase()}`;
}

export function getWeaponName(dataset: Dataset, weaponCode: string | null): string {
	return weaponCode === null ? "No weapon" : getBaseItem(dataset, weaponCode).name;
}

/** Lists the bases by category, each from its highest level down. */
const listBaseOptions = memoizeByReference((dataset: Dataset): WeaponOption[] => {
	const baseItems = dataset.weapons.map(({ code }) => getBaseItem(dataset, code));
	return orderBy(baseItems, ["category", "level"], ["asc", "desc"]).map(({ code }) => ({
		weaponCode: code,
	}));
});

function listSearchableOptions(dataset: Dataset): WeaponOption[] {
	const itemOptions = dataset.items
		.filter(({ baseCode }) => findWeapon(dataset, baseCode) !== undefined)
		.map((item) => ({ weaponCode: item.baseCode, item }));
	return [...listBaseOptions(dataset), ...itemOptions, { weaponCode: null }];
}

const searchAllOptions = createSearch(listSearchableOptions, (option, dataset) =>
	option.item
		? { name: option.item.name }
		: {
				name: getWeaponName(dataset, option.weaponCode),
				keywords: [formatWeaponType(dataset, option.weaponCode)],
				getFallbackKeywords: () =>
					listRunewordsForBase(dataset, option.weaponCode ?? "").map(({ name }) => name),
			},
);

/**
 * Returns the weapons that `attack` allows in one hand, grouped by type. An empty `query` lists
 * the bases, after a group of popular ones; any other also finds unique and set weapons, and a
 * runeword's bases.
 */
export function searchWeaponOptions(
	dataset: Dataset,
	attack: Attack,
	field: WeaponField,
	query: string,
): WeaponOptionGroup[] {
	const isAllowedInHand = field === "weaponCode" ? isAllowedInMainHand : isAllowedInOffhand;
	const isAllowed = ({ weaponCode }: WeaponOption): boolean =>
		isAllowedInHand(dataset, attack, weaponCode);

	function groupAllowedOptions(candidates: WeaponOption[]): WeaponOptionGroup[] {
		const optionsByTitle = groupBy(candidates.filter(isAllowed), (option) =>
			formatWeaponType(dataset, option.weaponCode),
		);
		return Object.entries(optionsByTitle).map(([title, options]) => ({ title, options }));
	}

	if (query.trim() !== "") {
		return groupAllowedOptions(searchAllOptions(dataset, query));
	}
	const popularOptions = [...attack.characterClass.popularWeaponCodes, null].map((weaponCode) => ({
		weaponCode,
	}));
	return [
		{ title: "Suggested", options: popularOptions.filter(isAllowed) },
		...groupAllowedOptions(listBaseOptions(dataset)),
	];
}
