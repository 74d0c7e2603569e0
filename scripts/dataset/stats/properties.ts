import range from "lodash/range";
import { getNumber, getText, type TableRow } from "../tables/tableRow";

/**
 * One bonus as the item tables store it. The meaning of the last three fields depends on `code`.
 */
export interface Property {
	code: string;
	param: string;
	min: number;
	max: number;
}

/** The code, param, min and max column names, with `#` standing for the column number. */
export type PropertyColumns = [code: string, param: string, min: string, max: string];

// An item references this code, but no table defines it.
const UNDEFINED_PROPERTY_CODE = "Gelid-Affix5";
const DISABLED_PROPERTY_PREFIX = "*";

function isEnabledProperty({ code }: Property): boolean {
	return (
		code !== "" && code !== UNDEFINED_PROPERTY_CODE && !code.startsWith(DISABLED_PROPERTY_PREFIX)
	);
}

/** Reads one property per entry of `suffixes`, which replaces the `#` in each column name. */
export function readPropertiesBySuffix(
	row: TableRow,
	[code, param, min, max]: PropertyColumns,
	suffixes: string[],
): Property[] {
	return suffixes
		.map((suffix) => ({
			code: getText(row, code.replace("#", suffix)),
			param: getText(row, param.replace("#", suffix)),
			min: getNumber(row, min.replace("#", suffix)),
			max: getNumber(row, max.replace("#", suffix)),
		}))
		.filter(isEnabledProperty);
}

/** Reads the properties in columns 1 to `columnCount`. */
export function readProperties(
	row: TableRow,
	columns: PropertyColumns,
	columnCount: number,
): Property[] {
	return readPropertiesBySuffix(row, columns, range(1, columnCount + 1).map(String));
}
