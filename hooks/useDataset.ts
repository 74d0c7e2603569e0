import { loadDataset } from "@/data/loadDataset";
import type { Dataset } from "@/data/types/dataset";
import { DEFAULT_RULESET } from "@/engine/userData/settings";
import { useSettingsStore } from "./useStores";

/** Returns the dataset of the chosen game. */
export function useDataset(): Dataset {
	const ruleset = useSettingsStore((settings) => settings.ruleset ?? DEFAULT_RULESET);
	return loadDataset(ruleset);
}
