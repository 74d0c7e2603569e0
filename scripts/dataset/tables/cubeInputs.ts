import { getTextList, splitTokens, type TableRow } from "./tableRow";

const INPUT_COLUMN_COUNT = 7;
const QUANTITY_PREFIX = "qty=";

export interface CubeInput {
	/** An item type, a base code or a unique's `index`. */
	code: string;
	count: number;
	/** The remaining tokens of the cell, in order. */
	qualifiers: string[];
}

export function readCubeInputs(recipeRow: TableRow): CubeInput[] {
	return getTextList(recipeRow, "input ", INPUT_COLUMN_COUNT).map((cellText) => {
		const [code = "", ...tokens] = splitTokens(cellText);
		const quantityToken = tokens.find((token) => token.startsWith(QUANTITY_PREFIX));
		return {
			code,
			count: quantityToken ? Number(quantityToken.slice(QUANTITY_PREFIX.length)) : 1,
			qualifiers: tokens.filter((token) => token !== quantityToken),
		};
	});
}
