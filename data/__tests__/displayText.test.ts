import recipeFacts from "@/scripts/dataset/facts/cube-recipes.json";
import { loadDataset } from "../loadDataset";
import type { Dataset } from "../types/dataset";
import { RULESETS } from "../types/game";

interface DisplayText {
	path: string;
	text: string;
}

/**
 * A string is shown when it, or the array that holds it, is in one of these fields of any table.
 */
const DISPLAY_FIELD_PATTERN =
	/(\.(name|\w+Name|text|title|label|caption|notes|\w+Note|bases|\w+Bonuses|inputs|output)|^mercenaries\..*(type|skill))$/;

const DEFECT_PATTERNS = [
	{ defect: "a missing value", pattern: /undefined|NaN|\bnull\b|\[object/, sample: "+NaN to Life" },
	{ defect: "an unfilled template", pattern: /%[+%]|%[dis]\b|%\d|[{}#]/, sample: "%+d to Life" },
	{ defect: "an internal name", pattern: /_|=|[a-z]\d|\b[a-z]+[A-Z]/, sample: "Cutthroat1" },
	{ defect: "markup or a control character", pattern: /[[\]]|[^\n -~×]/, sample: "ÿc4Ber" },
	{ defect: "stray white space", pattern: /^\s|\s$|\s\s/, sample: "+1 to " },
];

/** Table codes that are also words of the display text. */
const ENGLISH_CODES = ["helm", "key", "low", "ring", "set"];

function listStrings(value: unknown, path: string): DisplayText[] {
	if (Array.isArray(value)) {
		return value.flatMap((entry) => listStrings(entry, path));
	}
	if (typeof value === "object" && value !== null) {
		return Object.entries(value).flatMap(([key, entry]) => listStrings(entry, `${path}.${key}`));
	}
	return typeof value === "string" ? [{ path, text: value }] : [];
}

function listDisplayTexts(dataset: Dataset): DisplayText[] {
	return Object.entries(dataset)
		.flatMap(([tableName, rows]) => listStrings(rows, tableName))
		.filter(({ path }) => DISPLAY_FIELD_PATTERN.test(path));
}

function listTableCodes({ baseItems, miscItems }: Dataset): Set<string> {
	return new Set(
		[
			...baseItems.flatMap(({ code, type }) => [code, type]),
			...miscItems.map(({ code }) => code),
			...Object.keys({ ...recipeFacts.typeLabels, ...recipeFacts.qualifierLabels }),
		].filter((code) => !ENGLISH_CODES.includes(code)),
	);
}

it.each(DEFECT_PATTERNS)("recognizes $defect in $sample", ({ pattern, sample }) => {
	expect(sample).toMatch(pattern);
});

describe.each(RULESETS)("display text of %s", (ruleset) => {
	const dataset = loadDataset(ruleset);
	const displayTexts = listDisplayTexts(dataset);

	it.each([
		"runes.stats.weapon.text",
		"runewords.stats.armor.text",
		"baseItems.name",
		"items.stats.text",
		"items.setBonuses",
		"sets.fullBonuses",
		"monsters.name",
		"miscItems.name",
		"areas.name",
		"mercenaries.skills.skill",
		"recipes.inputTiles.label",
	])("includes %s", (expectedPath) => {
		expect(displayTexts.some(({ path }) => path === expectedPath)).toBe(true);
	});

	it.each(DEFECT_PATTERNS)("never has $defect", ({ pattern }) => {
		expect(displayTexts.filter(({ text }) => pattern.test(text))).toEqual([]);
	});

	it("is never empty, except for a recipe without notes", () => {
		expect(
			displayTexts.filter(({ path, text }) => text === "" && path !== "recipes.notes"),
		).toEqual([]);
	});

	it("never has a table code", () => {
		const tableCodes = listTableCodes(dataset);

		const textsWithCodes = displayTexts.filter(({ text }) =>
			text.split(/[^\w']+/).some((word) => tableCodes.has(word)),
		);

		expect(textsWithCodes).toEqual([]);
	});
});
