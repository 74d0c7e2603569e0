import { expect, test } from "@playwright/test";
import {
	enterSearch,
	fillField,
	getButton,
	getCheckbox,
	getHeadline,
	getVisibleText,
	openApp,
	openScreen,
	openSearchResult,
	openTab,
	pressButton,
	selectOption,
} from "../actions";

// The browser header loads its back arrow on first use. On a phone the header is native.
const BACK_ICON_PATTERN = /@react-navigation\/.*\/back-icon\./;

test("every tab and calculator works offline and contacts no other origin (acceptance 12)", async ({
	context,
	page,
}) => {
	const requestedUrls: string[] = [];
	const failedUrls: string[] = [];
	context.on("request", (request) => requestedUrls.push(request.url()));
	context.on("requestfailed", (request) => failedUrls.push(request.url()));
	page.on("websocket", (socket) => requestedUrls.push(socket.url()));
	await openApp(page);
	await page.waitForLoadState("networkidle");
	await context.setOffline(true);

	await test.step("Runewords", async () => {
		await openSearchResult(page, "Enigma");
		await expect(getVisibleText(page, "+1 to Teleport")).toBeVisible();
	});

	await test.step("Rune stash", async () => {
		await openScreen(page, "Calculators", "Rune stash");
		await pressButton(page, "Increase Tal");
		await pressButton(page, "Increase Eth");
		await selectOption(page, "Runewords");
		await expect(getButton(page, "Stealth")).toBeVisible();
	});

	await test.step("Drop calculator", async () => {
		await openScreen(page, "Calculators", "Drop calculator");
		await fillField(page, "Magic find", "300");
		await expect(getHeadline(page)).toHaveText(/^1 in [\d,]+$/);
	});

	await test.step("Breakpoints", async () => {
		await openScreen(page, "Calculators", "Breakpoints");
		await fillField(page, "Item speed", "24");
		await expect(getHeadline(page)).toHaveText("9 frames");
	});

	await test.step("Farm planner", async () => {
		await openScreen(page, "Calculators", "Farm planner");
		await expect(getVisibleText(page, "kills gives a new item")).toBeVisible();
	});

	await test.step("Items", async () => {
		await openTab(page, "Items");
		await openSearchResult(page, "Harlequin Crest");
		await expect(getVisibleText(page, "+2 to All Skills")).toBeVisible();
	});

	await test.step("Grail", async () => {
		await openTab(page, "Grail");
		await enterSearch(page, "Harlequin Crest");
		await getCheckbox(page, "Harlequin Crest").click();
		await expect(getCheckbox(page, "Harlequin Crest")).toBeChecked();
	});

	await test.step("More", async () => {
		await openScreen(page, "More", "Areas");
		await expect(getButton(page, "Blood Moor")).toBeVisible();
		await openScreen(page, "More", "Mercenaries");
		await expect(getVisibleText(page, "Prayer aura")).toBeVisible();
		await openScreen(page, "More", "Cube recipes");
		await expect(getVisibleText(page, "Upgrade to Eld Rune")).toBeVisible();
	});

	const appOrigin = new URL(page.url()).origin;
	expect(requestedUrls.filter((url) => new URL(url).origin !== appOrigin)).toEqual([]);
	expect(failedUrls.filter((url) => !BACK_ICON_PATTERN.test(url))).toEqual([]);
});
