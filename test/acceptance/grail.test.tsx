import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import * as itemTileModule from "@/components/game/items/ItemTile";
import type { GrailEntry } from "@/engine/grail/grailEntries";
import { createFind, createFindsExcept } from "../grailFixtures";
import { readStoredData } from "../memoryStorage";
import { renderApp, renderAppWithData } from "../renderApp";
import {
	fillField,
	getControl,
	openTab,
	pressButton,
	selectOption,
	toggleCheckbox,
} from "../userActions";

const ITEM_NAME = "Andariel's Visage";
const FIND = createFind("unique-345", { note: "Run 212" });

async function openGrail(grail: GrailEntry[] = []) {
	const services = await renderAppWithData({ grail });
	await openTab("Grail");
	return services;
}

describe("on a fresh install (acceptance 1)", () => {
	it("shows no finds for uniques and sets", async () => {
		await renderApp();

		await openTab("Grail");

		expect(screen.getByRole("progressbar", { name: "Uniques" })).toHaveTextContent("Uniques0/385");
		expect(screen.getByRole("progressbar", { name: "Sets" })).toHaveTextContent("Sets0/127");
	});

	it("lists every item under Missing", async () => {
		await renderApp();
		await openTab("Grail");

		await selectOption("Missing");
		await pressButton("Filters");

		expect(screen.getByText("Show 512 items")).toBeOnTheScreen();
	});
});

describe("the check control", () => {
	it("saves a find at once", async () => {
		const { storage } = await openGrail();

		await toggleCheckbox(ITEM_NAME);

		expect(readStoredData(storage, "grail")).toEqual([
			{ ...FIND, foundAt: "2027-01-09", note: "" },
		]);
	});

	it("gives haptic feedback", async () => {
		const { haptics } = await openGrail();

		await toggleCheckbox(ITEM_NAME);

		expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
	});

	it("renders only the ticked row again", async () => {
		const tileSpy = jest.spyOn(itemTileModule, "ItemTile");
		await openGrail();
		tileSpy.mockClear();

		await toggleCheckbox(ITEM_NAME);

		expect(tileSpy.mock.calls.map(([{ item }]) => item.name)).toEqual([ITEM_NAME]);
	});

	it("brings back the date with Undo", async () => {
		const { storage } = await openGrail([FIND]);
		await toggleCheckbox(ITEM_NAME);

		await pressButton("Undo");

		expect(readStoredData(storage, "grail")).toEqual([FIND]);
	});
});

it("opens the item, unchecked, from the rest of the row", async () => {
	await openGrail();

	await pressButton(ITEM_NAME);

	expect(getControl("checkbox", "Found")).not.toBeChecked();
});

describe("the find editor", () => {
	async function openEditor() {
		const services = await openGrail([FIND]);
		await pressButton(`Edit ${ITEM_NAME}`);
		return services;
	}

	it("opens on a long press", async () => {
		await openGrail([FIND]);

		act(() => fireGestureHandler(getByGestureTestId(`Edit ${ITEM_NAME}`)));

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Run 212");
	});

	it("saves the date and the note", async () => {
		const { storage } = await openEditor();

		await pressButton("Found on");
		fireEvent(screen.getByTestId("date picker"), "change", new Date(2026, 11, 24));
		await fillField("Note", "Pit run");
		await pressButton("Save");

		expect(readStoredData(storage, "grail")).toEqual([
			{ ...FIND, foundAt: "2026-12-24", note: "Pit run" },
		]);
	});

	it("counts the characters of the note", async () => {
		await openEditor();

		expect(screen.getByText("7/200")).toBeOnTheScreen();
	});

	it("cannot save a note of 201 characters", async () => {
		await openEditor();

		await fillField("Note", "a".repeat(201));

		expect(getControl("button", "Save")).toBeDisabled();
	});

	it("asks before discarding a typed note", async () => {
		await openEditor();
		await fillField("Note", "Pit run");

		await pressButton("Close");

		expect(screen.getByText("Save your changes?")).toBeOnTheScreen();
	});
});

it("celebrates a finished grail", async () => {
	await openGrail(createFindsExcept());

	await selectOption("Missing");

	expect(screen.getByText("The grail is yours")).toBeOnTheScreen();
});

it("starts the progress chart from the undated finds", async () => {
	await openGrail([FIND, createFind("unique-0", { foundAt: null })]);

	await pressButton("Progress");

	expect(screen.getByLabelText("Finds over time, from 1 to 2")).toBeOnTheScreen();
});
