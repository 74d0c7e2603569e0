import fc from "fast-check";
import { loadDataset } from "@/data/loadDataset";
import { RULESETS } from "@/data/types/game";
import { calculateBaselineChance } from "@/test/drops/calculateBaselineChance";
import {
	createItemIdsArbitrary,
	createSourceArbitrary,
	settingsArbitrary,
} from "@/test/drops/dropFixtures";
import { getRelativeError, MAX_RELATIVE_ERROR } from "@/test/drops/getRelativeError";
import { calculateDropChance, getDropTarget, getKillCount } from "../calculateDropChance";
import { listSpawnSources } from "../dropSources";
import { resolveKill } from "../rules/resolveKill";

it.each(RULESETS)(
	"equals the plain baseline for any source, items and settings in %s",
	(ruleset) => {
		const dataset = loadDataset(ruleset);

		fc.assert(
			fc.property(
				createSourceArbitrary(ruleset),
				createItemIdsArbitrary(ruleset),
				settingsArbitrary,
				(source, itemIds, settings) => {
					const targets = itemIds.map((itemId) => getDropTarget(dataset, itemId));
					const expected = calculateBaselineChance(
						dataset,
						resolveKill(dataset, source, settings),
						targets,
						settings,
					);

					const actual = calculateDropChance(dataset, source, itemIds, settings);

					expect(getRelativeError(actual, expected)).toBeLessThan(MAX_RELATIVE_ERROR);
				},
			),
			{ seed: 1, numRuns: 600 },
		);
	},
);

it.each([
	{ ruleset: "lod", expected: 7413 },
	{ ruleset: "rotw", expected: 7287 },
] as const)("has $expected sources in $ruleset", ({ ruleset, expected }) => {
	expect(loadDataset(ruleset).spawns.flatMap(listSpawnSources)).toHaveLength(expected);
});

it.each([
	{ chance: 0.001, confidence: 0.5, expected: 693 },
	{ chance: 0.001, confidence: 0.9, expected: 2302 },
	{ chance: 1, confidence: 0.9, expected: 1 },
])(
	"needs $expected kills for $confidence confidence at chance $chance",
	({ chance, confidence, expected }) => {
		expect(getKillCount(chance, confidence)).toBe(expected);
	},
);
