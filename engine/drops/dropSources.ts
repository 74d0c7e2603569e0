import { getArea, getAreaId } from "@/data/lookups/areas";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Area } from "@/data/types/areas";
import type { Dataset } from "@/data/types/dataset";
import { MONSTER_VARIANTS, type AreaSpawns } from "@/data/types/drops";
import type { DropSource } from "./types";

export function listSpawnSources({ areaId, difficulty, monsterIds }: AreaSpawns): DropSource[] {
	return MONSTER_VARIANTS.flatMap((variant) =>
		(monsterIds[variant] ?? []).map((monsterId) => ({ monsterId, variant, difficulty, areaId })),
	);
}

/** Lists every source, ordered by difficulty, area and variant. */
export const listDropSources = memoizeByReference((dataset: Dataset) =>
	dataset.spawns.flatMap(listSpawnSources),
);

/** Returns null for a monster that can appear anywhere. */
export function getSourceArea(
	dataset: Dataset,
	{ areaId }: Pick<DropSource, "areaId">,
): Area | null {
	return areaId === null ? null : getArea(dataset, getAreaId(areaId));
}
