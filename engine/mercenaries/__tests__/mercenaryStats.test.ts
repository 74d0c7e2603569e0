import { loadDataset } from "@/data/loadDataset";
import { getMercenary } from "@/data/lookups/mercenaries";
import {
	calculateMercenaryStats,
	getMercenaryLevelRange,
	listMercenarySkills,
} from "../mercenaryStats";

const dataset = loadDataset("lod");
const prayerMercenary = getMercenary(dataset, "mercenary-act2-prayer");
const mightMercenary = getMercenary(dataset, "mercenary-act2-might");

it("offers levels from the first bracket to 98", () => {
	expect(getMercenaryLevelRange(mightMercenary)).toEqual({ min: 43, max: 98 });
});

it.each([
	{ level: 42, expectedGain: 15 },
	{ level: 43, expectedGain: 25 },
	{ level: 74, expectedGain: 25 },
	{ level: 75, expectedGain: 40 },
])("gains $expectedGain life per level at level $level", ({ level, expectedGain }) => {
	expect(calculateMercenaryStats(prayerMercenary, level).bracket.hpPerLevel).toBe(expectedGain);
});

it("rounds a fractional gain down", () => {
	// 57 at level 9, plus 1.75.
	expect(calculateMercenaryStats(prayerMercenary, 10).strength).toBe(58);
});

it.each([8, 99, 50.5, NaN])("rejects level %p", (level) => {
	expect(() => calculateMercenaryStats(prayerMercenary, level)).toThrow(
		"level must be an integer from 9 to 98",
	);
});

it("marks the aura among the skills", () => {
	expect(listMercenarySkills(mightMercenary, "hell")).toMatchObject([
		{ skill: "Jab", isAura: false },
		{ skill: "Might", isAura: true },
	]);
});

it("lists no skills for a difficulty that does not offer the mercenary", () => {
	expect(listMercenarySkills(mightMercenary, "normal")).toEqual([]);
});
