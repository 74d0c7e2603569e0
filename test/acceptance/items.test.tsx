import { screen } from "@testing-library/react-native";
import { HARLEQUIN_CREST, TAL_RASHAS_GUARDIANSHIP, TYRAELS_MIGHT } from "../gameIds";
import { createFind } from "../grailFixtures";
import { readStoredData } from "../memoryStorage";
import { renderApp, renderAppWithData, restartApp } from "../renderApp";
import { setTimeZone, SYSTEM_TIME_ZONE } from "../setTimeZone";
import {
	enterSearch,
	fillField,
	getControl,
	openScreen,
	openSearchResult,
	openTab,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

async function openItem(name: string) {
	await openTab("Items");
	await openSearchResult(name);
}

afterEach(() => setTimeZone(SYSTEM_TIME_ZONE));

describe("the Found toggle (acceptance 9)", () => {
	it("raises the grail count by 1", async () => {
		await renderApp();
		await openItem("Harlequin Crest");

		await toggleCheckbox("Found");
		await openTab("Grail");

		expect(screen.getByText("1/385")).toBeOnTheScreen();
	});

	it.each([
		{ timeZone: "UTC", currentTime: "2027-01-09T12:00:00Z" },
		{ timeZone: "America/Los_Angeles", currentTime: "2027-01-09T23:30:00-08:00" },
		{ timeZone: "Pacific/Auckland", currentTime: "2027-01-09T00:30:00+13:00" },
	])("stores the local date at $currentTime", async ({ timeZone, currentTime }) => {
		setTimeZone(timeZone);
		const { storage } = await renderApp({ currentTime });
		await openItem("Harlequin Crest");

		await toggleCheckbox("Found");

		expect(readStoredData(storage, "grail")).toEqual([
			createFind(HARLEQUIN_CREST, { foundAt: "2027-01-09" }),
		]);
	});

	it("keeps the find after a restart", async () => {
		const services = await renderApp();
		await openItem("Harlequin Crest");
		await toggleCheckbox("Found");

		await restartApp(services);
		await openItem("Harlequin Crest");

		expect(screen.getByText("Found on 9 Jan 2027")).toBeOnTheScreen();
	});
});

it("switches the list to set items", async () => {
	await renderApp();
	await openTab("Items");

	await selectOption("Set");

	expect(screen.getByText("Aldur's Advance")).toBeOnTheScreen();
});

it("shows a found badge on a row", async () => {
	await renderAppWithData({ grail: [createFind(HARLEQUIN_CREST)] });
	await openTab("Items");

	await enterSearch("shako");

	expect(getControl("button", "Harlequin Crest")).toHaveTextContent(/Found/);
});

it("shows an error when the minimum level exceeds the maximum", async () => {
	await renderApp();
	await openScreen("Items", "Filters");

	await fillField("Min required level", "60");
	await fillField("Max required level", "30");

	expect(screen.getByRole("alert")).toHaveTextContent(
		"The minimum level can't be above the maximum.",
	);
});

it("opens the drop calculator with the item preselected", async () => {
	await renderApp();
	await openItem("Windforce");

	await pressButton("Drop chance");

	expect(screen.getByLabelText("Item: Windforce")).toBeOnTheScreen();
});

it("remembers a preselected item after a restart", async () => {
	const services = await renderApp();
	await openItem("Windforce");
	await pressButton("Drop chance");

	await restartApp(services);
	await openScreen("Calculators", "Drop calculator");

	expect(screen.getByLabelText("Item: Windforce")).toBeOnTheScreen();
});

it("counts the found pieces on the set screen", async () => {
	await renderAppWithData({ grail: [createFind(TAL_RASHAS_GUARDIANSHIP)] });
	await openItem("Tal Rasha's Guardianship");

	await pressButton("Tal Rasha's Wrappings");

	expect(screen.getByRole("progressbar", { name: "Pieces found" })).toHaveAccessibilityValue({
		now: 1,
		max: 5,
	});
});

it.each([
	{ name: "Tyrael's Might", expectedBadge: /Found/ },
	{ name: "Templar's Might", expectedBadge: /Missing/ },
])("marks $name as $expectedBadge on its base's screen", async ({ name, expectedBadge }) => {
	await renderAppWithData({ grail: [createFind(TYRAELS_MIGHT)] });
	await openTab("Items");
	await enterSearch("Sacred Armor");

	await pressButton("Elite body armor");

	expect(getControl("button", name)).toHaveTextContent(expectedBadge);
});

it("opens the recipe of an item that only the cube makes", async () => {
	await renderApp();
	await pressButton("I play Reign of the Warlock");
	await openItem("Renewed Cold Rupture");

	await pressButton("Cube recipe");

	expect(screen.getByRole("button", { name: /Latent Cold Rupture/ })).toBeOnTheScreen();
});
