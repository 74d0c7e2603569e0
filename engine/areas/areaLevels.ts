import type { Area } from "@/data/types/areas";
import { DIFFICULTIES, type Difficulty } from "@/data/types/game";

/** The two summits are level 87 but have no ordinary monsters, so players do not count them. */
export function isLevel85Area(area: Area): boolean {
	return area.levels.hell === 85;
}

/** Lists the difficulties in which `area` can be entered. */
export function listAreaDifficulties(area: Area): readonly Difficulty[] {
	return area.hellOnly ? ["hell"] : DIFFICULTIES;
}
