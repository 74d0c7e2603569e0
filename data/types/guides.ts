import type { Area } from "./areas";
import type { Mercenary } from "./mercenaries";
import type { CubeRecipe } from "./recipes";

export interface GuideTables {
	/** In game order. */
	areas: Area[];
	/** By act. */
	mercenaries: Mercenary[];
	/** In display order, by group. */
	recipes: CubeRecipe[];
}
