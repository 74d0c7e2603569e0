import { DATASET_VERSION } from "@/data/datasetVersion";
import backupV1 from "@/test/fixtures/backup-v1.json";
import { HARLEQUIN_CREST, SPIRIT, STONE_OF_JORDAN, TAL_RASHAS_GUARDIANSHIP } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { parseBackup, serializeBackup } from "../backupFile";

const V1_TEXT = JSON.stringify(backupV1, null, 2);

const V1_CONTENT = {
	runeCounts: { r05: 1, r07: 2, r30: 1 },
	grailEntries: createEntries(
		createFind(TAL_RASHAS_GUARDIANSHIP, { foundAt: null }),
		createFind(STONE_OF_JORDAN, { found: false, foundAt: null, note: "Traded away" }),
		createFind(HARLEQUIN_CREST, { note: "Méphisto, run 212 🎉" }),
	),
	favouriteIds: [SPIRIT],
	settings: { ruleset: "rotw", appearance: "dark" } as const,
};

function parseChangedBackup(changes: object) {
	return parseBackup(JSON.stringify({ ...backupV1, ...changes }));
}

it("writes the version 1 format", () => {
	expect(JSON.parse(serializeBackup(V1_CONTENT, new Date(backupV1.exportedAt)))).toEqual({
		...backupV1,
		datasetVersion: DATASET_VERSION,
	});
});

it.each([
	{ variant: "as it was exported", text: V1_TEXT },
	{ variant: "with a byte order mark", text: `\uFEFF${V1_TEXT}` },
	{ variant: "with CRLF line endings", text: V1_TEXT.replaceAll("\n", "\r\n") },
	{
		variant: "with reordered keys and tabs",
		text: JSON.stringify(Object.fromEntries(Object.entries(backupV1).reverse()), null, "\t"),
	},
	{ variant: "with a space in its timestamp", text: V1_TEXT.replace("06T12", "06 12") },
	{ variant: "with an unknown field", text: JSON.stringify({ ...backupV1, comment: "mine" }) },
	{
		variant: "with a timestamp in foundAt",
		text: V1_TEXT.replace("2027-01-02", "2027-01-02T23:30:00-08:00"),
	},
])("opens a version 1 backup $variant", ({ text }) => {
	expect(parseBackup(text)).toEqual({
		status: "valid",
		content: V1_CONTENT,
		exportedAt: new Date("2027-01-06T12:00:00Z"),
		skippedIdCount: 0,
	});
});

it("accepts a backup without settings", () => {
	expect(parseChangedBackup({ settings: undefined })).toHaveProperty("content.settings", {});
});

it("skips and counts unknown ids", () => {
	const result = parseChangedBackup({
		stash: { counts: { ...backupV1.stash.counts, r99: 1 } },
		grail: [...backupV1.grail, createFind("unique-9999")],
		favourites: [SPIRIT, "runeword-9999"],
	});

	expect(result).toEqual(expect.objectContaining({ content: V1_CONTENT, skippedIdCount: 3 }));
});

it("keeps the found one of two entries for an item", () => {
	const grail = [createFind(HARLEQUIN_CREST), createFind(HARLEQUIN_CREST, { found: false })];

	expect(parseChangedBackup({ grail })).toHaveProperty(
		["content", "grailEntries", HARLEQUIN_CREST, "found"],
		true,
	);
});

it.each([
	{ text: "", expectedStatus: "malformedJson" },
	{ text: V1_TEXT.slice(0, 100), expectedStatus: "malformedJson" },
	{ text: "null", expectedStatus: "notBackup" },
	{ text: '{"uniques":{}}', expectedStatus: "trackerFile" },
	{ text: '{"schemaVersion":2}', expectedStatus: "unsupportedVersion" },
])("rejects text $# as $expectedStatus", ({ text, expectedStatus }) => {
	expect(parseBackup(text).status).toBe(expectedStatus);
});

it.each([
	{ changes: { grail: undefined }, expectedPath: "grail" },
	{ changes: { exportedAt: "soon" }, expectedPath: "exportedAt" },
	{ changes: { stash: { counts: { r01: 100 } } }, expectedPath: "stash.counts.r01" },
	{ changes: { stash: { counts: { r02: 1.5 } } }, expectedPath: "stash.counts.r02" },
	{
		changes: { grail: [createFind(HARLEQUIN_CREST, { foundAt: "2027-02-30" })] },
		expectedPath: "grail.0.foundAt",
	},
	{
		changes: { grail: [createFind(HARLEQUIN_CREST, { note: "a".repeat(201) })] },
		expectedPath: "grail.0.note",
	},
])("rejects an invalid $expectedPath", ({ changes, expectedPath }) => {
	expect(parseChangedBackup(changes)).toMatchObject({ status: "invalidField", path: expectedPath });
});

it("removes a repeated favourite", () => {
	expect(parseChangedBackup({ favourites: [SPIRIT, SPIRIT] })).toHaveProperty(
		"content.favouriteIds",
		[SPIRIT],
	);
});
