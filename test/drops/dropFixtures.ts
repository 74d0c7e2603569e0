import fc from "fast-check";
import { loadDataset } from "@/data/loadDataset";
import type { Ruleset } from "@/data/types/game";
import { DEFAULT_DROP_INPUTS, getDropSettings } from "@/engine/drops/dropInputs";
import { listDropItems } from "@/engine/drops/dropItems";
import { listSpawnSources } from "@/engine/drops/dropSources";
import type { DropSettings, DropSource } from "@/engine/drops/types";

export const SOLO_SETTINGS = getDropSettings(DEFAULT_DROP_INPUTS);

export const HELL_MEPHISTO: DropSource = {
	monsterId: "mephisto",
	variant: "boss",
	difficulty: "hell",
	areaId: 102,
};
export const HELL_ANDARIEL: DropSource = { ...HELL_MEPHISTO, monsterId: "andariel", areaId: 37 };
export const HELL_COUNTESS: DropSource = {
	monsterId: "The Countess",
	variant: "unique",
	difficulty: "hell",
	areaId: 25,
};
export const HELL_PINDLESKIN: DropSource = {
	...HELL_COUNTESS,
	monsterId: "Pindleskin",
	areaId: 121,
};

export const settingsArbitrary: fc.Arbitrary<DropSettings> = fc
	.integer({ min: 1, max: 8 })
	.chain((players) =>
		fc.record({
			magicFind: fc.nat(1200),
			players: fc.constant(players),
			partyNear: fc.integer({ min: 1, max: players }),
			ladder: fc.boolean(),
			questDrop: fc.boolean(),
			terrorCharacterLevel: fc.option(fc.integer({ min: 1, max: 99 }), { freq: 2 }),
			heraldTier: fc.option(fc.integer({ min: 1, max: 5 })),
		}),
	);

/** Draws a boss or super unique half of the time, because only they reach the item cap. */
export function createSourceArbitrary(ruleset: Ruleset) {
	const { spawns, monsters } = loadDataset(ruleset);
	const sources = spawns.flatMap(listSpawnSources);
	const namedIds = monsters.filter(({ kind }) => kind !== "ordinary").map(({ id }) => id);
	const namedSources = sources.filter(({ monsterId }) => namedIds.includes(monsterId));
	return fc.oneof(fc.constantFrom(...sources), fc.constantFrom(...namedSources));
}

export function createItemIdsArbitrary(ruleset: Ruleset) {
	return fc.shuffledSubarray(
		listDropItems(loadDataset(ruleset)).map(({ id }) => id),
		{ minLength: 1, maxLength: 12 },
	);
}
