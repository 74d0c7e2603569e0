import { screen } from "@testing-library/react-native";
import {
	DEFAULT_BREAKPOINT_INPUTS,
	type BreakpointInputs,
} from "@/engine/breakpoints/breakpointInputs";
import { readStoredData } from "../memoryStorage";
import { renderAppWithData, restartApp } from "../renderApp";
import {
	fillField,
	getControl,
	openScreen,
	openTab,
	pickOption,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

async function openBreakpoints(changes: Partial<BreakpointInputs> = {}) {
	const services = await renderAppWithData({
		breakpointInputs: { ...DEFAULT_BREAKPOINT_INPUTS, ...changes },
	});
	await openScreen("Calculators", "Breakpoints");
	return services;
}

function getHeadline() {
	return screen.getByTestId("headline");
}

describe("result", () => {
	it("drops by one frame at the displayed next breakpoint (acceptance 8)", async () => {
		await openBreakpoints({ ias: 10 });
		expect(getHeadline()).toHaveTextContent("10 frames");
		expect(screen.getByText("Next: 9 frames at 24%")).toBeOnTheScreen();

		await fillField("Item speed", "24");

		expect(getHeadline()).toHaveTextContent("9 frames");
		expect(screen.getByText("Previous: 10 frames below 24%")).toBeOnTheScreen();
	});

	it("takes the speed of a pressed step", async () => {
		await openBreakpoints();

		await selectOption("24%: 9 frames");

		expect(screen.getByLabelText("Item speed")).toHaveDisplayValue("24");
		expect(getControl("radio", "24%: 9 frames")).toBeChecked();
	});

	it("says when there is no faster breakpoint", async () => {
		await openBreakpoints({ ias: 54 });

		expect(screen.getByText("No faster breakpoint")).toBeOnTheScreen();
	});

	it("expands a long list", async () => {
		await openBreakpoints({ skillIas: -100 });
		expect(screen.queryByLabelText("456%: 11 frames")).toBeNull();

		await pressButton("Show all");

		expect(screen.getByLabelText("456%: 11 frames")).toBeOnTheScreen();
	});

	it("shows each hand of two weapons", async () => {
		await openBreakpoints({ classId: "barbarian", weaponCode: "7wa" });

		await pickOption("Second weapon", "Phase Blade");
		await fillField("Off hand speed", "40");

		expect(screen.root).toHaveTextContent(/15 framesMain hand7 framesOff hand/);
	});

	it("marks an unconfirmed setup", async () => {
		await openBreakpoints({ classId: "mercenary-act5-frenzy" });

		expect(screen.getByText(/^Unconfirmed\. .*1 frame too high/)).toBeOnTheScreen();
	});
});

describe("inputs", () => {
	it.each(["501", "", "1.5"])(
		"keeps the last result and stored value for an item speed of '%s'",
		async (text) => {
			const { storage } = await openBreakpoints({ ias: 10 });

			await fillField("Item speed", text);

			expect(screen.getByRole("alert")).toHaveTextContent("Enter an item speed from 0 to 500.");
			expect(getHeadline()).toHaveTextContent("10 frames");
			expect(readStoredData(storage, "breakpointInputs")).toMatchObject({ ias: 10 });
		},
	);

	it("discards an invalid value when a change of class hides its field", async () => {
		await openBreakpoints();
		await fillField("Your block rate", "1000");

		await pickOption("Class", "Desert Mercenary");

		expect(getHeadline()).toHaveTextContent("13 frames");
	});

	it("fills in the base speed of a unique weapon", async () => {
		await openBreakpoints({ speedMod: 20 });

		await pickOption("Weapon", "The Reaper's Toll");

		expect(screen.getByLabelText("Base speed")).toHaveDisplayValue("-10");
	});

	it("calculates with an edited base speed", async () => {
		await openBreakpoints();

		await fillField("Base speed", "0");

		expect(getHeadline()).toHaveTextContent("14 frames");
	});

	it("calculates the skill bonus from effects", async () => {
		await openBreakpoints();

		await pressButton("Auras, buffs and slows");
		await fillField("Fanaticism level", "20");
		await toggleCheckbox("Decrepify");
		await pressButton("Done");

		expect(screen.getByLabelText("Skill bonus")).toHaveDisplayValue("-15");
	});

	it("asks for the level of a required effect", async () => {
		await openBreakpoints();
		await pickOption("Class", "Druid");

		await fillField("Werewolf level", "10");

		expect(screen.getByLabelText("Skill bonus")).toHaveDisplayValue("57");
	});

	it("changes the pattern with the number of hits", async () => {
		await openBreakpoints({ skill: "zeal", skillIas: 35 });

		await pressButton("Decrease Hits");

		expect(getHeadline()).toHaveTextContent("5/5/5/9 frames");
	});

	it("lets a Barbarian hold a two-handed sword in one hand", async () => {
		await openBreakpoints({ classId: "barbarian", weaponCode: "2hs" });

		await selectOption("One hand");

		expect(getHeadline()).toHaveTextContent("15 frames");
	});

	it("omits the inputs that do not apply", async () => {
		await openBreakpoints();

		expect(screen.queryByLabelText(/^(Second weapon|Grip|Hits|Show breakpoints for)/)).toBeNull();
	});

	it("shows the remembered setup on its card after a restart", async () => {
		const services = await openBreakpoints();
		await pickOption("Skill", "Zeal");
		await fillField("Skill bonus", "35");

		await restartApp(services);
		await openTab("Calculators");

		expect(getControl("button", "Breakpoints")).toHaveTextContent(
			/Paladin, Phase Blade · 5\/5\/5\/5\/9 frames/,
		);
	});

	it("falls back from a remembered Warlock in Lord of Destruction", async () => {
		await openBreakpoints({ classId: "warlock", skill: "cleave" });

		expect(getControl("button", "Class: Paladin")).toBeOnTheScreen();
	});

	it("links to the weapon's base screen", async () => {
		await openBreakpoints();

		await pressButton("Elite sword");

		expect(screen.getByRole("heading", { name: "Phase Blade" })).toBeOnTheScreen();
	});
});

it("brings back a class's inputs after a visit to another class", async () => {
	await openBreakpoints({ ias: 60 });
	await pickOption("Class", "Desert Mercenary");
	await fillField("Item speed", "20");

	await pickOption("Class", "Paladin");

	expect(screen.getByLabelText("Item speed")).toHaveDisplayValue("60");
});
