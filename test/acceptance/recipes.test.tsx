import { screen } from "@testing-library/react-native";
import { renderApp } from "../renderApp";
import { enterSearch, openScreen, pressButton, selectOption, toggleCheckbox } from "../userActions";

async function searchRecipes(searchText: string) {
	await renderApp();
	await openScreen("More", "Cube recipes");
	await enterSearch(searchText);
}

it("starts with the rune upgrades", async () => {
	await searchRecipes("");

	expect(screen.root).toHaveTextContent(/Runes32Upgrade to Eld Rune×3ElEld/);
});

it("shows only the chosen group", async () => {
	await searchRecipes("");

	await toggleCheckbox("Portals");

	expect(screen.getByText("Open Uber Tristram")).toBeOnTheScreen();
	expect(screen.queryByText("Upgrade to Eld Rune")).not.toBeOnTheScreen();
});

it("shows the fixed bonuses and the notes of a crafted item", async () => {
	await searchRecipes("caster amulet");

	expect(screen.root).toHaveTextContent(/\+5-10% Faster Cast Rate.*Also rolls 1-4 random bonuses/);
});

it("gives a tile with a short label its full name", async () => {
	await searchRecipes("socket a helm");

	expect(screen.getByLabelText("Result: Same Helm with 1-3 Sockets")).toHaveTextContent(
		"1-3 Sockets",
	);
});

it.each([
	{ searchText: "socket a helm", buttonName: "Thul Rune", expectedHeading: /^Thul/ },
	{ searchText: "blood gloves", buttonName: "Magic Heavy Gloves", expectedHeading: "Heavy Gloves" },
	{
		searchText: "blood gloves",
		buttonName: "Vampirebone Gloves",
		expectedHeading: "Vampirebone Gloves",
	},
	{ searchText: "soj", buttonName: "The Stone of Jordan", expectedHeading: "The Stone of Jordan" },
	{ searchText: "cow", buttonName: "Result: Portal", expectedHeading: "The Secret Cow Level" },
	{ searchText: "key of hate", buttonName: "Furnace of Pain", expectedHeading: "Furnace of Pain" },
])("opens the screen of $buttonName", async ({ searchText, buttonName, expectedHeading }) => {
	await searchRecipes(searchText);

	await pressButton(buttonName);

	expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

it("restores the list from the empty state", async () => {
	await searchRecipes("zzz");

	await pressButton("Show all recipes");

	expect(screen.getByText("Upgrade to Eld Rune")).toBeOnTheScreen();
});

it("has no Renewed charms in Lord of Destruction", async () => {
	await searchRecipes("renewed");

	expect(screen.getByText("No recipes match this search")).toBeOnTheScreen();
});

it("has the Renewed charms in Reign of the Warlock", async () => {
	await renderApp();
	await openScreen("More", "Game");
	await selectOption("Reign of the Warlock");

	await pressButton("Cube recipes");
	await enterSearch("renewed");

	expect(screen.getAllByText(/^Renew /)).toHaveLength(6);
});
