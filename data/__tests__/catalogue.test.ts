import { SPIRIT } from "@/test/gameIds";
import { loadDataset } from "../loadDataset";
import { getItem, getRuneword } from "../lookups/catalogue";

const dataset = loadDataset("lod");

it("gives Spirit level 25 and no ladder restriction", () => {
	expect(getRuneword(dataset, SPIRIT)).toMatchObject({ reqLevel: 25, ladderOnly: false });
});

it.each([
	{ name: "Infinity", expected: ["Polearms", "Spears"] },
	{ name: "Plague", expected: ["Swords", "Daggers", "Claws"] },
])("allows $name in $expected", ({ name, expected }) => {
	expect(dataset.runewords.find((runeword) => runeword.name === name)?.bases).toEqual(expected);
});

it("names the eight Rainbow Facets differently", () => {
	const names = dataset.items
		.map(({ name }) => name)
		.filter((name) => name.startsWith("Rainbow Facet"));

	expect(new Set(names).size).toBe(8);
});

it("uses the display name, not the internal spelling", () => {
	expect(getItem(dataset, "set-102").name).toBe("Haemosu's Adamant");
});

it("throws for an unknown id", () => {
	expect(() => getItem(dataset, "unique-9999")).toThrow(
		'Unknown item "unique-9999" in ruleset lod',
	);
});
