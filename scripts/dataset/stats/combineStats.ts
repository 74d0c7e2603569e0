import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";
import type { NumberRange } from "@/data/types/game";
import type { GameTables } from "../tables/gameTables";
import { getText } from "../tables/tableRow";
import type { StatDescription } from "./describeStat";
import { fillTemplate } from "./fillTemplate";
import { createRange, mapRange, type Stat } from "./stat";

const FRAMES_PER_SECOND = 25;
const POISON_LENGTH_STAT = "poisonlength";

const DAMAGE_PAIRS = [
	{ minName: "mindamage", maxName: "maxdamage", templateKey: "strModMinDamage" },
	{ minName: "firemindam", maxName: "firemaxdam", templateKey: "strModFireDamage" },
	{ minName: "lightmindam", maxName: "lightmaxdam", templateKey: "strModLightningDamage" },
	{ minName: "coldmindam", maxName: "coldmaxdam", templateKey: "strModColdDamage" },
	{ minName: "magicmindam", maxName: "magicmaxdam", templateKey: "strModMagicDamage" },
	{ minName: "poisonmindam", maxName: "poisonmaxdam", templateKey: "strModPoisonDamage" },
];

const STAT_GROUPS = [
	["coldresist", "lightresist", "fireresist", "poisonresist"],
	["strength", "dexterity", "vitality", "energy"],
];

/** One line that stands for all of `stats`. It sorts as the first of them. */
export interface CombinedStats extends StatDescription {
	stats: [Stat, ...Stat[]];
}

/** Poison lengths are averaged; every other stat is summed. */
function getTotalValue(name: string, values: NumberRange[]): NumberRange {
	if (name === POISON_LENGTH_STAT) {
		return createRange(Math.floor(meanBy(values, "max")));
	}
	return createRange(sumBy(values, "min"), sumBy(values, "max"));
}

/** Merges the stats that differ only in value, and drops those that total 0. */
export function mergeEqualStats(stats: Stat[]): Stat[] {
	const statsByIdentity = groupBy(stats, (stat) => JSON.stringify({ ...stat, value: null }));
	return Object.values(statsByIdentity)
		.flatMap((equalStats) => {
			const values = equalStats.map((stat) => stat.value);
			return equalStats
				.slice(0, 1)
				.map((stat) => ({ ...stat, value: getTotalValue(stat.name, values) }));
		})
		.filter(({ value }) => value.min !== 0 || value.max !== 0);
}

function findStat(stats: Stat[], name: string): Stat | undefined {
	return stats.find((stat) => stat.name === name);
}

/** Poison stats store 256ths of a point per frame. */
function getDamage(stat: Stat, poisonFrames: number): NumberRange {
	return stat.name.startsWith("poison")
		? mapRange(stat.value, (rate) => Math.floor((rate * poisonFrames + 128) / 256))
		: stat.value;
}

function combineDamagePairs(gameTables: GameTables, stats: Stat[]): CombinedStats[] {
	const poisonFrames = findStat(stats, POISON_LENGTH_STAT)?.value.max ?? 0;
	const poisonSeconds = createRange(Math.floor(poisonFrames / FRAMES_PER_SECOND));

	return DAMAGE_PAIRS.flatMap(({ minName, maxName, templateKey }): CombinedStats[] => {
		const minStat = findStat(stats, minName);
		const maxStat = findStat(stats, maxName);
		if (minStat === undefined || maxStat === undefined) {
			return [];
		}
		if (minName === "mindamage" && minStat.value.min >= maxStat.value.min) {
			return [];
		}
		const minDamage = getDamage(minStat, poisonFrames);
		const maxDamage = getDamage(maxStat, poisonFrames);
		const isFixedDamage = minDamage.min === minDamage.max && isEqual(minDamage, maxDamage);
		const markedText = isFixedDamage
			? fillTemplate(gameTables.getString(templateKey), minDamage, poisonSeconds)
			: fillTemplate(
					gameTables.getString(`${templateKey}Range`),
					minDamage,
					maxDamage,
					poisonSeconds,
				);
		return [{ stats: [minStat, maxStat], markedText, value: null }];
	});
}

function combineStatGroups(gameTables: GameTables, stats: Stat[]): CombinedStats[] {
	return STAT_GROUPS.flatMap((names): CombinedStats[] => {
		const [first, ...others] = names.flatMap((name) => findStat(stats, name) ?? []);
		const isComplete = first !== undefined && others.length === names.length - 1;
		if (!isComplete || others.some((stat) => !isEqual(stat.value, first.value))) {
			return [];
		}
		const statRow = gameTables.getRow("itemstatcost", "Stat", first.name);
		const markedText = fillTemplate(
			gameTables.getString(getText(statRow, "dgrpstrpos")),
			first.value,
		);
		return [{ stats: [first, ...others], markedText, value: first.value }];
	});
}

/** Finds the damage pairs, and the equal resistances or attributes, that share one line. */
export function combineStats(gameTables: GameTables, stats: Stat[]): CombinedStats[] {
	return [...combineDamagePairs(gameTables, stats), ...combineStatGroups(gameTables, stats)];
}
