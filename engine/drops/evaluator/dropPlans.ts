import sumBy from "lodash/sumBy";
import { getItem } from "@/data/lookups/catalogue";
import { findTreasureClass } from "@/data/lookups/drops";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Item } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import type { QualityRatios, TreasureClass } from "@/data/types/drops";
import { createLruCache } from "@/engine/common/createLruCache";
import {
	inheritQualityRatios,
	listPicks,
	NO_QUALITY_RATIOS,
	type RepeatedPick,
} from "../rules/pickRules";
import type { DropContext } from "../types";
import { findBasePool, type BasePool } from "./basePools";

// One ranking uses up to 7 contexts: 3 difficulties, terrorized or not, and heralds.
const MAX_CACHED_COMPILERS = 16;

interface PoolOutcome {
	chance: number;
	pool: BasePool;
	qualityRatios: QualityRatios;
}

/** `repeatCount` independent picks. Each selects one of the outcomes, or nothing. */
export interface PlanStep {
	repeatCount: number;
	poolOutcomes: PoolOutcome[];
	namedItemOutcomes: { chance: number; item: Item }[];
	subplanOutcomes: { chance: number; plan: DropPlan }[];
	/** The chance that a pick yields an item from a pool or a named item. */
	itemChance: number;
}

/** A treasure class with its single-pick descendants inlined. It does not depend on the target. */
export interface DropPlan {
	steps: PlanStep[];
	maxItemCount: number;
}

type PlanCompiler = (treasureClass: TreasureClass) => DropPlan;

function addSubplan(step: PlanStep, plan: DropPlan, chance: number): void {
	const [onlyStep] = plan.steps;
	if (plan.steps.length !== 1 || onlyStep?.repeatCount !== 1) {
		step.subplanOutcomes.push({ chance, plan });
		return;
	}
	const scaleOutcome = <Outcome extends { chance: number }>(outcome: Outcome): Outcome => ({
		...outcome,
		chance: outcome.chance * chance,
	});
	step.poolOutcomes.push(...onlyStep.poolOutcomes.map(scaleOutcome));
	step.namedItemOutcomes.push(...onlyStep.namedItemOutcomes.map(scaleOutcome));
	step.subplanOutcomes.push(...onlyStep.subplanOutcomes.map(scaleOutcome));
	step.itemChance += onlyStep.itemChance * chance;
}

function getMaxItemCount({ repeatCount, subplanOutcomes, itemChance }: PlanStep): number {
	const subplanItemCounts = subplanOutcomes.map(({ plan }) => plan.maxItemCount);
	return repeatCount * Math.max(itemChance > 0 ? 1 : 0, ...subplanItemCounts);
}

function createPlanCompiler(
	dataset: Dataset,
	context: DropContext,
	effectivePlayerCount: number,
): PlanCompiler {
	function compileStep(
		{ repeatCount, entries }: RepeatedPick,
		qualityRatios: QualityRatios,
	): PlanStep {
		const step: PlanStep = {
			repeatCount,
			poolOutcomes: [],
			namedItemOutcomes: [],
			subplanOutcomes: [],
			itemChance: 0,
		};
		for (const { ref, chance } of entries) {
			const pool = findBasePool(dataset, ref);
			const childClass = findTreasureClass(dataset, ref);
			if (pool !== null) {
				step.poolOutcomes.push({ chance, pool, qualityRatios });
				step.itemChance += chance * pool.itemChance;
			} else if (childClass !== undefined) {
				addSubplan(step, getCompilerForRatios(qualityRatios)(childClass), chance);
			} else {
				step.namedItemOutcomes.push({ chance, item: getItem(dataset, ref) });
				step.itemChance += chance;
			}
		}
		return step;
	}

	function compilePlan(treasureClass: TreasureClass, parentRatios: QualityRatios): DropPlan {
		const qualityRatios = inheritQualityRatios(parentRatios, treasureClass);
		const picks = listPicks(dataset, treasureClass, context, effectivePlayerCount);
		const steps = picks.map((pick) => compileStep(pick, qualityRatios));
		return { steps, maxItemCount: sumBy(steps, getMaxItemCount) };
	}

	const getCompilerForRatios = memoizeByReference((parentRatios: QualityRatios): PlanCompiler =>
		memoizeByReference((treasureClass) => compilePlan(treasureClass, parentRatios)),
	);

	return getCompilerForRatios(NO_QUALITY_RATIOS);
}

const getCompilerCache = memoizeByReference((_dataset: Dataset) =>
	createLruCache<PlanCompiler>(MAX_CACHED_COMPILERS),
);

/**
 * Returns a function that compiles a starting treasure class once and then returns the same
 * plan.
 */
export function getPlanCompiler(
	dataset: Dataset,
	context: DropContext,
	effectivePlayerCount: number,
): PlanCompiler {
	return getCompilerCache(dataset)(`${context.key},${effectivePlayerCount}`, () =>
		createPlanCompiler(dataset, context, effectivePlayerCount),
	);
}
