import { execSync } from "node:child_process";
import type { LaunchOptions } from "@playwright/test";

function findChromiumPath(): string {
	const configuredPath: unknown = process.env.CHROMIUM_PATH;
	return typeof configuredPath === "string"
		? configuredPath
		: execSync("command -v chromium || command -v chromium-browser").toString().trim();
}

/** Launches `CHROMIUM_PATH`, or the Chromium on PATH, with its background networking disabled. */
export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
	return {
		executablePath: findChromiumPath(),
		args: [
			"--disable-gpu",
			"--disable-quic",
			"--no-first-run",
			"--disable-background-networking",
			"--disable-component-update",
			"--disable-sync",
			...extraArguments,
		],
	};
}
