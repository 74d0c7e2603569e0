import { loadDataset } from "@/data/loadDataset";
import type { Ruleset } from "@/data/types/game";
import { calculateDropChance } from "@/engine/drops/calculateDropChance";
import type { DropSettings, DropSource } from "@/engine/drops/types";
import { getRelativeError, MAX_RELATIVE_ERROR } from "../drops/getRelativeError";
import { readReferenceFile } from "./referenceFiles";

interface AnyItemCase extends DropSource, DropSettings {
	ruleset: Ruleset;
	itemIds: string[];
	expected: { atLeastOne: number };
}

const cases = JSON.parse(readReferenceFile("drops-any-item.json")) as AnyItemCase[];

it.each(cases)(
	"$# any of $itemIds.length items from $difficulty $monsterId in $ruleset",
	(dropCase) => {
		const chance = calculateDropChance(
			loadDataset(dropCase.ruleset),
			dropCase,
			dropCase.itemIds,
			dropCase,
		);

		expect(getRelativeError(chance, dropCase.expected.atLeastOne)).toBeLessThan(MAX_RELATIVE_ERROR);
	},
);
