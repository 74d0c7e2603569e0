import { loadDataset } from "@/data/loadDataset";
import { EL, ETH, SPIRIT, TAL } from "@/test/gameIds";
import {
	filterRunewords,
	NO_RUNEWORD_FILTERS,
	type RunewordFilters,
	type RunewordSort,
} from "../filterRunewords";

function listNames(
	searchText: string,
	filters: Partial<RunewordFilters> = {},
	sort: RunewordSort = "level",
) {
	const runewords = filterRunewords(loadDataset("rotw"), {
		searchText,
		filters: { ...NO_RUNEWORD_FILTERS, ...filters },
		sort,
		runeCounts: { [TAL]: 1, [ETH]: 1 },
		favouriteIds: [SPIRIT],
	});
	return runewords.map(({ name }) => name);
}

it.each<{ filters: Partial<RunewordFilters>; expected: string[] }>([
	{ filters: { maxLevel: 13 }, expected: ["Nadir", "Steel"] },
	{ filters: { sockets: 4, baseCategory: "shield" }, expected: ["Spirit", "Phoenix"] },
	{ filters: { isLadderOnly: true }, expected: ["Eternity"] },
	{ filters: { isMakeableOnly: true }, expected: ["Stealth"] },
	{ filters: { isFavouritesOnly: true }, expected: ["Spirit"] },
])("filters by $filters", ({ filters, expected }) => {
	expect(listNames("", filters)).toEqual(expected);
});

it("applies the rune filter to the first rune", () => {
	expect(listNames("", { runeCode: EL })).toHaveLength(9);
});

it("includes runewords for any weapon under swords", () => {
	expect(listNames("", { baseCategory: "sword" })).toContain("Call to Arms");
});

it("excludes a category whose bases have too few sockets", () => {
	expect(listNames("", { baseCategory: "grimoire" })).not.toContain("Spirit");
});

it("sorts by name", () => {
	expect(listNames("", {}, "name")[0]).toBe("Ancients' Pledge");
});

it.each([
	{ searchText: "cta", expected: "Call to Arms" },
	{ searchText: "HOTO", expected: "Heart of the Oak" },
	{ searchText: "botd", expected: "Breath of the Dying" },
	{ searchText: "coh", expected: "Chains of Honor" },
	{ searchText: "ancient’s pledge", expected: "Ancients' Pledge" },
	{ searchText: "jah ith ber", expected: "Enigma" },
	{ searchText: "hustle", expected: "Hysteria" },
	{ searchText: "meditation", expected: "Insight" },
])("ranks $expected first for “$searchText”", ({ searchText, expected }) => {
	expect(listNames(searchText)[0]).toBe(expected);
});

it("includes runewords for one weapon type under any weapon", () => {
	expect(listNames("", { baseCategory: "anyWeapon", maxLevel: 19 })).toEqual([
		"Steel",
		"Malice",
		"Leaf",
	]);
});

it("ranks an abbreviated bonus above keywords that start with its letters", () => {
	expect(listNames("bo").slice(0, 2)).toEqual(["Bone", "Call to Arms"]);
});

it.each(["monarch", "weapon", "4 sockets", "4os", "amn rune"])(
	"finds Spirit for “%s”",
	(searchText) => {
		expect(listNames(searchText)).toContain("Spirit");
	},
);

it("does not match the rune Ber in the base Berserker Axe", () => {
	expect(listNames("ber")).not.toContain("Steel");
});
