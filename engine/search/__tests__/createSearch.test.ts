import { createSearch, type SearchFields } from "../createSearch";

const ROWS: SearchFields[] = [
	{ name: "Plain Cap", details: ["Adds 5 fire damage", "Cold Resist +10%"] },
	{ name: "Red Boots", keywords: ["Fire Set"] },
	{
		name: "Wildfire",
		keywords: ["Shield"],
		details: ["Fire Resist +30%", "+10% Faster Cast Rate"],
	},
	{
		name: "Fire's Edge",
		details: ["+20% Faster Cast Rate", "25% Better Chance of Getting Magic Items"],
	},
];

const searchRows = createSearch(
	(rows: SearchFields[]) => rows,
	(row) => row,
);

it.each([
	{
		rule: "ranks names, then keywords, then details",
		query: "fire",
		expected: ["Fire's Edge", "Wildfire", "Red Boots", "Plain Cap"],
	},
	{
		rule: "matches two letters only at the start of a word",
		query: "ed",
		expected: ["Fire's Edge"],
	},
	{ rule: "ignores case and apostrophes", query: "FIRES edge", expected: ["Fire's Edge"] },
	{ rule: "matches a detail as one phrase", query: "fire resist", expected: ["Wildfire"] },
	{ rule: "expands an abbreviation", query: "fcr", expected: ["Wildfire", "Fire's Edge"] },
	{ rule: "matches a number before an abbreviation", query: "20 fcr", expected: ["Fire's Edge"] },
	{
		rule: "translates a player's name for a bonus",
		query: "magic find",
		expected: ["Fire's Edge"],
	},
	{ rule: "matches words in different fields", query: "fcr shield", expected: ["Wildfire"] },
	{ rule: "treats pattern characters as text", query: "[a-z]*", expected: [] },
	{
		rule: "returns every row for a blank query",
		query: "  ",
		expected: ["Plain Cap", "Red Boots", "Wildfire", "Fire's Edge"],
	},
])("$rule", ({ query, expected }) => {
	expect(searchRows(ROWS, query).map(({ name }) => name)).toEqual(expected);
});

it("builds no index for an empty query", () => {
	const getFields = jest.fn((row: SearchFields) => row);

	createSearch((rows: SearchFields[]) => rows, getFields)(ROWS, "");

	expect(getFields).not.toHaveBeenCalled();
});

it("does not match a phrase across two details", () => {
	expect(searchRows([...ROWS, { name: "Damage Cold" }], "damage cold")).toEqual([
		{ name: "Damage Cold" },
	]);
});
