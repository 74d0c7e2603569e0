import { loadDataset } from "@/data/loadDataset";
import { NO_ITEM_FILTERS } from "@/engine/items/filterItems";
import { HARLEQUIN_CREST, LATENT_COLD_RUPTURE, TAL_RASHAS_GUARDIANSHIP } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { getToggledEntry, truncateNote } from "../grailEntries";
import { getPercentComplete, getProgress, listGrailItems } from "../grailProgress";
import { filterGrailSections } from "../grailSections";

const ALL_ITEMS = { status: "all", kind: null, searchText: "", filters: NO_ITEM_FILTERS } as const;

it("keeps the note and clears the date when an entry is unchecked", () => {
	const entry = getToggledEntry(createFind(HARLEQUIN_CREST, { note: "Run 212" }), "2027-01-09");

	expect(entry).toEqual({ itemId: HARLEQUIN_CREST, found: false, foundAt: null, note: "Run 212" });
});

it("truncates a note without splitting an emoji", () => {
	expect(truncateNote(`a${"🎉".repeat(300)}`)).toBe(`a${"🎉".repeat(199)}`);
});

it("does not count a find from the other game", () => {
	const entries = createEntries(createFind(HARLEQUIN_CREST), createFind(LATENT_COLD_RUPTURE));

	expect(getProgress(listGrailItems(loadDataset("lod")), entries)).toEqual({
		foundCount: 1,
		totalCount: 512,
	});
});

it("reads 99% while one item is missing", () => {
	expect(getPercentComplete({ foundCount: 511, totalCount: 512 })).toBe(99);
});

it.each([
	{ ruleset: "lod", expected: 512 },
	{ ruleset: "rotw", expected: 538 },
] as const)(
	"puts each of the $expected grail items of $ruleset in one section",
	({ ruleset, expected }) => {
		const sections = filterGrailSections(loadDataset(ruleset), {}, ALL_ITEMS);

		expect(sections.flatMap(({ matchingItems }) => matchingItems)).toHaveLength(expected);
	},
);

it("intersects the Missing filter with a search", () => {
	const entries = createEntries(createFind(TAL_RASHAS_GUARDIANSHIP));

	const sections = filterGrailSections(loadDataset("lod"), entries, {
		...ALL_ITEMS,
		status: "missing",
		searchText: "tal rasha",
	});

	expect(sections.flatMap(({ matchingItems }) => matchingItems.map(({ id }) => id))).toEqual([
		"set-76",
		"set-77",
		"set-78",
		"set-80",
	]);
});
