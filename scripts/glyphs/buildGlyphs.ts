import { writeFileSync } from "node:fs";
import path from "node:path";
import { icons as gameIcons } from "@iconify-json/game-icons";
import mapValues from "lodash/mapValues";
import { GLYPH_SOURCES } from "./glyphSources";

const OUTPUT_PATH = path.join(__dirname, "../../assets/glyphs.json");
const SINGLE_PATH_PATTERN = /^<path fill="currentColor" d="([^"]+)"\/>$/;

/** Returns the SVG path data of `iconName`, in a 512 x 512 viewBox. */
function getPathData(iconName: string): string {
	const icon = gameIcons.icons[iconName];
	if (icon === undefined) {
		throw new Error(`iconName "${iconName}" is not in @iconify-json/game-icons`);
	}

	const pathData = SINGLE_PATH_PATTERN.exec(icon.body)?.[1];
	if (pathData === undefined) {
		throw new Error(`The body of icon "${iconName}" is not a single <path> element`);
	}
	return pathData;
}

function main(): void {
	const pathDataByGlyphName = mapValues(GLYPH_SOURCES, getPathData);
	writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathDataByGlyphName, null, "\t")}\n`);
}

main();
