import type { Area } from "@/data/types/areas";
import type { RecipeAlternatives, RecipeTile, RecipeTint } from "@/data/types/recipes";
import recipeFacts from "../facts/cube-recipes.json";
import { getBaseName, getBaseRow } from "../tables/baseRows";
import type { CubeInput } from "../tables/cubeInputs";
import type { GameTables } from "../tables/gameTables";
import { getText, splitTokens, type TableRow } from "../tables/tableRow";
import { formatTileLabel } from "./formatTileLabel";
import { isTypeCode, resolveCubeCode, type TileAppearance } from "./resolveCubeCode";

interface CellDescription {
	text: string;
	tile: RecipeTile;
	alternatives?: RecipeAlternatives;
}

const ALL_TIERS_QUALIFIER = "upg";
/** Output codes for the first ingredient itself, and for a new item on its base. */
const FIRST_INPUT_CODES = ["useitem", "usetype"];

const QUALIFIER_LABELS: Record<string, string> = recipeFacts.qualifierLabels;
const OUTPUT_TEXTS: Record<string, string> = recipeFacts.outputs;
const PORTAL_AREA_IDS: Record<string, string[]> = recipeFacts.portalAreaIds;

const TINTS_BY_QUALIFIER: Record<string, RecipeTint> = {
	mag: "magic",
	rar: "rare",
	set: "set",
	uni: "unique",
	crf: "crafted",
};

function findQualityTint(qualifiers: string[]): RecipeTint | undefined {
	return qualifiers
		.map((qualifier) => TINTS_BY_QUALIFIER[qualifier])
		.find((tint) => tint !== undefined);
}

function getQualifierLabel(qualifier: string): string {
	const label = QUALIFIER_LABELS[qualifier];
	if (label === undefined) {
		throw new RangeError(`qualifierLabels has no label for "${qualifier}"`);
	}
	return label;
}

function listHigherTiers(gameTables: GameTables, baseCode: string): RecipeAlternatives["links"] {
	return ["ubercode", "ultracode"].map((column) => {
		const id = getText(getBaseRow(gameTables, baseCode), column);
		return { kind: "base", id, name: getBaseName(gameTables, getBaseRow(gameTables, id)) };
	});
}

export function describeInput(
	gameTables: GameTables,
	{ code, count, qualifiers }: CubeInput,
): CellDescription {
	const { name, appearance } = resolveCubeCode(gameTables, code);
	const qualifierLabels = qualifiers
		.filter((qualifier) => qualifier !== ALL_TIERS_QUALIFIER)
		.map(getQualifierLabel);
	const prefixes = isTypeCode(code) && qualifierLabels.length === 0 ? ["Any"] : qualifierLabels;
	const qualifiedName = [...prefixes, name].join(" ");
	const text = count > 1 ? `${count} × ${qualifiedName}` : qualifiedName;
	const tint = findQualityTint(qualifiers) ?? appearance.tint;
	const tile = { label: formatTileLabel(qualifiedName), count, ...appearance, tint };

	if (!qualifiers.includes(ALL_TIERS_QUALIFIER)) {
		return { text, tile };
	}
	const links = listHigherTiers(gameTables, code);
	return {
		text: `${text}, ${links.map((link) => link.name).join(" or ")}`,
		tile,
		alternatives: { caption: "Other bases", links },
	};
}

function getOutputText(gameTables: GameTables, row: TableRow): string {
	return OUTPUT_TEXTS[row.key] ?? resolveCubeCode(gameTables, getText(row, "output")).name;
}

function getOutputAppearance(
	gameTables: GameTables,
	row: TableRow,
	firstInputTile: RecipeTile,
): TileAppearance {
	const [code = "", ...qualifiers] = splitTokens(getText(row, "output"));
	const appearance = FIRST_INPUT_CODES.includes(code)
		? { glyph: firstInputTile.glyph, tint: firstInputTile.tint }
		: resolveCubeCode(gameTables, code).appearance;
	return { ...appearance, tint: findQualityTint(qualifiers) ?? appearance.tint };
}

function listDestinations(areas: Area[], areaIds: string[]): RecipeAlternatives["links"] {
	return areaIds.map((areaId) => {
		const area = areas.find(({ id }) => id === areaId);
		if (area === undefined) {
			throw new RangeError(`portalAreaIds has unknown area "${areaId}"`);
		}
		return { kind: "area", id: areaId, name: area.name };
	});
}

function describePortal(text: string, destinations: RecipeAlternatives["links"]): CellDescription {
	const tile: RecipeTile = { label: formatTileLabel(text), count: 1, glyph: "portal" };
	const [destination] = destinations;
	return destination !== undefined && destinations.length === 1
		? { text, tile: { ...tile, link: { kind: "area", id: destination.id } } }
		: { text, tile, alternatives: { caption: "Leads to", links: destinations } };
}

export function describeOutput(
	gameTables: GameTables,
	row: TableRow,
	firstInputTile: RecipeTile,
	areas: Area[],
): CellDescription {
	const text = getOutputText(gameTables, row);
	const portalAreaIds = PORTAL_AREA_IDS[row.key];
	if (portalAreaIds !== undefined) {
		return describePortal(text, listDestinations(areas, portalAreaIds));
	}
	const appearance = getOutputAppearance(gameTables, row, firstInputTile);
	return { text, tile: { label: formatTileLabel(text), count: 1, ...appearance } };
}
