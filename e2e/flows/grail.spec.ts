import { expect, test } from "@playwright/test";
import {
	fillField,
	getButton,
	getCheckbox,
	getVisibleText,
	openApp,
	openSearchResult,
	openTab,
	pressButton,
	selectOption,
} from "../actions";

test("a fresh grail has no finds and lists every item as missing (acceptance 1)", async ({
	page,
}) => {
	await openApp(page);

	await openTab(page, "Grail");
	await selectOption(page, "Missing");

	await expect(page.getByRole("progressbar")).toHaveText(["Uniques0/385", "Sets0/127"]);
	await pressButton(page, "Filters");
	await expect(getButton(page, "Show 512 items")).toBeVisible();
});

for (const { timezoneId, currentTime } of [
	{ timezoneId: "America/Los_Angeles", currentTime: "2027-01-09T23:30:00-08:00" },
	{ timezoneId: "Pacific/Auckland", currentTime: "2027-01-09T00:30:00+13:00" },
]) {
	test.describe(`at ${currentTime}`, () => {
		test.use({ timezoneId });

		test("a find has today's date and survives a restart (acceptance 9)", async ({ page }) => {
			await page.clock.install({ time: currentTime });
			await openApp(page);
			await openTab(page, "Items");
			await openSearchResult(page, "Andariel's Visage");

			await getCheckbox(page, "Found").click();
			await page.reload();
			await openTab(page, "Grail");

			await expect(getVisibleText(page, "1/385")).toBeVisible();
			await pressButton(page, "Andariel's Visage");
			await expect(getVisibleText(page, "Found on 9 Jan 2027")).toBeVisible();
		});
	});
}

test("a long press edits the date and note of a find", async ({ page }) => {
	await openApp(page);
	await openTab(page, "Grail");
	await getCheckbox(page, "Andariel's Visage").click();

	await getButton(page, "Andariel's Visage").click({ delay: 900 });
	await pressButton(page, "Found on");
	await fillField(page, "Date", "2020-12-24");
	await fillField(page, "Note", "Pit run");
	await pressButton(page, "Save");

	await expect(getButton(page, "Andariel's Visage")).toContainText(
		"Found 24 Dec 2020 · has a note",
	);
});
