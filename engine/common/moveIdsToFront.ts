import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

/** Returns `rows` with those in `leadingIds` first, in that order. The others keep their order. */
export function moveIdsToFront<Row extends { id: string }>(
	rows: Row[],
	leadingIds: string[],
): Row[] {
	const [leadingRows, otherRows] = partition(rows, ({ id }) => leadingIds.includes(id));
	return [...sortBy(leadingRows, ({ id }) => leadingIds.indexOf(id)), ...otherRows];
}
