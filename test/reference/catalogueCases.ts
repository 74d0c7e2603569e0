import { RULESETS, type Difficulty, type Ruleset } from "@/data/types/game";
import { readReferenceFile } from "./referenceFiles";

type ExpectedRecord<Fields> = Fields & { rulesets: Ruleset[] };

interface CatalogueReference {
	totals: Record<Ruleset, Record<string, unknown>>;
	runes: ExpectedRecord<{ code: string }>[];
	runewords: ExpectedRecord<{
		id: string;
		baseItemCount: Record<Ruleset, number>;
		stats: object;
	}>[];
	items: ExpectedRecord<{ id: string }>[];
	sets: ExpectedRecord<{ name: string }>[];
	baseItems: ExpectedRecord<{ code: string }>[];
	areas: ExpectedRecord<{ id: string }>[];
	mercenaries: ExpectedRecord<{
		id: string;
		hireDifficulty: Difficulty;
		level: number;
		skills: Record<string, number>;
	}>[];
	recipes: ExpectedRecord<{ id: string }>[];
	grailImport: { file: string; foundIds: string[] };
}

export const catalogueReference = JSON.parse(
	readReferenceFile("catalogue.json"),
) as CatalogueReference;

/** Defines one test for each record and each ruleset in which the record holds. */
export function testEachRecord<Fields>(
	records: ExpectedRecord<Fields>[],
	title: string,
	runCase: (testCase: {
		ruleset: Ruleset;
		expected: Omit<ExpectedRecord<Fields>, "rulesets">;
	}) => void,
) {
	const cases = records.flatMap(({ rulesets, ...expected }) =>
		rulesets.map((ruleset) => ({ ruleset, expected })),
	);
	// it.each rejects an empty table, and a case file can have an empty section.
	if (cases.length > 0) {
		it.each(cases)(title, runCase);
	}
}

export const totalCases = RULESETS.flatMap((ruleset) =>
	Object.entries(catalogueReference.totals[ruleset]).map(([name, expected]) => ({
		ruleset,
		name,
		expected,
	})),
);
