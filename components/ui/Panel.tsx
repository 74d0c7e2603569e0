import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SPACING } from "@/constants/tokens";
import { ColorSchemeContext, useColors } from "@/hooks/useColors";

interface PanelProps {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The dark surface that holds a screen's answer. Its content always uses the dark palette. */
export function Panel({ style, children }: PanelProps): ReactElement {
	const colors = useColors();
	return (
		<View
			style={[
				styles.panel,
				{ backgroundColor: colors.panel, borderColor: colors.panelBorder },
				style,
			]}
		>
			<ColorSchemeContext value="dark">{children}</ColorSchemeContext>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { borderRadius: RADII.panel, borderWidth: 1, padding: SPACING.lg, gap: SPACING.md },
});
