import groupBy from "lodash/groupBy";
import { getBaseItem } from "@/data/lookups/catalogue";
import { getItemDropRule } from "@/data/lookups/drops";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { ItemDropRule, ItemRatio, Quality } from "@/data/types/drops";
import type { Kill } from "../types";
import { isConditionMet } from "./dropConditions";

/** A unique or set item that a successful quality roll can select. */
export interface ItemCandidate {
	item: Item;
	rule: ItemDropRule;
}

/** Everything that the quality rolls of one base read. */
export interface BaseProfile {
	level: number;
	itemRatios: ItemRatio[];
	fallbackQuality: Quality;
	candidates: ItemCandidate[];
}

const getBaseProfiles = memoizeByReference((dataset: Dataset) => {
	const itemsByBaseCode = groupBy(dataset.items, (item) => item.baseCode);
	const profilesByCode = new Map<string, BaseProfile>();

	for (const { baseCodes, itemRatios, fallbackQuality } of dataset.qualityTables) {
		for (const code of baseCodes) {
			const items = itemsByBaseCode[code] ?? [];
			const candidates = items.map((item) => ({ item, rule: getItemDropRule(dataset, item.id) }));
			profilesByCode.set(code, {
				level: getBaseItem(dataset, code).level,
				itemRatios,
				fallbackQuality,
				candidates,
			});
		}
	}
	return profilesByCode;
});

/** Returns undefined for a base that has no quality, such as a rune. */
export function findBaseProfile(dataset: Dataset, baseCode: string): BaseProfile | undefined {
	return getBaseProfiles(dataset).get(baseCode);
}

export function isEligible({ item, rule }: ItemCandidate, kill: Kill): boolean {
	return (
		rule.rarity > 0 &&
		item.itemLevel <= kill.monsterLevel &&
		(kill.isCow || !rule.isCowOnly) &&
		isConditionMet(rule.condition, kill.context)
	);
}
