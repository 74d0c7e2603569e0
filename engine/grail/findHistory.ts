import countBy from "lodash/countBy";
import orderBy from "lodash/orderBy";
import union from "lodash/union";
import type { Item } from "@/data/types/catalogue";
import { countDaysBetween, type CalendarDate } from "../common/calendarDates";
import type { GrailEntries } from "./grailEntries";
import { getProgress } from "./grailProgress";

export const RECENT_DAY_COUNT = 7;

interface DatedFind {
	item: Item;
	foundAt: CalendarDate;
}

/** The running total at the end of a day. Day 1 has the first dated find. */
interface DailyTotal {
	dayIndex: number;
	foundCount: number;
}

export interface FindHistory {
	foundCount: number;
	undatedCount: number;
	/** Finds in the last `RECENT_DAY_COUNT` days, today included. */
	recentCount: number;
	/** Newest first. */
	datedFinds: DatedFind[];
	firstDate: CalendarDate | null;
	/** The `dayIndex` of the last total. */
	dayCount: number;
	/** Day 0 with the undated finds, each day with a find, and today. */
	totals: DailyTotal[];
}

function listDatedFinds(items: Item[], entries: GrailEntries): DatedFind[] {
	const finds = items.flatMap((item) => {
		const entry = entries[item.id];
		return entry?.found && entry.foundAt !== null ? { item, foundAt: entry.foundAt } : [];
	});
	return orderBy(finds, ({ foundAt }) => foundAt, "desc");
}

export function getFindHistory(
	items: Item[],
	entries: GrailEntries,
	today: CalendarDate,
): FindHistory {
	const { foundCount } = getProgress(items, entries);
	const datedFinds = listDatedFinds(items, entries);
	const undatedCount = foundCount - datedFinds.length;
	const firstDate = datedFinds.at(-1)?.foundAt ?? null;
	const findCountsByDate = countBy(datedFinds, ({ foundAt }) => foundAt);
	// A change of time zone can put a find after today, so today is not always the last date.
	const dates = union([today], Object.keys(findCountsByDate)).sort();

	let total: DailyTotal = { dayIndex: 0, foundCount: undatedCount };
	const totals = [total];
	for (const date of dates) {
		total = {
			dayIndex: countDaysBetween(dates[0] ?? today, date) + 1,
			foundCount: total.foundCount + (findCountsByDate[date] ?? 0),
		};
		totals.push(total);
	}

	const recentFinds = datedFinds.filter(
		({ foundAt }) => countDaysBetween(foundAt, today) < RECENT_DAY_COUNT,
	);
	return {
		foundCount,
		undatedCount,
		recentCount: recentFinds.length,
		datedFinds,
		firstDate,
		dayCount: total.dayIndex,
		totals,
	};
}
