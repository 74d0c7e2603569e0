import { useStore } from "zustand";
import type { BreakpointInputs } from "@/engine/breakpoints/breakpointInputs";
import type { DropInputs } from "@/engine/drops/dropInputs";
import type { Settings } from "@/engine/userData/settings";
import type { Stores } from "@/stores/createStores";
import type { FavouritesState } from "@/stores/favouritesStore";
import type { GrailState } from "@/stores/grailStore";
import type { StashState } from "@/stores/stashStore";
import type { ToastState } from "@/stores/toastStore";
import { useAppContext } from "./useAppContext";

/** Returns the stores for use in event handlers. It does not subscribe to them. */
export function useStores(): Stores {
	return useAppContext().stores;
}

export function useStashStore<Value>(selector: (state: StashState) => Value): Value {
	return useStore(useStores().stash, selector);
}

export function useGrailStore<Value>(selector: (state: GrailState) => Value): Value {
	return useStore(useStores().grail, selector);
}

export function useFavouritesStore<Value>(selector: (state: FavouritesState) => Value): Value {
	return useStore(useStores().favourites, selector);
}

export function useSettingsStore<Value>(selector: (state: Settings) => Value): Value {
	return useStore(useStores().settings, selector);
}

export function useToastStore<Value>(selector: (state: ToastState) => Value): Value {
	return useStore(useStores().toasts, selector);
}

export function useStoredDropInputs(): DropInputs {
	return useStore(useStores().dropInputs);
}

export function useStoredBreakpointInputs(): BreakpointInputs {
	return useStore(useStores().breakpointInputs);
}
