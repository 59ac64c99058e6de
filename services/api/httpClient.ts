import { type AxiosInstance, type CreateAxiosDefaults, create, isAxiosError } from "axios"
import type { Snapshot } from "../../types/resources"
import { ApiError, convertToApiError } from "./errors"

const REQUEST_TIMEOUT_MS = 15_000

export type HttpAdapter = CreateAxiosDefaults["adapter"]
export type SessionEndReason = "session_expired" | "session_revoked"

interface HttpClientOptions {
	serverUrl: string
	adapter: HttpAdapter
	getSessionToken: () => string | undefined
	onSessionEnd: (reason: SessionEndReason) => void
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
	return { Authorization: `Bearer ${token}` }
}

/** Creates a client that sends the bearer token and rejects only with ApiError. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
	const { serverUrl, adapter, getSessionToken, onSessionEnd } = options
	const httpClient = create({ baseURL: serverUrl, adapter, timeout: REQUEST_TIMEOUT_MS })

	function getAuthorization(): string | undefined {
		const token = getSessionToken()
		return token && buildAuthorizationHeader(token).Authorization
	}

	httpClient.interceptors.request.use((config) => {
		config.headers.Authorization = getAuthorization()
		return config
	})
	httpClient.interceptors.response.use(
		(response) => {
			// A carrier's "out of data" page is HTML with status 200.
			if (response.status !== 204 && typeof response.data !== "object") {
				throw new ApiError("unreachable", `The response to ${response.config.url} is not JSON`)
			}
			return response
		},
		(error: unknown) => {
			const apiError = convertToApiError(error)
			if (isAxiosError(error) && error.response?.status === 401) {
				// A late answer to an earlier session's request must not end the current session.
				const authorization = error.response.config.headers.Authorization
				if (authorization && authorization === getAuthorization()) {
					onSessionEnd(apiError.code === "session_revoked" ? apiError.code : "session_expired")
				}
			}
			throw apiError
		},
	)
	return httpClient
}

export async function fetchSnapshot<Body>(
	httpClient: AxiosInstance,
	path: string,
): Promise<Snapshot<Body>> {
	const fetchedAt = Date.now()
	const response = await httpClient.get<Body>(path)
	return { body: response.data, fetchedAt }
}
