import { catalogueIndex } from "@/data/catalogueIndex";
import { COLD_RUPTURE, HARLEQUIN_CREST } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { importTrackerFinds } from "../importTrackerFinds";
import { readTrackerFinds } from "../readTrackerFinds";

const TRACKER_FIND = { name: "Harlequin Crest", note: "Imported note" };

function createTree(entry: object) {
	return { uniques: { armor: { helm: { elite: { "Harlequin Crest": entry } } } } };
}

function createFacetTree(groupName: string) {
	return {
		uniques: { other: { "rainbow facet (jewel)": { [groupName]: { Light: { wasFound: true } } } } },
	};
}

it.each([
	{ name: "a found flag", json: createTree({ wasFound: true }), expectedIds: [HARLEQUIN_CREST] },
	{ name: "a found count", json: createTree({ wasFound: 3 }), expectedIds: [HARLEQUIN_CREST] },
	{ name: "a count of 0", json: createTree({ wasFound: 0 }), expectedIds: [] },
	{ name: "an untouched entry", json: createTree({}), expectedIds: [] },
	{
		name: "a sync conflict file",
		json: { grailData: createTree({ wasFound: 1 }) },
		expectedIds: [HARLEQUIN_CREST],
	},
	{ name: "a level-up facet", json: createFacetTree("level up"), expectedIds: ["unique-396"] },
	{ name: "a facet without a trigger", json: createFacetTree("all"), expectedIds: [] },
	{
		name: "a d2rHolyGrail file",
		json: { items: { coldrupture: {}, ber: {} }, ethItems: { rainbowfacetcolddeath: {} } },
		expectedIds: [COLD_RUPTURE, "unique-393"],
	},
])("imports $expectedIds from $name", ({ json, expectedIds }) => {
	const { addedEntries } = importTrackerFinds({}, readTrackerFinds(json) ?? []);

	expect(Object.keys(addedEntries)).toEqual(expectedIds);
});

it("rejects a runeword grail", () => {
	expect(readTrackerFinds({ Spirit: { wasFound: 1 } })).toBeNull();
});

it("matches every item of both games by its name", () => {
	const finds = catalogueIndex.items.map(({ name }) => ({ name, note: "" }));

	expect(Object.keys(importTrackerFinds({}, finds).addedEntries)).toEqual(
		catalogueIndex.items.map(({ id }) => id),
	);
});

it("leaves an existing find unchanged", () => {
	const result = importTrackerFinds(createEntries(createFind(HARLEQUIN_CREST)), [TRACKER_FIND]);

	expect(result).toEqual({ addedEntries: {}, alreadyFoundCount: 1, skippedNames: [] });
});

it("keeps the note of an unchecked entry", () => {
	const entries = createEntries(
		createFind(HARLEQUIN_CREST, { found: false, foundAt: null, note: "Mine" }),
	);

	expect(importTrackerFinds(entries, [TRACKER_FIND]).addedEntries).toEqual(
		createEntries(createFind(HARLEQUIN_CREST, { foundAt: null, note: "Mine" })),
	);
});

it("truncates an imported note to 200 characters", () => {
	const { addedEntries } = importTrackerFinds({}, [{ ...TRACKER_FIND, note: "a".repeat(500) }]);

	expect(addedEntries[HARLEQUIN_CREST]?.note).toHaveLength(200);
});

it("matches a former spelling", () => {
	const { addedEntries } = importTrackerFinds({}, [{ name: "Shawdow Dancer", note: "" }]);

	expect(Object.keys(addedEntries)).toEqual(["unique-309"]);
});
