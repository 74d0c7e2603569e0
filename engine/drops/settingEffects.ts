import type { Dataset } from "@/data/types/dataset";
import { calculateDropChance } from "./calculateDropChance";
import { MAGIC_FIND_RANGE, PLAYER_COUNT_RANGE } from "./dropInputs";
import type { DropSettings, DropSource } from "./types";

// Below this relative difference two chances differ only by floating-point rounding.
const EQUALITY_TOLERANCE = 1e-9;

type SettingEffect = "raises" | "lowers" | "none";

export interface SettingEffects {
	/** From a solo game to a full party. */
	players: SettingEffect;
	/** From the current players to a full party. */
	morePlayers: SettingEffect;
	/** From no magic find to the maximum. */
	magicFind: SettingEffect;
	/** From the current magic find to the maximum. */
	moreMagicFind: SettingEffect;
}

function compareChances(chanceBefore: number, chanceAfter: number): SettingEffect {
	if (Math.abs(chanceAfter - chanceBefore) <= chanceBefore * EQUALITY_TOLERANCE) {
		return "none";
	}
	return chanceAfter > chanceBefore ? "raises" : "lowers";
}

export function getSettingEffects(
	dataset: Dataset,
	source: DropSource,
	itemId: string,
	settings: DropSettings,
): SettingEffects {
	const calculateWith = (changes: Partial<DropSettings>): number =>
		calculateDropChance(dataset, source, [itemId], { ...settings, ...changes });
	const currentChance = calculateWith({});
	const fullPartyChance = calculateWith({
		players: PLAYER_COUNT_RANGE.max,
		partyNear: PLAYER_COUNT_RANGE.max,
	});
	const maxMagicFindChance = calculateWith({ magicFind: MAGIC_FIND_RANGE.max });
	return {
		players: compareChances(calculateWith({ players: 1, partyNear: 1 }), fullPartyChance),
		morePlayers: compareChances(currentChance, fullPartyChance),
		magicFind: compareChances(calculateWith({ magicFind: 0 }), maxMagicFindChance),
		moreMagicFind: compareChances(currentChance, maxMagicFindChance),
	};
}
