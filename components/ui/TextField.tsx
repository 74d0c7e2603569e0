import { use, useRef, useState, type ReactElement, type ReactNode } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { AppTextInput } from "./AppTextInput";
import { Field } from "./Field";
import { FieldFrame } from "./FieldFrame";
import { FocusedInputContext } from "./FormScrollView";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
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
	...inputProps
}: TextFieldProps): ReactElement {
	const [isFocused, setIsFocused] = useState(false);
	const inputRef = useRef<TextInput>(null);
	const setFocusedInput = use(FocusedInputContext);

	function changeFocus(hasFocus: boolean): void {
		setIsFocused(hasFocus);
		setFocusedInput?.(hasFocus ? inputRef.current : null);
	}

	return (
		<Field label={label}>
			<FieldFrame isFocused={isFocused} isInvalid={isInvalid}>
				{leading}
				<AppTextInput
					ref={inputRef}
					aria-label={label}
					{...inputProps}
					onFocus={() => changeFocus(true)}
					onBlur={() => changeFocus(false)}
				/>
				{trailing}
			</FieldFrame>
		</Field>
	);
}
