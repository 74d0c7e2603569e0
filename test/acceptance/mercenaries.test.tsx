import { fireEvent, screen } from "@testing-library/react-native";
import times from "lodash/times";
import { renderApp } from "../renderApp";
import {
	enterSearch,
	flushPendingWork,
	getControl,
	openScreen,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

async function openMercenaries(actLabel: string) {
	await renderApp();
	await openScreen("More", "Mercenaries");
	await selectOption(actLabel);
}

async function decreasePrayerLevel(stepCount: number) {
	const button = screen.getByLabelText("Decrease Prayer mercenary level");
	times(stepCount, () => fireEvent.press(button));
	await flushPendingWork();
}

it.each([
	{ actLabel: "Act I", expectedCount: 2 },
	{ actLabel: "Act II", expectedCount: 6 },
	{ actLabel: "Act III", expectedCount: 3 },
	{ actLabel: "Act V", expectedCount: 2 },
])("shows $expectedCount cards for $actLabel", async ({ actLabel, expectedCount }) => {
	await openMercenaries(actLabel);

	expect(screen.getAllByText(/hired from/)).toHaveLength(expectedCount);
});

it("shows only the chosen type", async () => {
	await openMercenaries("Act II");

	await toggleCheckbox("Might");

	expect(screen.getByRole("heading", { name: /hired from/ })).toHaveTextContent(/^Might/);
});

it("shows every type again after a change of act", async () => {
	await openMercenaries("Act II");
	await toggleCheckbox("Might");

	await selectOption("Act V");

	expect(screen.getAllByText(/hired from/)).toHaveLength(2);
});

it("shows which difficulties offer an aura", async () => {
	await openMercenaries("Act II");

	expect(screen.root).toHaveTextContent(
		/NormalNot for hireNightmareJabMight auraHellJabMight aura/,
	);
});

it("shows the stats and gains of the bracket that the level is in", async () => {
	await openMercenaries("Act II");

	await decreasePrayerLevel(6);

	expect(screen.root).toHaveTextContent(/Stats at level741,405Life\+25 a level/);
});

it("keeps a card at its lowest level when the shared level is below it", async () => {
	await openMercenaries("Act II");

	await decreasePrayerLevel(38);

	expect(screen.getByTestId("Prayer mercenary level value")).toHaveTextContent("42");
	expect(screen.getByTestId("Might mercenary level value")).toHaveTextContent("43");
});

describe("mercenary runewords", () => {
	it("names only the bases that the mercenary can equip", async () => {
		await openMercenaries("Act I");

		await pressButton("Runewords");
		await enterSearch("Insight");

		expect(screen.getByText("4 sockets · Bow")).toBeOnTheScreen();
	});

	it("filters by slot", async () => {
		await openMercenaries("Act III");

		await pressButton("Runewords");
		await toggleCheckbox("Shields");

		expect(getControl("button", "Rhyme")).toBeOnTheScreen();
		expect(screen.queryByText("Stealth")).not.toBeOnTheScreen();
	});

	it("shows the empty state for a runeword that the mercenary cannot equip", async () => {
		await openMercenaries("Act II");

		await pressButton("Runewords");
		await enterSearch("Grief");

		expect(screen.getByText("No runewords match these filters")).toBeOnTheScreen();
	});
});
