import type { Dataset } from "@/data/types/dataset";
import { calculateInputChance } from "./calculateDropChance";
import { MAGIC_FIND_RANGE, PLAYER_COUNT_RANGE, type DropInputs } from "./dropInputs";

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
}

function compareChances(chanceBefore: number, chanceAfter: number): SettingEffect {
	if (Math.abs(chanceAfter - chanceBefore) <= chanceBefore * EQUALITY_TOLERANCE) {
		return "none";
	}
	return chanceAfter > chanceBefore ? "raises" : "lowers";
}

export function getSettingEffects(dataset: Dataset, inputs: DropInputs): SettingEffects {
	function getEffect(
		changesBefore: Partial<DropInputs>,
		changesAfter: Partial<DropInputs>,
	): SettingEffect {
		return compareChances(
			calculateInputChance(dataset, { ...inputs, ...changesBefore }),
			calculateInputChance(dataset, { ...inputs, ...changesAfter }),
		);
	}

	const fullParty = { players: PLAYER_COUNT_RANGE.max, partyNear: PLAYER_COUNT_RANGE.max };
	return {
		players: getEffect({ players: 1, partyNear: 1 }, fullParty),
		morePlayers: getEffect({}, fullParty),
		magicFind: getEffect({ mf: 0 }, { mf: MAGIC_FIND_RANGE.max }),
	};
}
