import { fireEvent, screen } from "@testing-library/react-native";
import { HARLEQUIN_CREST, HELLFIRE_TORCH, TYRAELS_MIGHT } from "../gameIds";
import { createFindsExcept } from "../grailFixtures";
import { renderApp, renderAppWithData } from "../renderApp";
import {
	enterSearch,
	flushPendingWork,
	getControl,
	openScreen,
	openTab,
	pressButton,
	selectOption,
	toggleCheckbox,
	fillField,
} from "../userActions";

async function openDropView(viewName: string) {
	await renderApp();
	await openScreen("Calculators", "Drop calculator");
	await selectOption(viewName);
}

async function openPlanner(...missingItemIds: string[]) {
	await renderAppWithData({ grail: createFindsExcept(...missingItemIds) });
	await openScreen("Calculators", "Farm planner");
	await flushPendingWork();
}

describe("best sources", () => {
	it("opens the Chance view at the row's figure", async () => {
		await openDropView("Best sources");

		await pressButton("1 in 1,648");

		expect(screen.getByTestId("headline")).toHaveTextContent("1 in 1,648");
	});

	it("ranks again after a change in the settings sheet", async () => {
		await openDropView("Best sources");

		await pressButton("Drop settings");
		await fillField("Magic find", "300");
		await pressButton("Done");

		expect(getControl("button", "Mephisto")).toHaveTextContent(/1 in 698/);
	});

	it("shows an empty state when no source matches the filters", async () => {
		await openDropView("Best sources");

		await selectOption("Normal");

		expect(screen.getByText("No sources match these filters")).toBeOnTheScreen();
	});
});

describe("loot table", () => {
	it("shows a searched item at the Chance view's figure", async () => {
		await openDropView("Loot table");

		await enterSearch("harlequin");

		expect(getControl("button", "Harlequin Crest")).toHaveTextContent(/1 in 1,648/);
	});

	it("hides a kind that is switched off", async () => {
		await openDropView("Loot table");
		await enterSearch("harlequin");

		await toggleCheckbox("Uniques");

		expect(screen.getByText("No drops match")).toBeOnTheScreen();
	});
});

describe("farm planner", () => {
	it("shows progress until the ranking is ready", async () => {
		await renderApp();
		await openTab("Calculators");

		fireEvent.press(getControl("button", "Farm planner"));

		expect(screen.getByRole("progressbar")).toBeOnTheScreen();
	});

	it("ranks sources for the missing items only", async () => {
		await openPlanner(TYRAELS_MIGHT);

		expect(screen.getByRole("heading", { name: "Baal" })).toBeOnTheScreen();
	});

	it("opens the missing items that a source drops", async () => {
		await openPlanner(HARLEQUIN_CREST, TYRAELS_MIGHT);

		await pressButton("Andariel");

		expect(screen.root).toHaveTextContent(/Missing items it drops1Harlequin Crest/);
	});

	it("says how to get an item that nothing drops", async () => {
		await openPlanner(HELLFIRE_TORCH);

		await pressButton("1 item won't drop this way");

		expect(getControl("button", "Hellfire Torch")).toHaveTextContent(/Uber Tristram/);
	});

	it("has nothing to rank for a finished grail", async () => {
		await openPlanner();

		expect(screen.getByText("Nothing left to farm")).toBeOnTheScreen();
	});
});
