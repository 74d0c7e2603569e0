import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import * as z from "zod/v3";

const BUNDLE_DIRECTORY = path.join(__dirname, "../dist/_expo/static/js");
const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|\/react-native-web\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
	const directory = path.join(BUNDLE_DIRECTORY, platform);
	const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
	if (fileName === undefined) {
		throw new Error(`${directory} has no Hermes bytecode file`);
	}
	const bundlePath = path.join(directory, fileName);
	const byteCount = statSync(bundlePath).size;
	if (byteCount > MAX_BUNDLE_BYTES) {
		throw new RangeError(
			`The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
		);
	}

	const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(", ")}`);
	}
	console.log(`${platform}: ${byteCount} bytes of bytecode, no development sources`);
}

checkBundle("ios");
checkBundle("android");
