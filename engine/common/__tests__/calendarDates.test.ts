import { formatRelativeDate, getLocalNoon } from "../calendarDates";

it.each([
	{ date: "2027-01-09", expected: "today" },
	{ date: "2027-01-08", expected: "yesterday" },
	{ date: "2027-01-02", expected: "2 Jan" },
	{ date: "2026-12-31", expected: "31 Dec 2026" },
])("formats $date as $expected on 2027-01-09", ({ date, expected }) => {
	expect(formatRelativeDate(date, "2027-01-09")).toBe(expected);
});

it("converts a date to local noon", () => {
	expect(getLocalNoon("2027-01-09")).toEqual(new Date(2027, 0, 9, 12));
});
