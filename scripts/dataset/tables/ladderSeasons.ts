import dropFacts from "../facts/monster-locations.json";
import { getNumber, hasCell, type TableRow } from "./tableRow";

const CURRENT_SEASON = dropFacts.currentLadderSeason;

/** Returns false for a row that a future ladder season introduces. */
export function isReleased(row: TableRow): boolean {
	return getNumber(row, "firstLadderSeason") <= CURRENT_SEASON;
}

/** Returns whether the row is restricted to ladder and offline games in the current season. */
export function isLadderOnly(row: TableRow): boolean {
	const hasRestrictionEnded =
		hasCell(row, "lastLadderSeason") && getNumber(row, "lastLadderSeason") < CURRENT_SEASON;
	return hasCell(row, "firstLadderSeason") && isReleased(row) && !hasRestrictionEnded;
}
