import memoize from "lodash/memoize";

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const DATE_STYLES = {
	long: { day: "numeric", month: "long", year: "numeric" },
	short: { day: "numeric", month: "short", year: "numeric" },
	shortWithoutYear: { day: "numeric", month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const getDateFormatter = memoize(
	(style: DateStyle) =>
		new Intl.DateTimeFormat("en-GB", { ...DATE_STYLES[style], timeZone: "UTC" }),
);

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
	const year = String(instant.getFullYear()).padStart(4, "0");
	const month = String(instant.getMonth() + 1).padStart(2, "0");
	const day = String(instant.getDate()).padStart(2, "0");
	return `${year}-${month}-${day}`;
}

/** Noon, not midnight: a daylight saving change can skip midnight. */
export function getLocalNoon(date: CalendarDate): Date {
	return new Date(`${date}T12:00:00`);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
	return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function formatDate(date: CalendarDate, style: DateStyle): string {
	return getDateFormatter(style).format(Date.parse(date));
}

/** Returns "today", "yesterday", "6 Jan", or "6 Jan 2026" for another year. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
	const dayCount = countDaysBetween(date, today);
	if (dayCount === 0) {
		return "today";
	}
	if (dayCount === 1) {
		return "yesterday";
	}
	const isSameYear = date.slice(0, 4) === today.slice(0, 4);
	return formatDate(date, isSameYear ? "shortWithoutYear" : "short");
}
