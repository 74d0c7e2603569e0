import { RULESETS, type Difficulty, type Ruleset } from "@/data/types/game";
import { readReferenceFile } from "./referenceFiles";

type ExpectedRecord<Fields> = Fields & { rulesets: Ruleset[] };

interface CatalogueReference {
	totals: Record<Ruleset, Record<string, unknown>>;
	runes: ExpectedRecord<{ code: string }>[];
	runewords: ExpectedRecord<{ id: string; baseItemCount: Record<Ruleset, number> }>[];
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

/** Returns one case for each record and each ruleset in which the record holds. */
export function expandByRuleset<Fields>(records: ExpectedRecord<Fields>[]) {
	return records.flatMap(({ rulesets, ...expected }) =>
		rulesets.map((ruleset) => ({ ruleset, expected })),
	);
}

export const totalCases = RULESETS.flatMap((ruleset) =>
	Object.entries(catalogueReference.totals[ruleset]).map(([name, expected]) => ({
		ruleset,
		name,
		expected,
	})),
);
