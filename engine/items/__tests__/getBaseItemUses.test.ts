import { loadDataset } from "@/data/loadDataset";
import { BER, ITH, JAH, TYRAELS_MIGHT } from "@/test/gameIds";
import { createEntries, createFind } from "@/test/grailFixtures";
import { getBaseItemUses } from "../getBaseItemUses";

const SACRED_ARMOR = "uar";
const TEMPLARS_MIGHT = "unique-366";
const dataset = loadDataset("lod");

it("reports only the kinds that still have a missing item", () => {
	const entries = createEntries(createFind(TYRAELS_MIGHT), createFind(TEMPLARS_MIGHT));

	expect(getBaseItemUses(dataset, SACRED_ARMOR, entries, {}).missingKinds).toEqual(["set"]);
});

it("lists a makeable runeword first", () => {
	const { runewords } = getBaseItemUses(
		dataset,
		SACRED_ARMOR,
		{},
		{ [JAH]: 1, [ITH]: 1, [BER]: 1 },
	);

	expect(runewords[0]?.name).toBe("Enigma");
});

it("does not report a Renewed sunder charm, which is outside the grail, as missing", () => {
	expect(getBaseItemUses(loadDataset("rotw"), "cs2", {}, {}).missingKinds).toEqual([]);
});
