import { use, useRef, useState, type ReactElement, type ReactNode } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { AppTextInput } from "./AppTextInput";
import { Field } from "./Field";
import { FieldFrame } from "./FieldFrame";
import { FocusedInputContext } from "./FocusedInputContext";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur" | "selectTextOnFocus"> {
	value: string;
	onChangeText: (text: string) => void;
	/** Selects the whole text on focus, so that the first keystroke replaces it. */
	selectsOnFocus?: boolean;
	label: string;
	isInvalid?: boolean;
	leading?: ReactNode;
	trailing?: ReactNode;
}

export function TextField({
	label,
	isInvalid,
	leading,
	trailing,
	selectsOnFocus = false,
	onChangeText,
	...inputProps
}: TextFieldProps): ReactElement {
	const [isFocused, setIsFocused] = useState(false);
	// Not selectTextOnFocus: Android applies that on the next layout, which can follow a keystroke.
	const [isTextSelected, setIsTextSelected] = useState(false);
	const inputRef = useRef<TextInput>(null);
	const setFocusedInput = use(FocusedInputContext);

	function changeFocus(hasFocus: boolean): void {
		setIsFocused(hasFocus);
		setIsTextSelected(hasFocus && selectsOnFocus);
		setFocusedInput?.(hasFocus ? inputRef.current : null);
	}

	function changeText(text: string): void {
		setIsTextSelected(false);
		onChangeText(text);
	}

	return (
		<Field label={label}>
			<FieldFrame isFocused={isFocused} isInvalid={isInvalid}>
				{leading}
				<AppTextInput
					ref={inputRef}
					aria-label={label}
					{...inputProps}
					selection={isTextSelected ? { start: 0, end: inputProps.value.length } : undefined}
					onChangeText={changeText}
					onFocus={() => changeFocus(true)}
					onBlur={() => changeFocus(false)}
				/>
				{trailing}
			</FieldFrame>
		</Field>
	);
}
