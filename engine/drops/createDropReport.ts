import { findBaseItem } from "@/data/lookups/catalogue";
import type { Dataset } from "@/data/types/dataset";
import {
	calculateInputChance,
	calculateQualityChances,
	getDropTarget,
	type QualityChance,
} from "./calculateDropChance";
import { getDropSettings, type DropInputs } from "./dropInputs";
import { explainImpossibleDrop } from "./explainImpossibleDrop";
import { getSettingEffects, type SettingEffects } from "./settingEffects";

interface QualityBreakdown {
	baseName: string;
	rows: QualityChance[];
}

export interface DropReport {
	chance: number;
	/** Null unless `chance` is 0. */
	impossibilityReason: string | null;
	/** Null when the item has no qualities, or its base cannot drop. */
	qualities: QualityBreakdown | null;
	effects: SettingEffects;
}

/** Calculates everything that the Chance view shows for valid, resolved `inputs`. */
export function createDropReport(dataset: Dataset, inputs: DropInputs): DropReport {
	const { itemId } = inputs;
	const settings = getDropSettings(inputs);
	const chance = calculateInputChance(dataset, inputs);
	const baseItem = findBaseItem(dataset, getDropTarget(dataset, itemId).baseCode);
	const qualityRows = baseItem
		? calculateQualityChances(dataset, inputs, baseItem.code, settings)
		: [];

	return {
		chance,
		impossibilityReason: chance === 0 ? explainImpossibleDrop(dataset, inputs) : null,
		qualities:
			baseItem && qualityRows.length > 0 ? { baseName: baseItem.name, rows: qualityRows } : null,
		effects: getSettingEffects(dataset, inputs),
	};
}
