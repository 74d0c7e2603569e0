import isEmpty from "lodash/isEmpty";
import type { BreakpointInputs } from "@/engine/breakpoints/breakpointInputs";
import type { DropInputs } from "@/engine/drops/dropInputs";
import type { Settings } from "@/engine/userData/settings";
import type { KeyValueStorage } from "@/services/types";
import { BREAKPOINT_INPUTS_FORMAT } from "./breakpointInputsStore";
import { DROP_INPUTS_FORMAT } from "./dropInputsStore";
import { FAVOURITES_FORMAT, type FavouritesState } from "./favouritesStore";
import { GRAIL_FORMAT, type GrailState } from "./grailStore";
import { loadKey, type LoadedKey } from "./persistence/loadKey";
import { readRecoveryValues } from "./persistence/recoveryValues";
import { SETTINGS_FORMAT } from "./settingsStore";
import { STASH_FORMAT, type StashState } from "./stashStore";

export interface StatesByKey {
	stash: StashState;
	grail: GrailState;
	favourites: FavouritesState;
	dropInputs: DropInputs;
	breakpointInputs: BreakpointInputs;
	settings: Settings;
}

export interface LoadedState {
	keys: { [Key in keyof StatesByKey]: LoadedKey<StatesByKey[Key]> };
	hasRecoveryValues: boolean;
}

/** Reads and validates every storage key. It never rejects. */
export async function loadStoredState(storage: KeyValueStorage): Promise<LoadedState> {
	const loadedKeys = await Promise.all([
		loadKey(storage, STASH_FORMAT),
		loadKey(storage, GRAIL_FORMAT),
		loadKey(storage, FAVOURITES_FORMAT),
		loadKey(storage, DROP_INPUTS_FORMAT),
		loadKey(storage, BREAKPOINT_INPUTS_FORMAT),
		loadKey(storage, SETTINGS_FORMAT),
	]);
	const [stash, grail, favourites, dropInputs, breakpointInputs, settings] = loadedKeys;
	const storageKeys = loadedKeys.map(({ format }) => format.key);
	const recoveryValues = await readRecoveryValues(storage, storageKeys).catch(() => ({}));

	return {
		keys: { stash, grail, favourites, dropInputs, breakpointInputs, settings },
		hasRecoveryValues: !isEmpty(recoveryValues),
	};
}
