import { use, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from "@/constants/tokens";
import { ColorSchemeContext, useColors } from "@/hooks/useColors";

interface AppTextInputProps extends TextInputProps {
	ref?: Ref<TextInput>;
}

/** A themed input without a frame. It fills the row that contains it. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
	const colors = useColors();
	return (
		<TextInput
			keyboardAppearance={use(ColorSchemeContext)}
			placeholderTextColor={colors.muted}
			cursorColor={colors.accentText}
			{...inputProps}
			style={[styles.input, { color: colors.heading }, style]}
		/>
	);
}

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: MIN_TOUCH_SIZE,
		alignSelf: "stretch",
		paddingHorizontal: SPACING.md,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: TEXT_STYLES.body.fontSize,
		// The frame around the input shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
});
