import type { Store } from "@reduxjs/toolkit"
import type { AxiosInstance } from "axios"
import { createContext, useContext } from "react"
import { createEmitter, type Emitter } from "../helpers/emitter"
import { PersistentCache } from "../services/api/cache"
import { createHttpClient } from "../services/api/httpClient"
import type { Services } from "../services/services"
import { loadState, persistState } from "../store/persistence"
import { appLaunched } from "../store/preferences"
import { signedOut } from "../store/session"
import { createStore, type RootState, selectSessionToken } from "../store/store"

/** The injected services, and the objects that are built from them once per launch. */
export interface Runtime extends Services {
	store: Store<RootState>
	cache: PersistentCache
	httpClient: AxiosInstance
	changedPaths: Emitter<string[]>
}

export async function loadRuntime(services: Services): Promise<Runtime> {
	const [state, cache] = await Promise.all([
		loadState(services.secureStorage),
		PersistentCache.load(services.deviceInfo.appVersion),
	])
	const store = createStore(state)
	persistState(store, services.secureStorage)
	store.dispatch(appLaunched())

	const httpClient = createHttpClient({
		serverUrl: services.serverUrl,
		adapter: services.httpAdapter,
		getSessionToken: () => selectSessionToken(store.getState()),
		onSessionEnd: (reason) => store.dispatch(signedOut(reason)),
	})
	return { ...services, store, cache, httpClient, changedPaths: createEmitter() }
}

export const RuntimeContext = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
	const runtime = useContext(RuntimeContext)
	if (!runtime) throw new Error("useRuntime was called outside RuntimeContext")
	return runtime
}
