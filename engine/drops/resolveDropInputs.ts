import maxBy from "lodash/maxBy";
import type { Dataset } from "@/data/types/dataset";
import { DEFAULT_DROP_INPUTS, type DropInputs } from "./dropInputs";
import { findDropItem } from "./dropItems";
import { getSourceArea, listMonsterSources } from "./dropSources";
import type { DropSource } from "./types";

/** Returns the sources that match, or all of them when none does. */
function narrowSources(
	sources: DropSource[],
	isMatch: (source: DropSource) => boolean,
): DropSource[] {
	const matchingSources = sources.filter(isMatch);
	return matchingSources.length > 0 ? matchingSources : sources;
}

/** Keeps the difficulty, then the variant, then the area, as far as the monster has them. */
function findClosestSource(dataset: Dataset, requested: DropSource): DropSource | undefined {
	let sources = listMonsterSources(dataset, requested.monsterId);
	sources = narrowSources(sources, ({ difficulty }) => difficulty === requested.difficulty);
	sources = narrowSources(sources, ({ variant }) => variant === requested.variant);
	sources = narrowSources(sources, ({ areaId }) => areaId === requested.areaId);
	return maxBy(sources, (source) => getSourceArea(dataset, source)?.levels[source.difficulty] ?? 0);
}

/** Returns inputs whose source and item exist in `dataset`. An unknown one takes its default. */
export function resolveDropInputs(dataset: Dataset, inputs: DropInputs): DropInputs {
	const { monsterId, difficulty, variant, areaId } =
		findClosestSource(dataset, inputs) ?? DEFAULT_DROP_INPUTS;
	const itemId = findDropItem(dataset, inputs.itemId) ? inputs.itemId : DEFAULT_DROP_INPUTS.itemId;
	return { ...inputs, monsterId, difficulty, variant, areaId, itemId };
}
