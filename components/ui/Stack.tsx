import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "@/constants/tokens";

interface StackProps extends ViewProps {
	gap?: keyof typeof SPACING;
	align?: ViewStyle["alignItems"];
	justify?: ViewStyle["justifyContent"];
	/** Takes the space that its siblings leave. */
	isFlexible?: boolean;
}

interface RowProps extends StackProps {
	canWrap?: boolean;
}

export function Column({
	gap,
	align,
	justify,
	isFlexible,
	style,
	...viewProps
}: StackProps): ReactElement {
	const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
	return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ canWrap, style, ...stackProps }: RowProps): ReactElement {
	return (
		<Column
			align="center"
			{...stackProps}
			style={[styles.row, canWrap && styles.wrapping, style]}
		/>
	);
}

const styles = StyleSheet.create({
	flexible: { flex: 1 },
	row: { flexDirection: "row" },
	wrapping: { flexWrap: "wrap", maxWidth: "100%" },
});
