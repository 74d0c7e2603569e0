import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { EL, THUL, TIR } from "../gameIds";
import { renderAppWithData, restartApp } from "../renderApp";
import {
	flushPendingWork,
	getControl,
	openScreen,
	pressButton,
	selectOption,
} from "../userActions";

async function openStash(counts: Record<string, number> = {}) {
	const services = await renderAppWithData({ stash: { counts } });
	await openScreen("Calculators", "Rune stash");
	return services;
}

// fireGestureHandler always ends a gesture, so a hold sends its state changes one at a time.
function changeGestureState(testId: string, oldState: State, state: State) {
	const { handlerTag } = getByGestureTestId(testId);
	act(() =>
		DeviceEventEmitter.emit("onGestureHandlerStateChange", { handlerTag, oldState, state }),
	);
}

it("lists a runeword under Can make now when the stash has its runes (acceptance 2)", async () => {
	await openStash();

	await pressButton("Increase Tal");
	await pressButton("Increase Eth");
	await selectOption("Runewords");

	expect(screen.root).toHaveTextContent(/Can make now1Stealth/);
});

it("names the rune that a three-rune runeword lacks (acceptance 3)", async () => {
	await openStash();

	await pressButton("Increase Ral");
	await pressButton("Increase Ort");
	await selectOption("Runewords");

	expect(screen.getByRole("heading", { name: "Missing one rune" })).toBeOnTheScreen();
	expect(getControl("button", "Ancients' Pledge")).toHaveTextContent(/Needs Tal/);
});

it("shows the upgrade and its gem for a runeword that cubing reaches", async () => {
	await openStash({ [TIR]: 1, [THUL]: 3 });

	await selectOption("Runewords");

	expect(screen.root).toHaveTextContent(
		/Can make by cubing1Strength.*3 Thul \+ Chipped Topaz → Amn/,
	);
});

it("shows a stepper for each of the 33 runes", async () => {
	await openStash();

	expect(screen.getAllByLabelText(/^Increase /)).toHaveLength(33);
});

it.each([
	{ count: 0, buttonName: "Decrease El" },
	{ count: 99, buttonName: "Increase El" },
])("disables $buttonName at $count", async ({ count, buttonName }) => {
	await openStash({ [EL]: count });

	expect(screen.getByLabelText(buttonName)).toBeDisabled();
});

it("gives haptic feedback on a step", async () => {
	const { haptics } = await openStash();

	await pressButton("Increase El");

	expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

it("repeats a step only while the button is held", async () => {
	await openStash();

	changeGestureState("Increase El", State.BEGAN, State.ACTIVE);
	await flushPendingWork(100);
	await flushPendingWork(100);
	changeGestureState("Increase El", State.ACTIVE, State.END);
	await flushPendingWork();

	expect(screen.getByTestId("El value")).toHaveTextContent("3");
});

it("keeps the counts after a restart", async () => {
	const services = await openStash();
	await pressButton("Increase Ber");

	await restartApp(services);
	await openScreen("Calculators", "Rune stash");

	expect(screen.getByTestId("Ber value")).toHaveTextContent("1");
});

it.each([
	{ buttonName: "Reset stash", expectedCount: "0" },
	{ buttonName: "Cancel", expectedCount: "5" },
])(
	"leaves a count of $expectedCount after Reset and $buttonName",
	async ({ buttonName, expectedCount }) => {
		await openStash({ [EL]: 5 });

		await pressButton("Reset");
		await pressButton(buttonName);

		expect(screen.getByTestId("El value")).toHaveTextContent(expectedCount);
	},
);

describe("rune detail", () => {
	it("shows the recipe that upgrades the rune", async () => {
		await openStash();

		await pressButton("Ist");

		expect(getControl("button", "Upgrades to Gul")).toHaveTextContent(/2 Ist \+ Sapphire → Gul/);
	});

	it("shows the rune's best source", async () => {
		await openStash();

		await pressButton("Ist");

		expect(getControl("button", "The Countess")).toHaveTextContent(/Hell.*1 in 287/);
	});
});
