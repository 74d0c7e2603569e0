import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import type { Dataset } from "@/data/types/dataset";
import type { MonsterVariant } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";
import { getDropTarget } from "./calculateDropChance";
import { getSourceArea, listMonsterSources } from "./dropSources";
import { findBaseProfile } from "./rules/baseProfiles";
import { canBeHerald, canBeTerrorized, resolveKill } from "./rules/resolveKill";
import type { DropSettings, DropSource } from "./types";

/** The alternatives to one source that its monster has. */
interface SourceOptions {
	difficulties: Difficulty[];
	/** Within the source's difficulty. */
	variants: MonsterVariant[];
	/** One per area, within the source's difficulty and variant. */
	areaSources: DropSource[];
}

/** Which optional settings can change a result. */
export interface ApplicableSettings {
	terrorZone: boolean;
	heraldTier: boolean;
	questDrop: boolean;
	ladder: boolean;
}

export function getSourceOptions(dataset: Dataset, source: DropSource): SourceOptions {
	const sources = listMonsterSources(dataset, source.monsterId);
	const difficultySources = sources.filter(({ difficulty }) => difficulty === source.difficulty);
	const variantSources = difficultySources.filter(({ variant }) => variant === source.variant);
	return {
		difficulties: uniq(sources.map(({ difficulty }) => difficulty)),
		variants: uniq(difficultySources.map(({ variant }) => variant)),
		areaSources: uniqBy(variantSources, (variantSource) => getSourceArea(dataset, variantSource)),
	};
}

/** Returns the settings that apply to a ranking of every source. */
export function getRankingSettings(dataset: Dataset): ApplicableSettings {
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
export function getSourceSettings(
	dataset: Dataset,
	source: DropSource,
	settings: DropSettings,
): ApplicableSettings {
	const usualKill = resolveKill(dataset, source, { ...settings, questDrop: false });
	const questKill = resolveKill(dataset, source, { ...settings, questDrop: true });
	return {
		terrorZone: canBeTerrorized(dataset, source),
		heraldTier: canBeHerald(dataset, source),
		questDrop: questKill.treasureClass !== usualKill.treasureClass,
		ladder: getRankingSettings(dataset).ladder,
	};
}

/** A ladder-only item also changes the chances of the other items on its base. */
export function isAffectedByLadder(dataset: Dataset, itemId: string): boolean {
	const candidates =
		findBaseProfile(dataset, getDropTarget(dataset, itemId).baseCode)?.candidates ?? [];
	return candidates.some(({ rule }) => rule.condition?.isLadder);
}
