import { fireEvent, render, screen } from "@testing-library/react-native";
import { NumberField } from "../NumberField";

it.each([
	{ text: "300", expected: 300 },
	{ text: " 007 ", expected: 7 },
	{ text: "", expected: null },
	{ text: "1.5", expected: NaN },
	{ text: "1e3", expected: NaN },
])("reports “$text” as $expected", ({ text, expected }) => {
	const onChange = jest.fn();
	render(<NumberField label="Speed" value={1} onChange={onChange} />);

	fireEvent.changeText(screen.getByLabelText("Speed"), text);

	expect(onChange).toHaveBeenCalledWith(expected);
});

it("flips the sign with its own control", () => {
	const onChange = jest.fn();
	render(<NumberField label="Speed" value={30} isSigned onChange={onChange} />);

	fireEvent.press(screen.getByRole("button", { name: "Change the sign of Speed" }));

	expect(onChange).toHaveBeenCalledWith(-30);
});
