import { expect, test } from "@playwright/test";
import { exportBackup, getVisibleText, openApp, openTab, pickFile, pressButton } from "../actions";

function removeExportTime(backupText: string): string {
	return backupText.replace(/"exportedAt".*/, "");
}

test.beforeEach(async ({ page }) => {
	await openApp(page, "sample");
	await openTab(page, "More");
});

test("export, reset and restore bring everything back (acceptance 10)", async ({ page }) => {
	const backupText = await exportBackup(page);
	await pressButton(page, "Reset all data");
	await pressButton(page, "Erase everything");

	await pickFile(page, "Restore", backupText);
	await expect(page.getByRole("group", { name: "Runes: 0 now, 18 in the backup" })).toBeVisible();
	await pressButton(page, "Restore backup");

	await expect(getVisibleText(page, "Backup restored.")).toBeVisible();
	expect(removeExportTime(await exportBackup(page))).toBe(removeExportTime(backupText));
});

test("a non-JSON file gives an error and changes nothing (acceptance 11)", async ({ page }) => {
	const backupText = await exportBackup(page);

	await pickFile(page, "Restore", "This is a shopping list.");

	await expect(page.getByRole("alert")).toContainText("isn't valid JSON");
	expect(removeExportTime(await exportBackup(page))).toBe(removeExportTime(backupText));
});
