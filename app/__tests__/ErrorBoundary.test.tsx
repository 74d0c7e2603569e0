import { fireEvent, render, screen } from "@testing-library/react-native";
import noop from "lodash/noop";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { ErrorBoundary } from "../ErrorBoundary";

it("recovers from a render error with Start again", () => {
	// React logs the error that the boundary catches.
	jest.spyOn(console, "error").mockImplementation(noop);
	const Screen = jest.fn((): ReactElement => {
		throw new Error("Render failed");
	});
	render(
		<ErrorBoundary>
			<Screen />
		</ErrorBoundary>,
	);
	Screen.mockReturnValue(<Text>Recovered</Text>);

	fireEvent.press(screen.getByRole("button", { name: "Start again" }));

	expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
