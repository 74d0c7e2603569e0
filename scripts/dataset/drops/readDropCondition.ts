import isEmpty from "lodash/isEmpty";
import type { DropCondition } from "@/data/types/drops";
import { isLadderOnly, isReleased } from "../tables/ladderSeasons";
import { getText, type TableRow } from "../tables/tableRow";

const FIXED_FACTORS: Record<string, DropCondition> = {
	"cond('Difficulty',hell)": { difficulty: "hell" },
	"cond('Desecrated')": { isTerrorized: true },
	"cond('Desecrated')==0": { isTerrorized: false },
	"cond('MonsterTestElite',herald)": { minHeraldTier: 1 },
};

const HERALD_TIER_PATTERN = /^stat\('heraldtier'\.accr\)(==|>|<)(\d+)$/;

function parseFactor(factor: string): DropCondition {
	const fixedCondition = FIXED_FACTORS[factor];
	if (fixedCondition !== undefined) {
		return fixedCondition;
	}
	const [, operator, operand] = HERALD_TIER_PATTERN.exec(factor) ?? [];
	const tier = Number(operand);
	switch (operator) {
		case ">":
			return { minHeraldTier: tier + 1 };
		case "<":
			return { maxHeraldTier: tier - 1 };
		case "==":
			return { minHeraldTier: tier, maxHeraldTier: tier };
		default:
			throw new SyntaxError(`Unknown drop condition "${factor}"`);
	}
}

/** Parses factors joined by `*` (logical and), each optionally in one pair of parentheses. */
function parseExpression(expression: string): DropCondition {
	return expression
		.replace(/[" ]/g, "")
		.split("*")
		.filter((factor) => factor !== "")
		.map((factor) => parseFactor(factor.replace(/^\((.*)\)$/, "$1")))
		.reduce((condition, factor) => ({ ...condition, ...factor }), {});
}

/** Combines the expression in `column` with the row's ladder restriction. */
export function readDropCondition(row: TableRow, column: string): DropCondition | undefined {
	if (!isReleased(row)) {
		throw new RangeError(
			`${row.tableName}["${row.key}"].firstLadderSeason exceeds currentLadderSeason`,
		);
	}
	const condition = parseExpression(getText(row, column));
	if (isLadderOnly(row)) {
		return { ...condition, isLadder: true };
	}
	return isEmpty(condition) ? undefined : condition;
}
