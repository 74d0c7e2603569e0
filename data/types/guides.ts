import type { Area } from "./areas";

export interface GuideTables {
	/** In game order. */
	areas: Area[];
}
