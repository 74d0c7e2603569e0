import { loadDataset } from "@/data/loadDataset";
import { getMercenary } from "@/data/lookups/mercenaries";
import {
	filterMercenaryRunewords,
	listGearCategories,
	listGearSlots,
	type MercenaryRunewordQuery,
} from "../mercenaryGear";

const ROGUE = "mercenary-act1-fire";
const DESERT_MERCENARY = "mercenary-act2-might";
const IRON_WOLF = "mercenary-act3-cold";
const BASH_BARBARIAN = "mercenary-act5-bash";
const FRENZY_BARBARIAN = "mercenary-act5-frenzy";
const COLOSSUS_BLADE = "7gd";
const MATRIARCHAL_PIKE = "ame";

const dataset = loadDataset("lod");

function listRunewords(mercenaryId: string, query: Partial<MercenaryRunewordQuery> = {}) {
	return filterMercenaryRunewords(dataset, getMercenary(dataset, mercenaryId), {
		searchText: "",
		slot: null,
		isMakeableOnly: false,
		runeCounts: {},
		...query,
	});
}

function findRuneword(mercenaryId: string, runewordName: string) {
	return listRunewords(mercenaryId).find(({ name }) => name === runewordName);
}

it("lists gear categories with weapons first", () => {
	expect(listGearCategories(dataset, getMercenary(dataset, DESERT_MERCENARY))).toEqual([
		"polearm",
		"spear",
		"javelin",
		"helm",
		"circlet",
		"bodyArmor",
	]);
});

it("gives the Iron Wolf a shield slot", () => {
	expect(listGearSlots(dataset, getMercenary(dataset, IRON_WOLF))).toEqual([
		"weapon",
		"shield",
		"helm",
		"armor",
	]);
});

describe("filterMercenaryRunewords", () => {
	it.each([
		{ mercenaryId: ROGUE, name: "Insight", expectedBases: ["Bow"] },
		{ mercenaryId: DESERT_MERCENARY, name: "Insight", expectedBases: ["Polearm"] },
		{ mercenaryId: IRON_WOLF, name: "Spirit", expectedBases: ["One-handed sword", "Shield"] },
		{ mercenaryId: BASH_BARBARIAN, name: "Spirit", expectedBases: ["Sword"] },
	])("limits $name to $expectedBases for $mercenaryId", ({ mercenaryId, name, expectedBases }) => {
		expect(findRuneword(mercenaryId, name)?.bases).toEqual(expectedBases);
	});

	it.each([
		{ mercenaryId: DESERT_MERCENARY, name: "Grief" },
		{ mercenaryId: IRON_WOLF, name: "Exile" },
		{ mercenaryId: BASH_BARBARIAN, name: "Rhyme" },
	])("omits $name for $mercenaryId", ({ mercenaryId, name }) => {
		expect(findRuneword(mercenaryId, name)).toBeUndefined();
	});

	it("allows a two-handed sword for the Bash Barbarian", () => {
		expect(findRuneword(BASH_BARBARIAN, "Grief")?.baseCodes).toContain(COLOSSUS_BLADE);
	});

	it("rejects a two-handed sword for the Frenzy Barbarian", () => {
		expect(findRuneword(FRENZY_BARBARIAN, "Grief")?.baseCodes).not.toContain(COLOSSUS_BLADE);
	});

	it("rejects an Amazon spear for the Desert Mercenary", () => {
		expect(findRuneword(DESERT_MERCENARY, "Infinity")?.baseCodes).not.toContain(MATRIARCHAL_PIKE);
	});

	it("keeps only the bases of the chosen slot", () => {
		expect(listRunewords(ROGUE, { searchText: "fortitude", slot: "armor" })).toMatchObject([
			{ bases: ["Body armor"] },
		]);
	});

	it("keeps only makeable runewords", () => {
		const runewords = listRunewords(ROGUE, {
			isMakeableOnly: true,
			runeCounts: { r05: 1, r07: 1 },
		});

		expect(runewords).toMatchObject([{ name: "Stealth" }]);
	});
});
