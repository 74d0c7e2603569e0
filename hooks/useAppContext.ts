import { createContext, use } from "react";
import type { Services } from "@/services/types";
import type { Stores } from "@/stores/createStores";

export interface AppContextValue {
	services: Services;
	stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
	const value = use(AppContext);
	if (value === null) {
		throw new Error("useAppContext must be called in a descendant of Root");
	}
	return value;
}
