import { screen, within } from "@testing-library/react-native";
import { renderApp } from "@/test/renderApp";
import { fillField, openScreen, pickOption } from "@/test/userActions";

async function openRateTables(className: string) {
	await renderApp();
	await openScreen("Calculators", "Breakpoints");
	await pickOption("Class", className);
}

it.each([
	{ tableName: "Cast rate: Other spells", expectedStep: "105%: 8 frames" },
	{ tableName: "Cast rate: Lightning and Chain Lightning", expectedStep: "78%: 13 frames" },
])("marks the player's step in $tableName", async ({ tableName, expectedStep }) => {
	await openRateTables("Sorceress");

	await fillField("Your cast rate", "105");

	expect(
		within(screen.getByLabelText(tableName)).getByRole("radio", { checked: true }),
	).toHaveAccessibleName(expectedStep);
});

it("explains a mercenary's missing table", async () => {
	await openRateTables("Desert Mercenary");

	expect(screen.getByText(/no cast rate table/)).toBeOnTheScreen();
});
