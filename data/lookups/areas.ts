import { createLookup } from "./createLookup";

// Levels 67 to 72 are copies of Tal Rasha's Tomb.
const FIRST_TOMB_LEVEL_ID = 66;
const LAST_TOMB_LEVEL_ID = 72;

/** Converts the game's numeric level id, which drop sources use, to the id of its `Area`. */
export function getAreaId(levelId: number): string {
	const isTomb = levelId >= FIRST_TOMB_LEVEL_ID && levelId <= LAST_TOMB_LEVEL_ID;
	return `area-${isTomb ? FIRST_TOMB_LEVEL_ID : levelId}`;
}

export const { get: getArea } = createLookup(
	"area",
	(dataset) => dataset.areas,
	(area) => area.id,
);
