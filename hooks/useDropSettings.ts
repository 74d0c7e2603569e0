import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { getDropSettings } from "@/engine/drops/dropInputs";
import type { DropSettings } from "@/engine/drops/types";
import { useStores } from "./useStores";

/** Returns the remembered settings. The object changes only when one of its fields does. */
export function useDropSettings(): DropSettings {
	return useStore(useStores().dropInputs, useShallow(getDropSettings));
}
