import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import type { Dataset } from "@/data/types/dataset";
import type { MonsterVariant } from "@/data/types/drops";
import type { Difficulty } from "@/data/types/game";
import { getSourceArea, listMonsterSources } from "./dropSources";
import type { DropSource } from "./types";

/** The alternatives to one source that its monster has. */
interface SourceOptions {
	difficulties: Difficulty[];
	/** Within the source's difficulty. */
	variants: MonsterVariant[];
	/** One per area, within the source's difficulty and variant. */
	areaSources: DropSource[];
}

export function getSourceOptions(dataset: Dataset, source: DropSource): SourceOptions {
	const sources = listMonsterSources(dataset, source.monsterId);
	const difficultySources = sources.filter(({ difficulty }) => difficulty === source.difficulty);
	const variantSources = difficultySources.filter(({ variant }) => variant === source.variant);
	return {
		difficulties: uniq(sources.map(({ difficulty }) => difficulty)),
		variants: uniq(difficultySources.map(({ variant }) => variant)),
		areaSources: uniqBy(variantSources, (variantSource) => getSourceArea(dataset, variantSource)),
	};
}
