import groupBy from "lodash/groupBy";
import intersection from "lodash/intersection";
import sortBy from "lodash/sortBy";
import { getMonster } from "@/data/lookups/drops";
import type { Area, DamageType } from "@/data/types/areas";
import type { Dataset } from "@/data/types/dataset";
import { createSearch } from "../search/createSearch";
import { formatAct } from "./areaLabels";
import { isLevel85Area } from "./areaLevels";
import { listAreaSources } from "./areaMonsters";

export type AreaSort = "act" | "hellLevel";

/** Null and false mean that a filter is off. */
export interface AreaFilters {
	isLevel85Only: boolean;
	/** Hides the areas in which an ordinary monster can have this immunity in Hell. */
	excludedImmunity: DamageType | null;
}

interface AreaSection {
	title: string;
	areas: Area[];
}

export const NO_AREA_FILTERS: AreaFilters = { isLevel85Only: false, excludedImmunity: null };

const searchAreas = createSearch(
	(dataset: Dataset) => dataset.areas,
	({ id, name, act }, dataset) => ({
		name,
		// As details, not keywords, so that "act 1" does not match "Sewers Level 1" in Act II.
		details: [formatAct(act), `Act ${act}`],
		getFallbackKeywords: () =>
			listAreaSources(dataset, id, "hell").map(
				({ monsterId }) => getMonster(dataset, monsterId).name,
			),
	}),
);

/** Returns the matching areas in game order. */
export function filterAreas(
	dataset: Dataset,
	searchText: string,
	{ isLevel85Only, excludedImmunity }: AreaFilters,
): Area[] {
	return intersection(dataset.areas, searchAreas(dataset, searchText)).filter(
		(area) =>
			(!isLevel85Only || isLevel85Area(area)) &&
			(excludedImmunity === null || !area.hellImmunities.includes(excludedImmunity)),
	);
}

/** Returns one section per act, or one per Hell level from the highest down. */
export function groupAreas(areas: Area[], sort: AreaSort): AreaSection[] {
	const areasByTitle =
		sort === "act"
			? groupBy(areas, ({ act }) => formatAct(act))
			: groupBy(
					sortBy(areas, ({ levels }) => -levels.hell),
					({ levels }) => `Level ${levels.hell}`,
				);
	return Object.entries(areasByTitle).map(([title, sectionAreas]) => ({
		title,
		areas: sectionAreas,
	}));
}
