import type { Area } from "@/data/types/areas";
import { RECIPE_GROUPS, type CubeRecipe, type RecipeGroup } from "@/data/types/recipes";
import recipeFacts from "../facts/cube-recipes.json";
import { buildStatLines } from "../stats/buildStatLines";
import { readProperties, type PropertyColumns } from "../stats/properties";
import { readCubeInputs } from "../tables/cubeInputs";
import type { GameTables } from "../tables/gameTables";
import { getFlag, type TableRow } from "../tables/tableRow";
import { describeInput, describeOutput } from "./describeCubeCells";

const PROPERTY_COLUMN_COUNT = 5;
const PROPERTY_COLUMNS: PropertyColumns = ["mod #", "mod # param", "mod # min", "mod # max"];

const TITLES: Record<string, string> = recipeFacts.titles;
/** A row without a title of its own gets its group's prefix, followed by its output. */
const TITLE_PREFIXES: Partial<Record<RecipeGroup, string>> = {
	runes: "Upgrade to",
	gems: "Upgrade to",
	crafted: "Craft",
};

function getTitle(row: TableRow, group: RecipeGroup, outputText: string): string {
	const prefix = TITLE_PREFIXES[group];
	const title = TITLES[row.key] ?? (prefix && `${prefix} ${outputText}`);
	if (title === undefined) {
		throw new RangeError(`titles has no entry for cubemain row ${row.key}`);
	}
	return title;
}

function buildRecipe(
	gameTables: GameTables,
	row: TableRow,
	group: RecipeGroup,
	areas: Area[],
): CubeRecipe {
	const inputs = readCubeInputs(row).map((input) => describeInput(gameTables, input));
	const [firstInput] = inputs;
	if (firstInput === undefined) {
		throw new RangeError(`cubemain row ${row.key} has no input`);
	}
	const output = describeOutput(gameTables, row, firstInput.tile, areas);
	// In the other groups these columns hold sockets and level increases, which the text states.
	const properties =
		group === "crafted" ? readProperties(row, PROPERTY_COLUMNS, PROPERTY_COLUMN_COUNT) : [];

	return {
		id: `recipe-${row.key}`,
		group,
		title: getTitle(row, group, output.text),
		inputs: inputs.map(({ text }) => text),
		output: output.text,
		notes: recipeFacts.notes
			.filter(({ rows }) => rows.includes(Number(row.key)))
			.map(({ text }) => text)
			.join(" "),
		inputTiles: inputs.map(({ tile }) => tile),
		outputTile: output.tile,
		alternatives: firstInput.alternatives ?? output.alternatives,
		stats: buildStatLines(gameTables, properties),
	};
}

export function buildRecipes(gameTables: GameTables, areas: Area[]): CubeRecipe[] {
	const enabledRows = gameTables.getRows("cubemain").filter((row) => getFlag(row, "enabled"));
	const groupedRowKeys = Object.values(recipeFacts.groups).flat();
	const ungroupedRow = enabledRows.find(({ key }) => !groupedRowKeys.includes(Number(key)));
	if (ungroupedRow !== undefined) {
		throw new RangeError(`groups has no entry for cubemain row ${ungroupedRow.key}`);
	}

	return RECIPE_GROUPS.flatMap((group) =>
		recipeFacts.groups[group]
			.flatMap((rowKey) => enabledRows.filter(({ key }) => Number(key) === rowKey))
			.map((row) => buildRecipe(gameTables, row, group, areas)),
	);
}
