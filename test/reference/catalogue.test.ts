import countBy from "lodash/countBy";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { loadDataset } from "@/data/loadDataset";
import { getArea } from "@/data/lookups/areas";
import { getBaseItem, getItem, getItemSet, getRune, getRuneword } from "@/data/lookups/catalogue";
import { getMercenary } from "@/data/lookups/mercenaries";
import { ACCESSORY_SLOTS, type Runeword } from "@/data/types/catalogue";
import type { Dataset } from "@/data/types/dataset";
import { filterAreas, NO_AREA_FILTERS } from "@/engine/areas/filterAreas";
import { importTrackerFinds } from "@/engine/backup/importTrackerFinds";
import { readTrackerFinds } from "@/engine/backup/readTrackerFinds";
import { parseJson } from "@/engine/common/parseJson";
import { calculateMercenaryStats, listMercenarySkills } from "@/engine/mercenaries/mercenaryStats";
import { filterRecipes } from "@/engine/recipes/filterRecipes";
import { catalogueReference, testEachRecord, totalCases } from "./catalogueCases";
import { readReferenceFile } from "./referenceFiles";

function getStatTexts(stats: Runeword["stats"]) {
	return mapValues(stats, (lines) => lines?.map((line) => line.text));
}

function calculateTotals(dataset: Dataset): Record<string, unknown> {
	const uniqueItems = dataset.items.filter((item) => item.kind === "unique");
	const recipes = filterRecipes(dataset, "", null);
	const level85Areas = filterAreas(dataset, "", { ...NO_AREA_FILTERS, isLevel85Only: true });
	return {
		uniqueItems: uniqueItems.length,
		grailUniqueItems: uniqueItems.filter((item) => item.inGrail).length,
		setItems: dataset.items.filter((item) => item.kind === "set").length,
		sets: dataset.sets.length,
		runewords: dataset.runewords.length,
		ladderOnlyRunewords: dataset.runewords
			.filter((runeword) => runeword.ladderOnly)
			.map((runeword) => runeword.name)
			.sort(),
		runes: dataset.runes.length,
		baseItems: dataset.baseItems.filter(({ slot }) => !ACCESSORY_SLOTS.includes(slot)).length,
		areas: dataset.areas.length,
		hellLevel85AreaIds: level85Areas.map((area) => area.id),
		mercenaries: dataset.mercenaries.length,
		recipes: recipes.length,
		recipesByGroup: countBy(recipes, "group"),
	};
}

it.each(totalCases)("$ruleset total of $name", ({ ruleset, name, expected }) => {
	expect(calculateTotals(loadDataset(ruleset))[name]).toEqual(expected);
});

testEachRecord(
	catalogueReference.runes,
	"$ruleset rune $expected.name",
	({ ruleset, expected }) => {
		const rune = getRune(loadDataset(ruleset), expected.code);

		expect({ ...rune, stats: getStatTexts(rune.stats) }).toMatchObject(expected);
	},
);

testEachRecord(
	catalogueReference.runewords,
	"$ruleset runeword $expected.name",
	({ ruleset, expected }) => {
		const dataset = loadDataset(ruleset);
		const runeword = getRuneword(dataset, expected.id);

		expect({
			...runeword,
			runes: runeword.runes.map((code) => getRune(dataset, code).name),
			baseItemCount: runeword.baseCodes.length,
			stats: getStatTexts(runeword.stats),
		}).toMatchObject({ ...expected, baseItemCount: expected.baseItemCount[ruleset] });
		expect(getStatTexts(runeword.stats)).toEqual(expected.stats);
	},
);

testEachRecord(
	catalogueReference.items,
	"$ruleset item $expected.name",
	({ ruleset, expected }) => {
		const dataset = loadDataset(ruleset);
		const item = getItem(dataset, expected.id);

		expect({ ...item, baseName: getBaseItem(dataset, item.baseCode).name }).toMatchObject(expected);
	},
);

testEachRecord(catalogueReference.sets, "$ruleset set $expected.name", ({ ruleset, expected }) => {
	expect(getItemSet(loadDataset(ruleset), expected.name)).toEqual(expected);
});

testEachRecord(
	catalogueReference.baseItems,
	"$ruleset base item $expected.name",
	({ ruleset, expected }) => {
		expect(getBaseItem(loadDataset(ruleset), expected.code)).toMatchObject(expected);
	},
);

testEachRecord(
	catalogueReference.areas,
	"$ruleset area $expected.name",
	({ ruleset, expected }) => {
		expect(getArea(loadDataset(ruleset), expected.id)).toMatchObject(expected);
	},
);

testEachRecord(
	catalogueReference.mercenaries,
	"$ruleset mercenary $expected.id hired in $expected.hireDifficulty at level $expected.level",
	({
		ruleset,
		expected: { id, hireDifficulty, level, skills: expectedSkills, ...expectedStats },
	}) => {
		const mercenary = getMercenary(loadDataset(ruleset), id);

		const stats = calculateMercenaryStats(mercenary, level);
		const skillNames = listMercenarySkills(mercenary, hireDifficulty).map(({ skill }) => skill);

		expect(stats).toMatchObject(expectedStats);
		expect(pick(stats.skills, skillNames)).toEqual(expectedSkills);
	},
);

testEachRecord(
	catalogueReference.recipes,
	"$ruleset recipe $expected.id",
	({ ruleset, expected }) => {
		const recipes = filterRecipes(loadDataset(ruleset), "", null);

		expect(recipes.find(({ id }) => id === expected.id)).toMatchObject(expected);
	},
);

it("imports the sample file of another tracker", () => {
	const { file, foundIds, ...expected } = catalogueReference.grailImport;

	const finds = readTrackerFinds(parseJson(readReferenceFile(file))) ?? [];
	const { addedEntries, skippedNames } = importTrackerFinds({}, finds);

	const addedIds = Object.keys(addedEntries);
	expect(new Set(addedIds)).toEqual(new Set(foundIds));
	expect({
		foundUniqueCount: addedIds.filter((id) => id.startsWith("unique-")).length,
		foundSetCount: addedIds.filter((id) => id.startsWith("set-")).length,
		notes: pickBy(mapValues(addedEntries, ({ note }) => note)),
		skippedNames,
	}).toEqual(expected);
});
