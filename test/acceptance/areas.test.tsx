import { screen } from "@testing-library/react-native";
import { renderApp } from "../renderApp";
import {
	enterSearch,
	getControl,
	openScreen,
	openSearchResult,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

async function openAreas() {
	await renderApp();
	await openScreen("More", "Areas");
}

async function openArea(areaName: string) {
	await openAreas();
	await openSearchResult(areaName);
}

function getFirstAreaRow() {
	return screen.getAllByLabelText(/Hell level \d+/)[0];
}

it("starts with the first area of Act I, its levels and its immunities", async () => {
	await openAreas();

	expect(getFirstAreaRow()).toHaveAccessibleName(
		"Blood Moor, Act I, Normal level 1, Nightmare level 36, Hell level 67, may have fire and cold immunes",
	);
});

it("sorts by Hell level", async () => {
	await openAreas();

	await selectOption("By Hell level");

	expect(screen.getByRole("heading", { name: "Level 87" })).toBeOnTheScreen();
	expect(getControl("button", "Arreat Summit")).toHaveTextContent(/Act V/);
});

it("shows only the Hell level of a Hell-only area", async () => {
	await openAreas();

	await enterSearch("Uber Tristram");

	expect(getFirstAreaRow()).toHaveTextContent("Uber Tristram––83");
});

it("counts the level 85 areas in the filter sheet", async () => {
	await openAreas();

	await pressButton("Filters");
	await toggleCheckbox("Level 85 only");

	expect(getControl("button", "Show")).toHaveTextContent("Show 32 areas");
});

it("hides areas whose monsters can be immune to the chosen element", async () => {
	await openAreas();

	await pressButton("Filters");
	await toggleCheckbox("Cold");
	await pressButton("Show");

	expect(screen.queryByText("Blood Moor")).not.toBeOnTheScreen();
	expect(getControl("button", "Mausoleum")).toBeOnTheScreen();
});

it("restores the list from the empty state", async () => {
	await openAreas();
	await enterSearch("zzz");

	await pressButton("Clear filters");

	expect(getControl("button", "Blood Moor")).toBeOnTheScreen();
});

describe("area detail", () => {
	it("lists bosses, super uniques and monsters in that order", async () => {
		await openArea("The Chaos Sanctuary");

		expect(screen.root).toHaveTextContent(
			/Bosses1Diablo.*Super uniques3Grand Vizier.*Monsters4Doom Knight/,
		);
	});

	it("opens the drop calculator with the monster, area and difficulty chosen", async () => {
		await openArea("Pit Level 1");

		await selectOption("Nightmare");
		await pressButton("Dark Archer");

		expect(getControl("button", "Monster: Dark Archer")).toHaveTextContent(
			/Pit Level 1 · level 39/,
		);
	});

	it("disables the other difficulties of a Hell-only area", async () => {
		await openArea("Matron's Den");

		expect(getControl("radio", "Normal")).toBeDisabled();
		expect(getControl("radio", "Nightmare")).toBeDisabled();
	});

	it("warns of immunities even when no ordinary monster has one", async () => {
		await openArea("The Secret Cow Level");

		expect(screen.getByText(/can have immunities of their own/)).toBeOnTheScreen();
	});

	it("explains an area without drop sources", async () => {
		await openArea("Valley of Snakes");

		expect(screen.getByText("No monster in this area drops random items.")).toBeOnTheScreen();
	});
});
