import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import type { CatalogueIndex, CatalogueTables } from "@/data/types/catalogue";

export function buildCatalogueIndex(catalogues: CatalogueTables[]): CatalogueIndex {
	const runes = catalogues.flatMap((catalogue) => catalogue.runes);
	const runewords = catalogues.flatMap((catalogue) => catalogue.runewords);
	const items = catalogues.flatMap((catalogue) => catalogue.items);
	return {
		runeCodes: uniq(runes.map((rune) => rune.code)),
		runewordIds: uniq(runewords.map((runeword) => runeword.id)),
		items: uniqBy(items, "id").map(({ id, name }) => ({ id, name })),
	};
}
