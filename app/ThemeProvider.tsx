import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "@/constants/tokens";
import { ColorSchemeContext } from "@/hooks/useColors";
import { ReduceMotionContext, useSystemReduceMotion } from "@/hooks/useReduceMotion";
import { useServices } from "@/hooks/useServices";
import { useSettingsStore } from "@/hooks/useStores";

interface ThemeProviderProps {
	children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
	const { setNativeAppearance } = useServices();
	const appearance = useSettingsStore((settings) => settings.appearance);
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const isMotionReduced = useSystemReduceMotion();
	const colorScheme = appearance === "system" ? systemScheme : appearance;

	useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);
	useEffect(() => void setBackgroundColorAsync(PALETTES[colorScheme].background), [colorScheme]);

	return (
		<ColorSchemeContext value={colorScheme}>
			<ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>
			<StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
		</ColorSchemeContext>
	);
}
