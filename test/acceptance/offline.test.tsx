import { screen } from "@testing-library/react-native";
import { renderApp } from "../renderApp";
import {
	fillField,
	getControl,
	openScreen,
	openSearchResult,
	openTab,
	pressButton,
	selectOption,
	toggleCheckbox,
	enterSearch,
} from "../userActions";

const requestNetwork = jest.fn(() => {
	throw new TypeError("Network request failed");
});

describe("without a network (acceptance 12)", () => {
	beforeEach(async () => {
		requestNetwork.mockClear();
		Object.assign(globalThis, {
			fetch: requestNetwork,
			XMLHttpRequest: requestNetwork,
			WebSocket: requestNetwork,
		});
		await renderApp();
	});

	afterEach(() => {
		expect(requestNetwork).not.toHaveBeenCalled();
	});

	it("shows a runeword's bonuses", async () => {
		await openSearchResult("Enigma");

		expect(screen.getByText("+1 to Teleport")).toBeOnTheScreen();
	});

	it("finds the runewords that the stash can make", async () => {
		await openScreen("Calculators", "Rune stash");

		await pressButton("Increase Tal");
		await pressButton("Increase Eth");
		await selectOption("Runewords");

		expect(screen.root).toHaveTextContent(/Can make now1Stealth/);
	});

	it("calculates a drop chance", async () => {
		await openScreen("Calculators", "Drop calculator");

		await fillField("Magic find", "300");

		expect(screen.getByTestId("headline")).toHaveTextContent(/^1 in [\d,]+$/);
	});

	it("calculates a breakpoint", async () => {
		await openScreen("Calculators", "Breakpoints");

		await fillField("Item speed", "24");

		expect(screen.getByTestId("headline")).toHaveTextContent("9 frames");
	});

	it("plans a farming route", async () => {
		await openScreen("Calculators", "Farm planner");

		expect(await screen.findByText("kills gives a new item")).toBeOnTheScreen();
	});

	it("shows an item's bonuses", async () => {
		await openTab("Items");

		await openSearchResult("Harlequin Crest");

		expect(screen.getByText("+2 to All Skills")).toBeOnTheScreen();
	});

	it("records a grail find", async () => {
		await openTab("Grail");
		await enterSearch("Harlequin Crest");

		await toggleCheckbox("Harlequin Crest");

		expect(getControl("checkbox", "Harlequin Crest")).toBeChecked();
	});

	it.each([
		{ guideName: "Areas", expectedText: "Blood Moor" },
		{ guideName: "Mercenaries", expectedText: "Desert Mercenary · hired from Greiz" },
		{ guideName: "Cube recipes", expectedText: "Upgrade to Eld Rune" },
	])("shows $guideName", async ({ guideName, expectedText }) => {
		await openScreen("More", guideName);

		expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
	});
});
