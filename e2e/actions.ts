import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

const SEARCH_SETTLE_MS = 250;

type Scope = Page | Locator;
type TabName = "Runewords" | "Calculators" | "Items" | "Grail" | "More";

/** Matches an accessible name that is `text`, or that starts with it as whole words. */
function createNamePattern(text: string): RegExp {
	return new RegExp(`^${escapeRegExp(text)}(?![\\w'])`);
}

export function getButton(scope: Scope, name: string): Locator {
	return scope.getByRole("button", { name: createNamePattern(name) }).first();
}

export function getCheckbox(scope: Scope, name: string): Locator {
	return scope.getByRole("checkbox", { name, exact: true });
}

/** Screens under the current one stay mounted, so a plain text query would match them too. */
export function getVisibleText(scope: Scope, text: string | RegExp): Locator {
	return scope
		.getByText(text)
		.and(scope.locator(':not([aria-hidden="true"] *)'))
		.filter({ visible: true })
		.first();
}

export function getHeadline(page: Page): Locator {
	return page.locator('[data-testid="headline"]:visible:not([aria-hidden="true"] *)');
}

export function getSheet(page: Page): Locator {
	return page.getByRole("dialog").last();
}

/** `scenario` names the sample data or failure in dev/createBrowserServices.ts. */
export async function openApp(page: Page, scenario = "empty"): Promise<void> {
	await page.goto(`/?scenario=${scenario}`);
	await expect(page.getByRole("tablist")).toBeVisible();
}

export async function openTab(page: Page, name: TabName): Promise<void> {
	await page.getByRole("tab", { name }).click();
}

export async function pressButton(scope: Scope, name: string): Promise<void> {
	await getButton(scope, name).click();
}

/** Opens a tab and presses one of the buttons on its first screen. */
export async function openScreen(page: Page, tabName: TabName, buttonName: string): Promise<void> {
	await openTab(page, tabName);
	await pressButton(page, buttonName);
}

export async function selectOption(scope: Scope, name: string): Promise<void> {
	await scope
		.getByRole("radio", { name: createNamePattern(name) })
		.first()
		.click();
}

export async function fillField(scope: Scope, label: string, text: string): Promise<void> {
	await scope.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export async function enterSearch(scope: Scope, text: string): Promise<void> {
	const searchBox = scope.getByRole("searchbox");
	await searchBox.fill(text);
	// Rows are recycled when the debounced search applies, so an earlier click could hit another row.
	await searchBox.page().waitForTimeout(SEARCH_SETTLE_MS);
}

/** Opens the picker of the row or field `fieldLabel` and chooses `optionName`. */
export async function pickOption(
	page: Page,
	fieldLabel: string,
	optionName: string,
): Promise<void> {
	await pressButton(page, `${fieldLabel}:`);
	await enterSearch(getSheet(page), optionName);
	await selectOption(getSheet(page), optionName);
}

export async function openSearchResult(page: Page, name: string): Promise<void> {
	await enterSearch(page, name);
	await pressButton(page, name);
}

/** Presses a button that opens the file picker, and picks a file that holds `text`. */
export async function pickFile(page: Page, buttonName: string, text: string): Promise<void> {
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, buttonName);
	await (
		await fileChooser
	).setFiles({ name: "file.json", mimeType: "application/json", buffer: Buffer.from(text) });
}

export async function scrollToText(page: Page, text: string): Promise<void> {
	await getVisibleText(page, text).evaluate((element) =>
		element.scrollIntoView({ block: "start" }),
	);
}

export async function goBack(page: Page): Promise<void> {
	await page
		.getByRole("link", { name: /back$/ })
		.or(page.getByRole("button", { name: /back$/ }))
		.click();
}

export async function exportBackup(page: Page): Promise<string> {
	const download = page.waitForEvent("download");
	await pressButton(page, "Backup");
	return readFile(await (await download).path(), "utf8");
}
