import { NavigationContainer, type Theme } from "@react-navigation/native";
import { use, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { FONT_FAMILIES, PALETTES, type ColorScheme } from "@/constants/tokens";
import { ColorSchemeContext } from "@/hooks/useColors";
import { TabNavigator } from "./TabNavigator";

// Each weight is a font family of its own, so fontWeight stays "normal".
const NAVIGATION_FONTS: Theme["fonts"] = {
	regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
	medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
	bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
	heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
};

function createNavigationTheme(colorScheme: ColorScheme): Theme {
	const { accentText, background, heading, divider, error } = PALETTES[colorScheme];
	return {
		dark: colorScheme === "dark",
		colors: {
			primary: accentText,
			background,
			card: background,
			text: heading,
			border: divider,
			notification: error,
		},
		fonts: NAVIGATION_FONTS,
	};
}

export function AppNavigator(): ReactElement {
	const theme = createNavigationTheme(use(ColorSchemeContext));
	return (
		// One view for every screen. Edge-to-edge Android does not resize the window for the keyboard.
		<KeyboardAvoidingView behavior="padding" style={styles.container}>
			<NavigationContainer theme={theme}>
				<TabNavigator />
			</NavigationContainer>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
});
