import fc from "fast-check";
import some from "lodash/some";
import { loadDataset } from "@/data/loadDataset";
import { RULESETS } from "@/data/types/game";
import {
	createItemIdsArbitrary,
	createSourceArbitrary,
	HELL_MEPHISTO,
	settingsArbitrary,
	SOLO_SETTINGS,
} from "@/test/drops/dropFixtures";
import {
	ANNIHILUS,
	BER,
	COLD_RUPTURE,
	EL,
	HARLEQUIN_CREST,
	HELLFIRE_TORCH,
	LATENT_COLD_RUPTURE,
	ZOD,
} from "@/test/gameIds";
import { runToCompletion } from "@/test/runToCompletion";
import { calculateDropChance } from "../calculateDropChance";
import { describeRankedSources } from "../rankings/describeRankedSources";
import { explainUnavailableItems } from "../rankings/explainUnavailableItems";
import {
	DEFAULT_SOURCE_FILTERS,
	filterRanking,
	type SourceFilters,
} from "../rankings/filterRanking";
import { rankDropSources } from "../rankings/rankDropSources";
import { rankGroupLoot, rankLoot } from "../rankings/rankLoot";

const lod = loadDataset("lod");

/** Returns, for each row, a label for each of its sources. */
function listRowLabels(itemId: string, filters: Partial<SourceFilters> = {}) {
	const ranking = runToCompletion(rankDropSources(lod, [itemId], SOLO_SETTINGS));
	return filterRanking(ranking, { ...DEFAULT_SOURCE_FILTERS, ...filters }).map((row) =>
		describeRankedSources(lod, row).map(({ title, inputs }) => `${inputs.difficulty} ${title}`),
	);
}

describe.each(RULESETS)("in %s", (ruleset) => {
	const dataset = loadDataset(ruleset);
	const arbitraries = [
		createSourceArbitrary(ruleset),
		createItemIdsArbitrary(ruleset),
		settingsArbitrary,
	] as const;

	it("ranks any source at the Chance view's figure without the quest drop", () => {
		fc.assert(
			fc.property(...arbitraries, (source, itemIds, settings) => {
				const ranking = runToCompletion(rankDropSources(dataset, itemIds, settings));

				const row = ranking.find(({ groups }) =>
					groups.some(({ sources }) => some(sources, source)),
				);

				expect(row?.chance ?? 0).toBe(
					calculateDropChance(dataset, source, itemIds, { ...settings, questDrop: false }),
				);
			}),
			{ seed: 2, numRuns: 60 },
		);
	});

	it("lists any item in a loot table at the Chance view's figure", () => {
		fc.assert(
			fc.property(...arbitraries, (source, itemIds, settings) => {
				const loot = runToCompletion(rankLoot(dataset, source, itemIds, settings));

				const lootChances = itemIds.map(
					(id) => loot.find(({ itemId }) => itemId === id)?.chance ?? 0,
				);

				expect(lootChances).toEqual(
					itemIds.map((id) => calculateDropChance(dataset, source, [id], settings)),
				);
			}),
			{ seed: 3, numRuns: 200 },
		);
	});
});

it("puts the best source first", () => {
	expect(listRowLabels(HARLEQUIN_CREST).slice(0, 2)).toEqual([
		["hell Andariel"],
		["hell Mephisto"],
	]);
});

it("collapses equal sources into one row", () => {
	expect(listRowLabels(BER)).toContainEqual(
		expect.arrayContaining(["hell Ismail Vilehand", "hell Geleb Flamefinger"]),
	);
});

it("filters by difficulty", () => {
	expect(listRowLabels(HARLEQUIN_CREST, { difficulty: "nightmare" })[0]).toEqual([
		"nightmare Baal",
	]);
});

it("omits event monsters by default", () => {
	expect(listRowLabels(HARLEQUIN_CREST, { kinds: ["pack"] }).flat()).not.toContain(
		"hell Matron's Den",
	);
});

it("includes event areas on request", () => {
	expect(
		listRowLabels(HARLEQUIN_CREST, { kinds: ["pack"], includesEvents: true }).flat(),
	).toContain("hell Matron's Den");
});

it("includes an event monster that is the only source", () => {
	expect(listRowLabels(ANNIHILUS)).toEqual([["hell Diablo Clone"]]);
});

it.each([
	{ heraldTier: null, expectedKind: "boss" },
	{ heraldTier: 5, expectedKind: "herald" },
])(
	"leads a sunder charm's default ranking with a $expectedKind at heraldTier $heraldTier",
	({ heraldTier, expectedKind }) => {
		const settings = { ...SOLO_SETTINGS, terrorCharacterLevel: 90, heraldTier };

		const ranking = runToCompletion(
			rankDropSources(loadDataset("rotw"), [LATENT_COLD_RUPTURE], settings),
		);

		expect(filterRanking(ranking, DEFAULT_SOURCE_FILTERS)[0]?.groups[0].kind).toBe(expectedKind);
	},
);

it("ignores questDrop in the loot of a ranked group", () => {
	const settings = { ...SOLO_SETTINGS, questDrop: true };
	const rows = runToCompletion(rankDropSources(lod, [HARLEQUIN_CREST], settings));

	const loot = rows.flatMap(({ groups }) =>
		runToCompletion(rankGroupLoot(lod, groups[0], [HARLEQUIN_CREST], settings)),
	);

	expect(loot.map(({ chance }) => chance)).toEqual(rows.map(({ chance }) => chance));
});

it("orders a loot table by chance and omits impossible items", () => {
	const loot = runToCompletion(
		rankLoot(lod, HELL_MEPHISTO, [ZOD, BER, HARLEQUIN_CREST, EL], SOLO_SETTINGS),
	);

	expect(loot.map(({ itemId }) => itemId)).toEqual([EL, HARLEQUIN_CREST, BER]);
});

describe("explainUnavailableItems", () => {
	it.each([
		{ itemId: ANNIHILUS, expected: "from Diablo Clone" },
		{ itemId: COLD_RUPTURE, expected: "Turn on Terror zone" },
		{ itemId: HELLFIRE_TORCH, expected: "Uber Tristram" },
	])("explains $itemId with “$expected”", ({ itemId, expected }) => {
		const [unavailableItem] = runToCompletion(
			explainUnavailableItems(lod, [itemId], SOLO_SETTINGS),
		);

		expect(unavailableItem?.reason).toContain(expected);
	});

	it("leaves only Annihilus and the Torch when terror zones are on", () => {
		const itemIds = lod.items.map(({ id }) => id);

		const unavailableItems = runToCompletion(
			explainUnavailableItems(lod, itemIds, { ...SOLO_SETTINGS, terrorCharacterLevel: 90 }),
		);

		expect(unavailableItems.map(({ itemId }) => itemId)).toEqual([ANNIHILUS, HELLFIRE_TORCH]);
	});
});
