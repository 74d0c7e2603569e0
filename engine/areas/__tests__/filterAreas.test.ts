import { loadDataset } from "@/data/loadDataset";
import { filterAreas, groupAreas, NO_AREA_FILTERS, type AreaFilters } from "../filterAreas";

const dataset = loadDataset("lod");

function findAreaNames(searchText: string, filters: Partial<AreaFilters> = {}) {
	return filterAreas(dataset, searchText, { ...NO_AREA_FILTERS, ...filters }).map(
		({ name }) => name,
	);
}

describe("filterAreas", () => {
	it("returns search results in game order", () => {
		expect(findAreaNames("sanctuary")).toEqual(["Arcane Sanctuary", "The Chaos Sanctuary"]);
	});

	it("finds an area by one of its monsters", () => {
		expect(findAreaNames("pindle")).toEqual(["Nihlathak's Temple"]);
	});

	it("ignores monsters when an area's name matches", () => {
		expect(findAreaNames("pit")).not.toContain("Jail Level 2");
	});

	it("does not read the number of an act as part of a name", () => {
		expect(findAreaNames("act 1")).not.toContain("Maggot Lair Level 1");
	});

	it("keeps only level 85 areas", () => {
		expect(findAreaNames("maggot lair", { isLevel85Only: true })).toEqual(["Maggot Lair Level 3"]);
	});

	it("does not count a level 87 area as level 85", () => {
		expect(findAreaNames("arreat summit", { isLevel85Only: true })).toEqual([]);
	});

	it("hides an area that has the excluded immunity", () => {
		expect(findAreaNames("mausoleum", { excludedImmunity: "lightning" })).toEqual([]);
	});

	it("keeps an area that has only other immunities", () => {
		expect(findAreaNames("mausoleum", { excludedImmunity: "cold" })).toEqual(["Mausoleum"]);
	});
});

describe("groupAreas", () => {
	it("returns one section per act", () => {
		const sections = groupAreas(dataset.areas, "act");

		expect(sections.map(({ title }) => title)).toEqual([
			"Act I",
			"Act II",
			"Act III",
			"Act IV",
			"Act V",
		]);
	});

	it("orders Hell levels from the highest down", () => {
		const sections = groupAreas(dataset.areas, "hellLevel").slice(0, 3);

		expect(sections.map(({ title }) => title)).toEqual(["Level 87", "Level 85", "Level 84"]);
	});
});
