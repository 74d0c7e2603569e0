import type { Dataset } from "@/data/types/dataset";
import { getDropTarget } from "./calculateDropChance";
import { findBaseProfile } from "./rules/baseProfiles";
import { canBeHerald, canBeTerrorized, resolveKill } from "./rules/resolveKill";
import type { DropSettings, DropSource } from "./types";

/** Which optional settings can change a result. */
export interface ApplicableSettings {
	terrorZone: boolean;
	heraldTier: boolean;
	questDrop: boolean;
	ladder: boolean;
}

/** Returns the settings that apply to a ranking of every source. */
export function getApplicableRankingSettings(dataset: Dataset): ApplicableSettings {
	return {
		terrorZone: true,
		heraldTier: dataset.terrorZones.some(
			({ heraldUpgradeBonuses }) => heraldUpgradeBonuses.length > 0,
		),
		questDrop: false,
		ladder: dataset.itemDropRules.some(({ condition }) => condition?.isLadder),
	};
}

/** Returns the settings that apply to everything that `source` drops. */
export function getApplicableSourceSettings(
	dataset: Dataset,
	source: DropSource,
	settings: DropSettings,
): ApplicableSettings {
	const nonQuestKill = resolveKill(dataset, source, { ...settings, questDrop: false });
	const questKill = resolveKill(dataset, source, { ...settings, questDrop: true });
	return {
		terrorZone: canBeTerrorized(dataset, source),
		heraldTier: canBeHerald(dataset, source),
		questDrop: questKill.treasureClass !== nonQuestKill.treasureClass,
		ladder: getApplicableRankingSettings(dataset).ladder,
	};
}

/** A ladder-only item also changes the chances of the other items on its base. */
export function isAffectedByLadder(dataset: Dataset, itemId: string): boolean {
	const candidates =
		findBaseProfile(dataset, getDropTarget(dataset, itemId).baseCode)?.candidates ?? [];
	return candidates.some(({ rule }) => rule.condition?.isLadder);
}
