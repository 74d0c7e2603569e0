import { loadDataset } from "@/data/loadDataset";
import { createEntries, createFind } from "@/test/grailFixtures";
import { getFindHistory } from "../findHistory";

const { items } = loadDataset("lod");

function createHistory(...dates: (string | null)[]) {
	const finds = dates.map((foundAt, index) => createFind(`unique-${index}`, { foundAt }));
	return getFindHistory(items, createEntries(...finds), "2027-01-09");
}

it("starts the running total from the undated finds", () => {
	expect(createHistory(null, null, "2027-01-05", "2027-01-01", "2027-01-05").totals).toEqual([
		{ dayIndex: 0, foundCount: 2 },
		{ dayIndex: 1, foundCount: 3 },
		{ dayIndex: 5, foundCount: 5 },
		{ dayIndex: 9, foundCount: 5 },
	]);
});

it("extends the history to a find dated after today", () => {
	expect(createHistory("2027-01-08", "2027-01-10").totals.at(-1)).toEqual({
		dayIndex: 3,
		foundCount: 2,
	});
});

it("counts today and the six days before it as recent", () => {
	expect(createHistory("2027-01-02", "2027-01-03", "2027-01-09").recentCount).toBe(2);
});
