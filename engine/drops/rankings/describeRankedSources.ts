import uniqBy from "lodash/uniqBy";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { getMonster } from "@/data/lookups/drops";
import type { Dataset } from "@/data/types/dataset";
import type { MonsterVariant } from "@/data/types/drops";
import { getSourceAreaName } from "../dropSources";
import type { DropSource } from "../types";
import type { RankedSources } from "./rankDropSources";

const VARIANT_PLURALS: Record<MonsterVariant, string> = {
	normal: "Normal monsters",
	champion: "Champions",
	unique: "Random uniques",
	minion: "Minions",
	boss: "Bosses",
};

/** One farmable target: a boss or super unique, or the monsters of one variant in one area. */
export interface SourceDescription {
	/** The drop calculator inputs that give the row's chance. A ranking never has quest drops. */
	inputs: DropSource & { questDrop: false };
	/** The monster's name, or the area's name for ordinary monsters. */
	title: string;
	/** The difficulty, then the area of a named monster or the variant of ordinary ones. */
	subtitle: string;
}

/** Lists the distinct targets in a ranking row. The first represents the row. */
export function describeRankedSources(
	dataset: Dataset,
	{ groups }: RankedSources,
): [SourceDescription, ...SourceDescription[]] {
	const [
		{
			kind,
			kill,
			sources: [firstSource],
		},
	] = groups;
	const isNamedMonster = kind === "boss" || kind === "superUnique";

	function describeSource(source: DropSource): SourceDescription {
		const areaName = getSourceAreaName(dataset, source);
		const variantName = kill.context.heraldTier > 0 ? "Heralds" : VARIANT_PLURALS[source.variant];
		return {
			inputs: { ...source, questDrop: false },
			title: isNamedMonster ? getMonster(dataset, source.monsterId).name : areaName,
			subtitle: `${DIFFICULTY_LABELS[source.difficulty]} · ${isNamedMonster ? areaName : variantName}`,
		};
	}

	const distinctSources = uniqBy(
		groups.flatMap((group) => group.sources),
		(source) => (isNamedMonster ? source.monsterId : getSourceAreaName(dataset, source)),
	);
	return [describeSource(firstSource), ...distinctSources.slice(1).map(describeSource)];
}
