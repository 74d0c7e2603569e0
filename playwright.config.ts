import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromiumLaunchOptions";

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8190);

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	reporter: "list",
	timeout: 60_000,
	expect: { timeout: 10_000 },
	webServer: { command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
	use: {
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		isMobile: true,
		actionTimeout: 15_000,
		launchOptions: getChromiumLaunchOptions(),
	},
	projects: [
		{ name: "flows", testDir: "e2e/flows" },
		{
			name: "timing",
			testMatch: "timing.bench.ts",
			use: {
				launchOptions: getChromiumLaunchOptions(["--js-flags=--jitless"]),
				contextOptions: { reducedMotion: "reduce" },
			},
		},
		{
			name: "accessibility",
			testMatch: "accessibility.spec.ts",
			use: { contextOptions: { reducedMotion: "reduce" } },
		},
		{
			name: "screenshots",
			testMatch: "screenshots.spec.ts",
			use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
		},
	],
});
