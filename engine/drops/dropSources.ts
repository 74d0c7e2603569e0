import { getArea, getAreaId } from "@/data/lookups/areas";
import type { Area } from "@/data/types/areas";
import type { Dataset } from "@/data/types/dataset";
import { MONSTER_VARIANTS, type AreaSpawns } from "@/data/types/drops";
import type { DropSource } from "./types";

export function listSpawnSources({ areaId, difficulty, monsterIds }: AreaSpawns): DropSource[] {
	return MONSTER_VARIANTS.flatMap((variant) =>
		(monsterIds[variant] ?? []).map((monsterId) => ({ monsterId, variant, difficulty, areaId })),
	);
}

/** Lists the sources of one monster, ordered by difficulty, area and variant. */
export function listMonsterSources(dataset: Dataset, monsterId: string): DropSource[] {
	return dataset.spawns
		.filter(({ monsterIds }) =>
			MONSTER_VARIANTS.some((variant) => monsterIds[variant]?.includes(monsterId)),
		)
		.flatMap(listSpawnSources)
		.filter((source) => source.monsterId === monsterId);
}

/** Returns null for a monster that can appear anywhere. */
export function getSourceArea(
	dataset: Dataset,
	{ areaId }: Pick<DropSource, "areaId">,
): Area | null {
	return areaId === null ? null : getArea(dataset, getAreaId(areaId));
}

export function getSourceAreaName(dataset: Dataset, source: Pick<DropSource, "areaId">): string {
	return getSourceArea(dataset, source)?.name ?? "Anywhere";
}
