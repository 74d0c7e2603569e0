import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import type { StatLine } from "@/data/types/catalogue";
import type { GameTables } from "../tables/gameTables";
import { getNumber, type TableRow } from "../tables/tableRow";
import type { ItemLimits } from "./applyPropertyFunction";
import { combineStats, mergeEqualStats, type CombinedStats } from "./combineStats";
import { describeStat, type StatDescription } from "./describeStat";
import { expandProperties } from "./expandProperties";
import { createStatLine, fillTemplate } from "./fillTemplate";
import type { Property } from "./properties";
import { ETHEREAL_STAT, SOCKETS_STAT, type Stat } from "./stat";

const DEFAULT_LIMITS: ItemLimits = { maxSockets: 6, minItemLevel: 1 };

function sortInGameOrder(gameTables: GameTables, lines: CombinedStats[]): CombinedStats[] {
	const getStatRow = ({ stats }: CombinedStats): TableRow =>
		gameTables.getRow("itemstatcost", "Stat", stats[0].name);
	return sortBy(lines, [
		(line) => -getNumber(getStatRow(line), "descpriority"),
		(line) => getNumber(getStatRow(line), "*ID"),
		(line) => line.stats[0].parameter,
		(line) => line.stats[0].skillLevel?.min,
	]);
}

function describeStats(gameTables: GameTables, stats: Stat[]): StatDescription[] {
	const combinedLines = combineStats(gameTables, stats);
	const singleStats = difference(
		stats,
		combinedLines.flatMap((line) => line.stats),
	);
	const singleLines = singleStats.flatMap((stat): CombinedStats[] => {
		const description = describeStat(gameTables, stat);
		return description === null ? [] : [{ ...description, stats: [stat] }];
	});
	return sortInGameOrder(gameTables, [...combinedLines, ...singleLines]);
}

function describeChoice(
	gameTables: GameTables,
	members: Property[],
	limits: ItemLimits,
): StatDescription {
	const options = members
		.flatMap((member) => describeProperties(gameTables, [member], limits))
		.map((description) => description.markedText);
	return { markedText: `One of: ${options.join(" or ")}`, value: null };
}

function describeProperties(
	gameTables: GameTables,
	properties: Property[],
	limits: ItemLimits,
): StatDescription[] {
	const { stats: unmergedStats, choices } = expandProperties(gameTables, properties, limits);
	const stats = mergeEqualStats(unmergedStats);
	const etherealStats = stats.filter((stat) => stat.name === ETHEREAL_STAT);
	const socketStats = stats.filter((stat) => stat.name === SOCKETS_STAT);

	return [
		...describeStats(gameTables, difference(stats, etherealStats, socketStats)),
		...choices.map((members) => describeChoice(gameTables, members, limits)),
		...etherealStats.map(() => ({ markedText: gameTables.getString("strethereal"), value: null })),
		...socketStats.map(({ value }) => ({
			markedText: fillTemplate(gameTables.getString("Socketable"), value),
			value,
		})),
	];
}

/** Returns the lines that the game shows for `properties`, in the game's order. */
export function buildStatLines(
	gameTables: GameTables,
	properties: Property[],
	limits = DEFAULT_LIMITS,
): StatLine[] {
	return describeProperties(gameTables, properties, limits).map(({ markedText, value }) =>
		createStatLine(markedText, value),
	);
}
