import { memoizeByReference } from "../memoizeByReference";
import type { Dataset } from "../types/dataset";

interface Lookup<Key, Row> {
	/** Returns undefined for an unknown key. Use it for stored ids and route params. */
	find: (dataset: Dataset, key: Key) => Row | undefined;
	/** Throws for an unknown key. Use it for references within the dataset. */
	get: (dataset: Dataset, key: Key) => Row;
}

/** Creates the by-key accessors of one table. The index is built on first use. */
export function createLookup<Key extends string | number, Row>(
	recordName: string,
	getRows: (dataset: Dataset) => Row[],
	getKey: (row: Row) => Key,
): Lookup<Key, Row> {
	const getIndex = memoizeByReference(
		(rows: Row[]) => new Map(rows.map((row) => [getKey(row), row])),
	);

	function findRow(dataset: Dataset, key: Key): Row | undefined {
		return getIndex(getRows(dataset)).get(key);
	}

	function getRow(dataset: Dataset, key: Key): Row {
		const row = findRow(dataset, key);
		if (row === undefined) {
			throw new RangeError(`Unknown ${recordName} "${key}" in ruleset ${dataset.ruleset}`);
		}
		return row;
	}

	return { find: findRow, get: getRow };
}
