import { screen } from "@testing-library/react-native";
import { COLD_RUPTURE } from "../gameIds";
import { createFind } from "../grailFixtures";
import { renderApp, renderAppWithData, restartApp } from "../renderApp";
import { openScreen, openSearchResult, openTab, pressButton, selectOption } from "../userActions";

async function chooseGame(gameName: string) {
	await openScreen("More", "Game");
	await selectOption(gameName);
}

it("offers the other game on first use", async () => {
	await renderApp();

	await pressButton("I play Reign of the Warlock");
	await openTab("Grail");

	expect(screen.getByText("0/403")).toBeOnTheScreen();
});

it("does not show the game card again once it is dismissed", async () => {
	const services = await renderApp();
	await pressButton("Keep Lord of Destruction");

	await restartApp(services);

	expect(screen.queryByText("Showing Lord of Destruction")).toBeNull();
});

it("keeps a find through a game that lacks the item", async () => {
	await renderAppWithData({ grail: [createFind(COLD_RUPTURE)] });

	await chooseGame("Reign of the Warlock");
	await chooseGame("Lord of Destruction");
	await openTab("Grail");

	expect(screen.getByText("1/385")).toBeOnTheScreen();
});

it("closes the screen of an item that the new game lacks", async () => {
	await renderApp();
	await openTab("Items");
	await openSearchResult("Cold Rupture");

	await chooseGame("Reign of the Warlock");
	await openTab("Items");

	expect(screen.getByText("Latent Cold Rupture")).toBeOnTheScreen();
});

it("applies the chosen appearance", async () => {
	await renderApp();

	await openScreen("More", "Appearance");
	await selectOption("Dark");

	expect(screen.getByText("Appearance")).toHaveStyle({ color: "#fafaf9" });
});

it("passes the chosen appearance to the system's dialogs", async () => {
	const { setNativeAppearance } = await renderApp();

	await openScreen("More", "Appearance");
	await selectOption("Dark");

	expect(setNativeAppearance).toHaveBeenLastCalledWith("dark");
});
