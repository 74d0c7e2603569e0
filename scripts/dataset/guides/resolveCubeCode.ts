import type { RecipeGlyph, RecipeTile, RecipeTint } from "@/data/types/recipes";
import { buildBaseItem } from "../catalogue/buildBaseItems";
import recipeFacts from "../facts/cube-recipes.json";
import { findBaseRow, getBaseName, getBaseRow } from "../tables/baseRows";
import type { GameTables } from "../tables/gameTables";
import { getItemBaseCode, getItemId } from "../tables/itemRows";
import { findMiscCategory } from "../tables/miscCategories";
import { getFlag, getText, type TableRow } from "../tables/tableRow";

export type TileAppearance = Pick<RecipeTile, "glyph" | "tint" | "link">;

interface ResolvedCode {
	name: string;
	appearance: TileAppearance;
}

const TYPE_LABELS: Record<string, string> = recipeFacts.typeLabels;
const ITEM_LABELS: Record<string, string> = recipeFacts.itemLabels;

const APPEARANCES_BY_TYPE: Record<string, TileAppearance> = {
	any: { glyph: "anyItem" },
	weap: { glyph: "crossedSwords" },
	armo: { glyph: "bodyArmor" },
	tors: { glyph: "bodyArmor" },
	helm: { glyph: "helm" },
	shld: { glyph: "shield" },
	belt: { glyph: "belt" },
	amul: { glyph: "amulet", link: { kind: "base", id: "amu" } },
	ring: { glyph: "ring", link: { kind: "base", id: "rin" } },
	axe: { glyph: "axe" },
	knif: { glyph: "dagger" },
	swor: { glyph: "sword" },
	staf: { glyph: "staff" },
	pole: { glyph: "polearm" },
	spea: { glyph: "spear" },
	blun: { glyph: "mace" },
	rod: { glyph: "scepter" },
	hpot: { glyph: "potion" },
	mpot: { glyph: "potion" },
	gem0: { glyph: "gem" },
	gem1: { glyph: "gem" },
	gem2: { glyph: "gem" },
	gem3: { glyph: "gem" },
	gem4: { glyph: "gem" },
	gemd: { glyph: "gem" },
	gemr: { glyph: "gem" },
	gemz: { glyph: "skull" },
};

const TINTS_BY_TYPE: Record<string, RecipeTint> = {
	gema: "amethyst",
	gemd: "diamond",
	geme: "emerald",
	gemr: "ruby",
	gems: "sapphire",
	gemt: "topaz",
	gemz: "skull",
	hpot: "healing",
	mpot: "mana",
	rpot: "rejuvenation",
};

// These bases have neither a base category nor a miscellaneous one that suits them.
const GLYPHS_BY_BASE_CODE: Record<string, RecipeGlyph> = {
	leg: "leg",
	tbk: "tome",
	toa: "token",
	qbr: "relic",
	qey: "relic",
	qhr: "relic",
};

export function isTypeCode(code: string): boolean {
	return code in TYPE_LABELS;
}

function resolveType(typeCode: string): ResolvedCode {
	const name = TYPE_LABELS[typeCode];
	const appearance = APPEARANCES_BY_TYPE[typeCode];
	if (name === undefined || appearance === undefined) {
		throw new RangeError(`Item type "${typeCode}" has no label or no glyph`);
	}
	return { name, appearance: { ...appearance, tint: TINTS_BY_TYPE[typeCode] } };
}

function getBaseAppearance(gameTables: GameTables, baseRow: TableRow): TileAppearance {
	const code = getText(baseRow, "code");
	const glyph = GLYPHS_BY_BASE_CODE[code] ?? findMiscCategory(gameTables, baseRow);
	if (glyph === "rune") {
		return { glyph, link: { kind: "rune", id: code } };
	}
	if (glyph !== undefined) {
		return { glyph, tint: TINTS_BY_TYPE[getText(baseRow, "type")] };
	}
	return {
		glyph: buildBaseItem(gameTables, baseRow).category,
		// The catalogue omits quest items.
		link: getFlag(baseRow, "quest") ? undefined : { kind: "base", id: code },
	};
}

function resolveUniqueItem(gameTables: GameTables, index: string): ResolvedCode {
	const itemRow = gameTables.getRow("uniqueitems", "index", index);
	const { glyph } = getBaseAppearance(gameTables, getBaseRow(gameTables, getItemBaseCode(itemRow)));
	return {
		name: gameTables.getString(index),
		appearance: { glyph, tint: "unique", link: { kind: "item", id: getItemId(itemRow) } },
	};
}

/** Resolves the first token of a cube cell. Types come first, because "axe" is also a base code. */
export function resolveCubeCode(gameTables: GameTables, code: string): ResolvedCode {
	if (isTypeCode(code)) {
		return resolveType(code);
	}
	const baseRow = findBaseRow(gameTables, code);
	if (baseRow === undefined) {
		return resolveUniqueItem(gameTables, code);
	}
	return {
		name: ITEM_LABELS[code] ?? getBaseName(gameTables, baseRow),
		appearance: getBaseAppearance(gameTables, baseRow),
	};
}
