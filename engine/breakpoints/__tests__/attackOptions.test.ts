import { loadDataset } from "@/data/loadDataset";
import { searchAttacks, searchClasses } from "../attackOptions";

const dataset = loadDataset("lod");

it.each(["act 2", "a2 merc", "desert"])("finds the Act II mercenary by '%s'", (query) => {
	expect(searchClasses(dataset, query).map(({ name }) => name)).toEqual(["Desert Mercenary"]);
});

it("has no Warlock in lod", () => {
	expect(searchClasses(dataset, "Warlock")).toEqual([]);
});

it("finds a shared skill record by one of its game skills", () => {
	expect(searchAttacks(dataset, "amazon", "Lightning Fury").map(({ skill }) => skill.id)).toEqual([
		"javelin-throws",
	]);
});
