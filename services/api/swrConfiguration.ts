import type { AxiosInstance } from "axios"
import type { Cache, SWRConfiguration } from "swr"
import { isAppInForeground, subscribeToAppState } from "../device/appState"
import type { Connectivity } from "../device/connectivity"
import { hasErrorCode } from "./errors"
import { fetchSnapshot } from "./httpClient"

interface SwrDependencies {
	cache: Cache
	httpClient: AxiosInstance
	connectivity: Connectivity
}

export function createSwrConfiguration({
	cache,
	httpClient,
	connectivity,
}: SwrDependencies): SWRConfiguration {
	return {
		provider: () => cache,
		fetcher: (path: string) => fetchSnapshot(httpClient, path),
		isOnline: connectivity.isOnline,
		isVisible: isAppInForeground,
		initReconnect: (revalidate) => connectivity.subscribe(() => revalidate()),
		initFocus: (revalidate) => subscribeToAppState(() => revalidate()),
		errorRetryCount: 5,
		shouldRetryOnError: (error) =>
			hasErrorCode(error, "unreachable", "service_unavailable", "internal_error"),
	}
}
