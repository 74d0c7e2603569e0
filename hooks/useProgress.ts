import { useShallow } from "zustand/react/shallow";
import type { Item } from "@/data/types/catalogue";
import { getProgress, type Progress } from "@/engine/grail/grailProgress";
import { useGrailStore } from "./useStores";

/** Causes a render only when the found count among `items` changes. */
export function useProgress(items: Item[]): Progress {
	return useGrailStore(useShallow(({ entries }) => getProgress(items, entries)));
}
