import { loadDataset } from "@/data/loadDataset";
import { QUALITIES, type Quality } from "@/data/types/drops";
import type { Ruleset } from "@/data/types/game";
import { calculateDropChance, calculateQualityChances } from "@/engine/drops/calculateDropChance";
import { resolveKill } from "@/engine/drops/rules/resolveKill";
import type { DropSettings, DropSource } from "@/engine/drops/types";
import { getRelativeError, MAX_RELATIVE_ERROR } from "../drops/getRelativeError";
import { hasReferenceFile, readReferenceFile } from "./referenceFiles";

interface DropCase extends DropSource, DropSettings {
	ruleset: Ruleset;
	itemId: string;
	expected: { atLeastOne: number; byQuality?: Record<Quality, number> };
}

type CalculatedCase = DropCase & { intermediate: { monsterLevel: number; treasureClass: string } };
type PublishedCase = DropCase & { absoluteTolerance: number };

const CASE_TITLE = "$# $rule: $itemId from $difficulty $variant $monsterId in $ruleset";

function getMaxQualityError(dropCase: DropCase): number {
	const { ruleset, itemId, expected } = dropCase;
	const expectedChances = expected.byQuality;
	if (expectedChances === undefined) {
		return 0;
	}
	const rows = calculateQualityChances(loadDataset(ruleset), dropCase, itemId, dropCase);
	const errors = QUALITIES.map((quality) =>
		getRelativeError(
			rows.find((row) => row.quality === quality)?.chance ?? 0,
			expectedChances[quality],
		),
	);
	return Math.max(...errors);
}

describe("calculated cases", () => {
	it.each(JSON.parse(readReferenceFile("drops.json")) as CalculatedCase[])(
		CASE_TITLE,
		(dropCase) => {
			const dataset = loadDataset(dropCase.ruleset);

			const { monsterLevel, treasureClass } = resolveKill(dataset, dropCase, dropCase);
			const chance = calculateDropChance(dataset, dropCase, [dropCase.itemId], dropCase);

			expect({ monsterLevel, treasureClass: treasureClass.id }).toEqual(dropCase.intermediate);
			expect(getRelativeError(chance, dropCase.expected.atLeastOne)).toBeLessThan(
				MAX_RELATIVE_ERROR,
			);
			expect(getMaxQualityError(dropCase)).toBeLessThan(MAX_RELATIVE_ERROR);
		},
	);
});

// Another calculator's published figures. They are not committed, so only REFERENCE_DIRECTORY
// has them.
if (hasReferenceFile("drops-published.json")) {
	describe("published cases", () => {
		it.each(JSON.parse(readReferenceFile("drops-published.json")) as PublishedCase[])(
			CASE_TITLE,
			(dropCase) => {
				const chance = calculateDropChance(
					loadDataset(dropCase.ruleset),
					dropCase,
					[dropCase.itemId],
					dropCase,
				);

				expect(Math.abs(chance - dropCase.expected.atLeastOne)).toBeLessThanOrEqual(
					dropCase.absoluteTolerance,
				);
			},
		);
	});
}
