import { loadDataset } from "@/data/loadDataset";
import {
	filterItems,
	NO_ITEM_FILTERS,
	sortItems,
	validateItemFilters,
	type ItemFilters,
} from "../filterItems";

const dataset = loadDataset("lod");

function listNames(searchText: string, filters: Partial<ItemFilters> = {}) {
	return filterItems(dataset, searchText, { ...NO_ITEM_FILTERS, ...filters }).map(
		({ name }) => name,
	);
}

it.each([
	{ searchText: "Gladius", expected: ["Bloodletter"] },
	{ searchText: "shako", expected: ["Harlequin Crest"] },
	{ searchText: "soj", expected: ["The Stone of Jordan"] },
])("finds $expected for “$searchText”", ({ searchText, expected }) => {
	expect(listNames(searchText)).toEqual(expected);
});

it("finds a piece by the name of its set", () => {
	expect(listNames("disciple")).toContain("Laying of Hands");
});

it("includes both ends of the level range", () => {
	expect(listNames("", { slot: "ring", minLevel: 29, maxLevel: 29 })).toEqual([
		"The Stone of Jordan",
	]);
});

it("filters by tier", () => {
	expect(listNames("immortal king", { tier: "elite" })).toEqual([
		"Immortal King's Soul Cage",
		"Immortal King's Stone Crusher",
	]);
});

it("sorts by descending required level", () => {
	const rings = filterItems(dataset, "", { ...NO_ITEM_FILTERS, slot: "ring" });

	expect(sortItems(rings, "levelDescending")[0]?.name).toBe("Wisp Projector");
});

it("accepts equal minimum and maximum levels", () => {
	expect(validateItemFilters({ ...NO_ITEM_FILTERS, minLevel: 30, maxLevel: 30 })).toEqual({});
});
