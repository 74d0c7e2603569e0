import { act, fireEvent, screen } from "@testing-library/react-native";
import escapeRegExp from "lodash/escapeRegExp";

// Longer than the search debounce and every animation, and shorter than a toast.
const PENDING_WORK_MS = 400;

type ControlRole = "button" | "checkbox" | "radio";
type TabName = "Runewords" | "Calculators" | "Items" | "Grail" | "More";

/** Runs the timers and promises that an action started: searches, rankings and storage writes. */
export async function flushPendingWork(durationMs = PENDING_WORK_MS) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the first control whose accessible name is `name`, or starts with it as whole words. */
export function getControl(role: ControlRole, name: string) {
	const [control] = screen.getAllByRole(role, {
		name: new RegExp(`^${escapeRegExp(name)}(?![\\w'])`),
	});
	if (control === undefined) {
		throw new Error(`No ${role} has the name "${name}"`);
	}
	return control;
}

async function pressControl(role: ControlRole, name: string) {
	fireEvent.press(getControl(role, name));
	await flushPendingWork();
}

export function pressButton(name: string) {
	return pressControl("button", name);
}

export function toggleCheckbox(name: string) {
	return pressControl("checkbox", name);
}

export function selectOption(name: string) {
	return pressControl("radio", name);
}

export async function openTab(name: TabName) {
	fireEvent.press(screen.getByTestId(`${name} tab`));
	await flushPendingWork();
}

/** Opens a tab and presses one of the buttons on its first screen. */
export async function openScreen(tabName: TabName, buttonName: string) {
	await openTab(tabName);
	await pressButton(buttonName);
}

export async function fillField(label: string, text: string) {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await flushPendingWork();
}

export async function enterSearch(text: string) {
	fireEvent.changeText(screen.getByRole("searchbox"), text);
	await flushPendingWork();
}

export async function openSearchResult(name: string) {
	await enterSearch(name);
	await pressButton(name);
}

/** Opens the picker of the row or field `fieldLabel` and chooses `optionName`. */
export async function pickOption(fieldLabel: string, optionName: string) {
	await pressButton(`${fieldLabel}:`);
	await enterSearch(optionName);
	await selectOption(optionName);
}
