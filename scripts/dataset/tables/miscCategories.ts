import type { MiscCategory } from "@/data/types/drops";
import { getTypeCodes } from "./baseRows";
import type { GameTables } from "./gameTables";
import { getText, type TableRow } from "./tableRow";

// The first rule that matches applies. Quest items all have one type, so they are listed by code.
const CATEGORY_RULES: { category: MiscCategory; typeCodes?: string[]; baseCodes?: string[] }[] = [
	{ category: "rune", typeCodes: ["rune"] },
	{ category: "skull", typeCodes: ["gemz"] },
	{ category: "gem", typeCodes: ["gem"] },
	{ category: "potion", typeCodes: ["poti", "tpot"] },
	{ category: "scroll", typeCodes: ["scro"] },
	{ category: "quiver", typeCodes: ["bowq", "xboq"] },
	{ category: "key", baseCodes: ["key", "pk1", "pk2", "pk3"] },
	{ category: "essence", baseCodes: ["tes", "ceh", "bet", "fed"] },
	{ category: "organ", baseCodes: ["dhn", "bey", "mbr"] },
	{ category: "shard", baseCodes: ["xa1", "xa2", "xa3", "xa4", "xa5"] },
	{ category: "statue", baseCodes: ["ua1", "ua2", "ua3", "ua4", "ua5"] },
];

export function findMiscCategory(
	gameTables: GameTables,
	baseRow: TableRow,
): MiscCategory | undefined {
	const baseTypeCodes = getTypeCodes(gameTables, getText(baseRow, "type"));
	return CATEGORY_RULES.find(
		({ typeCodes = [], baseCodes = [] }) =>
			baseCodes.includes(getText(baseRow, "code")) ||
			typeCodes.some((typeCode) => baseTypeCodes.includes(typeCode)),
	)?.category;
}
