import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppContext, type AppContextValue } from "@/hooks/useAppContext";
import type { Services } from "@/services/types";
import { createStores } from "@/stores/createStores";
import { loadStoredState } from "@/stores/loadStoredState";
import { ErrorBoundary } from "./ErrorBoundary";
import { AppNavigator } from "./navigation/AppNavigator";
import { ThemeProvider } from "./ThemeProvider";
import { ToastHost } from "./ToastHost";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

void SplashScreen.preventAutoHideAsync();

interface RootProps {
	services: Services;
}

/** Keeps the splash screen until the fonts and the stored data are loaded. */
export function Root({ services }: RootProps): ReactElement | null {
	const [areFontsLoaded, fontError] = useFonts(FONTS);
	const [appContext, setAppContext] = useState<AppContextValue | null>(null);
	// After a font error the app still works, in the system font.
	const isReady = appContext !== null && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		void loadStoredState(services.storage).then((loadedState) =>
			setAppContext({ services, stores: createStores(services, loadedState) }),
		);
	}, [services]);

	useEffect(() => {
		if (isReady) {
			SplashScreen.hide();
		}
	}, [isReady]);

	if (!isReady) {
		return null;
	}
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<AppContext value={appContext}>
					<ThemeProvider>
						<ErrorBoundary>
							<AppNavigator />
						</ErrorBoundary>
						<ToastHost />
					</ThemeProvider>
				</AppContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
