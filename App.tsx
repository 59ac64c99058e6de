import Ionicons from "@expo/vector-icons/Ionicons"
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold"
import { useFonts } from "expo-font"
import { hideAsync as hideSplashScreen } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect, useMemo, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { Provider as StoreProvider } from "react-redux"
import { SWRConfig } from "swr"
import { ErrorBoundary } from "./components/layout/ErrorBoundary"
import { loadRuntime, type Runtime, RuntimeContext } from "./contexts/runtime"
import { RootNavigator } from "./navigation/RootNavigator"
import { createSwrConfiguration } from "./services/api/swrConfiguration"
import type { Services } from "./services/services"

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font }

interface AppProps {
	services: Services
}

/** The splash screen stays until the fonts, the session, the lock and the cache are loaded. */
export function App({ services }: AppProps): ReactElement | null {
	const [areFontsLoaded, fontError] = useFonts(FONTS)
	const [runtime, setRuntime] = useState<Runtime>()
	const swrConfiguration = useMemo(() => runtime && createSwrConfiguration(runtime), [runtime])

	useEffect(() => void loadRuntime(services).then(setRuntime), [services])

	if (!runtime || !(areFontsLoaded || fontError)) return null
	return (
		<GestureHandlerRootView onLayout={() => hideSplashScreen()}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<RuntimeContext value={runtime}>
					<StoreProvider store={runtime.store}>
						<SWRConfig value={swrConfiguration}>
							<StatusBar style="auto" />
							<ErrorBoundary>
								<RootNavigator />
							</ErrorBoundary>
						</SWRConfig>
					</StoreProvider>
				</RuntimeContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
