import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildBreakpointTables } from "./breakpoints/buildBreakpointTables";
import { buildCatalogueIndex } from "./buildCatalogueIndex";
import { buildCatalogueTables } from "./catalogue/buildCatalogueTables";
import { buildDropTables } from "./drops/buildDropTables";
import { extractCommonRecords, type Tables } from "./extractCommonRecords";
import { buildGuideTables } from "./guides/buildGuideTables";
import { serializeTables } from "./serializeTables";
import { openGameTables } from "./tables/gameTables";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../data/generated");

const TABLE_BUILDERS = {
	catalogue: buildCatalogueTables,
	drops: buildDropTables,
	breakpoints: buildBreakpointTables,
	guides: buildGuideTables,
};

/** Returns the content of every generated file, keyed by its path in the output directory. */
function buildFiles(jsonDirectory: string): Map<string, Tables> {
	const lod = openGameTables(jsonDirectory, "lod");
	const rotw = openGameTables(jsonDirectory, "rotw");
	const files = new Map<string, Tables>();

	for (const [fileName, buildTables] of Object.entries(TABLE_BUILDERS)) {
		const tablesByDirectory = extractCommonRecords(
			{ ...buildTables(lod) },
			{ ...buildTables(rotw) },
		);
		for (const [directory, tables] of Object.entries(tablesByDirectory)) {
			files.set(`${directory}/${fileName}.json`, tables);
		}
	}
	files.set("index.json", { ...buildCatalogueIndex([lod, rotw].map(buildCatalogueTables)) });
	return files;
}

function main(): void {
	const jsonDirectory = process.argv[2];
	if (jsonDirectory === undefined) {
		console.error("Usage: npm run build:dataset -- <path of d2data's json directory>");
		process.exit(2);
	}

	for (const [relativePath, tables] of buildFiles(jsonDirectory)) {
		const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
		mkdirSync(path.dirname(outputPath), { recursive: true });
		writeFileSync(outputPath, serializeTables(tables));
	}
}

main();
