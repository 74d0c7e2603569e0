import type { DropCondition } from "@/data/types/drops";
import type { DropContext } from "../types";

// At most 72 entries: 3 difficulties, 2 flags and 6 herald tiers.
const contextsByKey = new Map<string, DropContext>();

export function getDropContext(fields: Omit<DropContext, "key">): DropContext {
	const key = [fields.difficulty, fields.isTerrorized, fields.isLadder, fields.heraldTier].join();
	const context = contextsByKey.get(key) ?? { ...fields, key };
	contextsByKey.set(key, context);
	return context;
}

export function isConditionMet(
	condition: DropCondition | undefined,
	context: DropContext,
): boolean {
	if (condition === undefined) {
		return true;
	}
	const {
		difficulty = context.difficulty,
		isTerrorized = context.isTerrorized,
		isLadder = context.isLadder,
		minHeraldTier = 0,
		maxHeraldTier = Infinity,
	} = condition;
	return (
		context.difficulty === difficulty &&
		context.isTerrorized === isTerrorized &&
		context.isLadder === isLadder &&
		context.heraldTier >= minHeraldTier &&
		context.heraldTier <= maxHeraldTier
	);
}
