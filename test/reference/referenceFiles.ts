import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

function getReferencePath(fileName: string): string {
	const directory: unknown = process.env.REFERENCE_DIRECTORY;
	return typeof directory === "string" && directory !== ""
		? path.resolve(directory, fileName)
		: path.join(__dirname, "cases", fileName);
}

export function hasReferenceFile(fileName: string): boolean {
	return existsSync(getReferencePath(fileName));
}

/** Reads a case file from `REFERENCE_DIRECTORY`, or from the committed cases when that is unset. */
export function readReferenceFile(fileName: string): string {
	return readFileSync(getReferencePath(fileName), "utf8");
}
