import path from "node:path";
import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "../chromiumLaunchOptions";
import { IMAGE_SIZE, MARKUP_BY_FILE_NAME } from "./iconDefinitions";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");

function createHtmlDocument(markup: string): string {
	const viewBox = [-IMAGE_SIZE / 2, -IMAGE_SIZE / 2, IMAGE_SIZE, IMAGE_SIZE].join(" ");
	return `<body style="margin: 0"><svg display="block" viewBox="${viewBox}">${markup}</svg></body>`;
}

async function main(): Promise<void> {
	const browser = await chromium.launch(getChromiumLaunchOptions());
	try {
		const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
		for (const [fileName, markup] of Object.entries(MARKUP_BY_FILE_NAME)) {
			await page.setContent(createHtmlDocument(markup));
			// Chromium omits the alpha channel when every pixel is opaque, which the App Store
			// requires of icon.png.
			await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
		}
	} finally {
		await browser.close();
	}
}

void main();
