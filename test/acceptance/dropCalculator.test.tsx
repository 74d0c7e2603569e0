import { screen } from "@testing-library/react-native";
import { DEFAULT_DROP_INPUTS, type DropInputs } from "@/engine/drops/dropInputs";
import { HELL_ANDARIEL, HELL_COUNTESS, HELL_PINDLESKIN } from "../drops/dropFixtures";
import { IST, STONE_OF_JORDAN } from "../gameIds";
import { renderApp, renderAppWithData, restartApp } from "../renderApp";
import { fillField, openScreen, pickOption, pressButton, toggleCheckbox } from "../userActions";

async function openCalculator(inputs: Partial<DropInputs> = {}) {
	const services = await renderAppWithData({ dropInputs: { ...DEFAULT_DROP_INPUTS, ...inputs } });
	await openScreen("Calculators", "Drop calculator");
	return services;
}

/** Returns the N of the "1 in N" headline. */
function readOdds() {
	return Number(String(screen.getByTestId("headline").props.children).replace(/1 in |,/g, ""));
}

async function pressRepeatedly(buttonName: string, pressCount: number) {
	for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
		await pressButton(buttonName);
	}
}

it("answers for Harlequin Crest from Hell Mephisto on first use", async () => {
	await renderApp();

	await openScreen("Calculators", "Drop calculator");

	expect(screen.getByTestId("headline")).toHaveTextContent("1 in 1,648");
});

it("raises the unique chance by less than 4× with 300 magic find (acceptance 5)", async () => {
	await openCalculator();
	const initialOdds = readOdds();

	await fillField("Magic find", "300");

	expect(initialOdds / readOdds()).toBeCloseTo(2.36, 2);
});

it("lowers the 1 in N value from 1 to 8 players (acceptance 6)", async () => {
	await openCalculator();
	const initialOdds = readOdds();

	await pressRepeatedly("Increase Players", 7);

	expect(readOdds()).toBeLessThan(initialOdds);
});

it("shows an error and keeps the result when party near exceeds players (acceptance 7)", async () => {
	await openCalculator({ players: 2, partyNear: 2 });
	const initialOdds = readOdds();

	await pressButton("Increase Party near");

	expect(screen.getByRole("alert")).toHaveTextContent(/can't be more than the 2 players/);
	expect(readOdds()).toBe(initialOdds);
});

it("remembers only the last valid input after a restart", async () => {
	const services = await openCalculator();
	await fillField("Magic find", "450");
	await fillField("Magic find", "45000");

	await restartApp(services);
	await openScreen("Calculators", "Drop calculator");

	expect(screen.getByLabelText("Magic find")).toHaveDisplayValue("450");
});

it("gives the reason for an impossible drop", async () => {
	await openCalculator();

	await pickOption("Monster", "Andariel");
	await pickOption("Item", "Tyrael's Might");

	expect(screen.getByText("This monster cannot drop this item")).toBeOnTheScreen();
	expect(screen.getByText("It needs monster level 87; Andariel is 75.")).toBeOnTheScreen();
});

it("lists the plain qualities of a base", async () => {
	await openCalculator();

	await pickOption("Monster", "Hell Bovine");
	await pickOption("Item", "Monarch");

	expect(screen.getByTestId("superior chance")).toHaveTextContent(/^Superior.*1 in/);
});

it("changes the monster level in a terror zone", async () => {
	await openCalculator(HELL_ANDARIEL);

	await toggleCheckbox("Terror zone");
	await fillField("Character level", "85");

	expect(screen.getByText("Catacombs Level 4 · level 90")).toBeOnTheScreen();
});

it("offers no quest drop for a super unique", async () => {
	await openCalculator(HELL_PINDLESKIN);

	expect(screen.queryByText("Quest drop")).toBeNull();
});

it.each([
	{ inputs: HELL_PINDLESKIN, expectedNote: /More players won't help/ },
	{ inputs: { ...HELL_COUNTESS, itemId: IST }, expectedNote: /More players make this drop rarer/ },
	{ inputs: { itemId: IST }, expectedNote: /Magic find won't help/ },
])("notes $expectedNote", async ({ inputs, expectedNote }) => {
	await openCalculator(inputs);

	expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

it("says what 50 more magic find would add", async () => {
	await openCalculator({ mf: 300 });

	expect(
		screen.getByText("Another 50% magic find gives 3.7% more drops (1 in 673)."),
	).toBeOnTheScreen();
});

it("explains the item's weight among the uniques on its base", async () => {
	await openCalculator({ ...HELL_ANDARIEL, difficulty: "nightmare", itemId: STONE_OF_JORDAN });

	await pressButton("How it is calculated");

	expect(screen.getByText(/This one has a weight of 1 in 31/)).toBeOnTheScreen();
});
