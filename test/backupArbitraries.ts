import fc from "fast-check";
import { catalogueIndex } from "@/data/catalogueIndex";
import { RULESETS } from "@/data/types/game";
import type { BackupContent } from "@/engine/backup/backupFile";
import { APPEARANCES } from "@/engine/userData/settings";
import { createEntries } from "./grailFixtures";

const dateArbitrary = fc
	.date({ min: new Date("2000-01-01"), max: new Date("2099-12-31"), noInvalidDate: true })
	.map((date) => date.toISOString().slice(0, 10));

const entryArbitrary = fc.record({
	itemId: fc.constantFrom(...catalogueIndex.items.map(({ id }) => id)),
	found: fc.boolean(),
	foundAt: fc.option(dateArbitrary),
	note: fc.string({ unit: "binary", maxLength: 200, size: "max" }),
});

export const backupContentArbitrary: fc.Arbitrary<BackupContent> = fc.record({
	runeCounts: fc.dictionary(fc.constantFrom(...catalogueIndex.runeCodes), fc.nat(99)),
	grailEntries: fc
		.array(entryArbitrary, { maxLength: 40 })
		.map((entries) => createEntries(...entries)),
	favouriteIds: fc.shuffledSubarray(catalogueIndex.runewordIds),
	settings: fc.record({
		ruleset: fc.constantFrom(null, ...RULESETS),
		appearance: fc.constantFrom(...APPEARANCES),
	}),
});
