import groupBy from "lodash/groupBy";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Dataset } from "@/data/types/dataset";
import type { QualityRatios } from "@/data/types/drops";
import { getEffectivePlayerCount } from "../rules/pickRules";
import {
	createBaseMatcher,
	getMatchChance,
	getNamedItemMatchChance,
	resolveQualityRolls,
	type BaseMatcher,
	type QualityRoll,
} from "../rules/targetMatching";
import type { DropContext, DropSettings, DropTarget, Kill } from "../types";
import type { BasePool } from "./basePools";
import { getPlanCompiler } from "./dropPlans";
import { evaluatePlan, type StepMatcher } from "./evaluatePlan";

interface TargetBase {
	/** Position among the query's bases. It indexes the per-base caches. */
	index: number;
	code: string;
	matcher: BaseMatcher;
}

interface Query {
	magicFind: number;
	bases: TargetBase[];
	/** Lists the target bases that `pool` can yield. */
	getPoolBases: (pool: BasePool) => { base: TargetBase; chance: number }[];
}

function createQuery(dataset: Dataset, targets: DropTarget[], magicFind: number): Query {
	const targetsByBaseCode = groupBy(targets, (target) => target.baseCode);
	const bases = Object.entries(targetsByBaseCode).map(([code, baseTargets], index) => ({
		index,
		code,
		matcher: createBaseMatcher(dataset, code, baseTargets),
	}));
	const getPoolBases = memoizeByReference(({ chancesByBaseCode }: BasePool) =>
		bases
			.filter((base) => chancesByBaseCode.has(base.code))
			.map((base) => ({ base, chance: chancesByBaseCode.get(base.code) ?? 0 })),
	);
	return { magicFind, bases, getPoolBases };
}

/** The result is valid for every kill with the context, monster level and cow flag of `kill`. */
function createStepMatcher(query: Query, kill: Kill): StepMatcher {
	const rollsByBase: QualityRoll[][] = [];
	const getMatchChanceCache = memoizeByReference<QualityRatios, number[]>(() => []);

	function matchPool(pool: BasePool, qualityRatios: QualityRatios): number {
		const poolBases = query.getPoolBases(pool);
		if (poolBases.length === 0) {
			return 0;
		}
		const matchChancesByBase = getMatchChanceCache(qualityRatios);
		let poolMatchChance = 0;
		for (const { base, chance } of poolBases) {
			let matchChance = matchChancesByBase[base.index];
			if (matchChance === undefined) {
				const rolls = (rollsByBase[base.index] ??= resolveQualityRolls(
					base.matcher,
					kill,
					query.magicFind,
				));
				matchChance = getMatchChance(base.matcher, rolls, qualityRatios);
				matchChancesByBase[base.index] = matchChance;
			}
			poolMatchChance += chance * matchChance;
		}
		return poolMatchChance;
	}

	return (step) => {
		let matchChance = 0;
		for (const { chance, pool, qualityRatios } of step.poolOutcomes) {
			matchChance += chance * matchPool(pool, qualityRatios);
		}
		for (const { chance, item } of step.namedItemOutcomes) {
			const base = query.bases.find(({ code }) => code === item.baseCode);
			matchChance += base ? chance * getNamedItemMatchChance(base.matcher, item, kill) : 0;
		}
		return matchChance;
	};
}

/**
 * Returns a function that gives the chance of at least one of `targets` in one kill. Every drop
 * figure in the app comes from here. The function caches what kills have in common, so one
 * evaluator should serve a whole ranking.
 */
export function createEvaluator(
	dataset: Dataset,
	targets: DropTarget[],
	settings: DropSettings,
): (kill: Kill) => number {
	const query = createQuery(dataset, targets, settings.magicFind);
	const getContextCache = memoizeByReference((context: DropContext) => ({
		compilePlan: getPlanCompiler(dataset, context, getEffectivePlayerCount(settings)),
		stepMatchersByLevel: new Map<number, StepMatcher>(),
		cowStepMatchersByLevel: new Map<number, StepMatcher>(),
	}));

	return (kill) => {
		const cache = getContextCache(kill.context);
		const stepMatchers = kill.isCow ? cache.cowStepMatchersByLevel : cache.stepMatchersByLevel;
		let matchStep = stepMatchers.get(kill.monsterLevel);
		if (matchStep === undefined) {
			matchStep = createStepMatcher(query, kill);
			stepMatchers.set(kill.monsterLevel, matchStep);
		}
		return evaluatePlan(cache.compilePlan(kill.treasureClass), matchStep);
	};
}
