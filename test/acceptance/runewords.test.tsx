import { act, fireEvent, screen } from "@testing-library/react-native";
import { ETH, ORT, TAL, THUL } from "../gameIds";
import { renderApp, renderAppWithData, restartApp } from "../renderApp";
import {
	enterSearch,
	fillField,
	getControl,
	openSearchResult,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

const STASH = { counts: { [TAL]: 2, [ETH]: 1, [THUL]: 4, [ORT]: 1 } };

async function applyImpossibleFilters() {
	await pressButton("Filters");
	await selectOption("6");
	await fillField("Max required level", "1");
	await pressButton("Show 0 runewords");
}

describe("list", () => {
	it("shows the empty message for 6 sockets and max level 1 (acceptance 4)", async () => {
		await renderApp();

		await applyImpossibleFilters();

		expect(screen.getByText("No runewords match these filters")).toBeOnTheScreen();
	});

	it("restores the full list with Clear filters (acceptance 4)", async () => {
		await renderApp();
		await applyImpossibleFilters();

		await pressButton("Clear filters");
		await pressButton("Filters");

		expect(screen.getByText("Show 94 runewords")).toBeOnTheScreen();
	});

	it("keeps the last results while the max level is invalid", async () => {
		await renderApp();
		await pressButton("Filters");
		await fillField("Max required level", "13");

		await fillField("Max required level", "130");

		expect(screen.getByRole("alert")).toHaveTextContent("Enter a level from 1 to 99.");
		expect(screen.getByText("Show 2 runewords")).toBeOnTheScreen();
	});

	it("filters by a contained rune", async () => {
		await renderApp();
		await pressButton("Filters");

		await pressButton("Contains rune");
		await selectOption("Eld");

		expect(screen.queryByText("Nadir")).toBeNull();
		expect(screen.getByText("Breath of the Dying")).toBeOnTheScreen();
	});

	it.each([
		{ name: "Stealth", expectedBadge: /Can make/ },
		{ name: "Spirit", expectedBadge: /Needs Amn/ },
		{ name: "Bulwark", expectedBadge: /Ladder only/ },
		{ name: "Mosaic", expectedBadge: /Not on ladder/ },
	])("marks $name with $expectedBadge", async ({ name, expectedBadge }) => {
		await renderAppWithData({ stash: STASH });

		await enterSearch(name);

		expect(getControl("button", name)).toHaveTextContent(expectedBadge);
	});
});

describe("detail", () => {
	it("opens once after a double tap", async () => {
		await renderApp();
		const row = getControl("button", "Stealth");

		act(() => {
			fireEvent.press(row);
			fireEvent.press(row);
		});

		expect(screen.getAllByText("Runes to farm", { includeHiddenElements: true })).toHaveLength(1);
	});

	it("compares owned with needed runes", async () => {
		await renderAppWithData({ stash: STASH });

		await openSearchResult("Spirit");

		expect(getControl("button", "Thul")).toHaveTextContent(/Have 4\/1/);
	});

	it("shows the bonuses of the chosen base kind", async () => {
		await renderApp();
		await openSearchResult("Spirit");

		await selectOption("In a shield");

		expect(screen.getByText("Cold Resist +35%")).toBeOnTheScreen();
	});

	it("shows how to cube a missing rune", async () => {
		await renderAppWithData({ stash: STASH });

		await openSearchResult("Spirit");

		expect(screen.getByText("3 Thul + Chipped Topaz → Amn")).toBeOnTheScreen();
	});

	it("shows where to farm a rune that cubing cannot give", async () => {
		await renderAppWithData({ stash: { counts: { [TAL]: 1 } } });

		await openSearchResult("Stealth");

		expect(getControl("button", "The Countess")).toHaveTextContent(
			/^Eth.*\d+ killsfor a 50% chance$/,
		);
	});

	it("keeps a favourite after a restart", async () => {
		const services = await renderApp();
		await openSearchResult("Enigma");
		await toggleCheckbox("Favourite");

		await restartApp(services);
		await toggleCheckbox("Favourites");

		expect(screen.getByText("Enigma")).toBeOnTheScreen();
	});
});
