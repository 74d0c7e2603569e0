import { expect, test } from "@playwright/test";
import { loadDataset } from "@/data/loadDataset";
import {
	exportBackup,
	getVisibleText,
	openApp,
	openScreen,
	openSearchResult,
	openTab,
	pickFile,
	pressButton,
} from "../actions";

const IMPORTED_FIND_COUNT = 270;

/** Returns a d2-holy-grail export of the first uniques by name, which excludes both Sacred Armors. */
function createTrackerFile(): string {
	const items = loadDataset("lod")
		.items.filter(({ kind }) => kind === "unique")
		.slice(0, IMPORTED_FIND_COUNT);
	const entries = Object.fromEntries(items.map(({ name }) => [name, { wasFound: true }]));
	return JSON.stringify({ uniques: { other: { charms: { all: entries } } } });
}

test("an imported collection guides farming and moves to a new phone", async ({
	browser,
	page,
}) => {
	await openApp(page);

	await test.step("import 270 finds", async () => {
		await openTab(page, "More");
		await pickFile(page, "Import", createTrackerFile());
		await expect(page.getByRole("dialog")).toContainText("270Added");
		await pressButton(page, "Done");
	});

	await test.step("look up an unidentified Sacred Armor", async () => {
		await openTab(page, "Items");
		await openSearchResult(page, "Sacred Armor");
		await expect(getVisibleText(page, "Pick up a unique or set one")).toBeVisible();
	});

	await test.step("open the farm planner", async () => {
		await openScreen(page, "Grail", "Where to farm next");
		await expect(getVisibleText(page, "Best for your 242 missing items")).toBeVisible();
	});

	await test.step("restore the backup in empty storage", async () => {
		await openTab(page, "More");
		const backupText = await exportBackup(page);
		const secondPage = await browser.newPage();
		await openApp(secondPage);
		await openTab(secondPage, "More");
		await pickFile(secondPage, "Restore", backupText);
		await expect(
			secondPage.getByRole("group", { name: "Grail finds: 0 now, 270 in the backup" }),
		).toBeVisible();
		await pressButton(secondPage, "Restore backup");
		await openTab(secondPage, "Grail");
		await expect(getVisibleText(secondPage, "270/385")).toBeVisible();
		await secondPage.close();
	});
});
