import { createParser } from "eventsource-parser"
import type { Unsubscribe } from "../../helpers/emitter"
import type { AlertEvent, ResourcesChangedEvent } from "../../types/api.generated"
import { buildAuthorizationHeader } from "./httpClient"

// The server pings every 20 s.
const IDLE_TIMEOUT_MS = 50_000
const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

export type FetchStream = (
	url: string,
	options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>

interface UpdateStreamOptions {
	fetchStream: FetchStream
	serverUrl: string
	token: string
	onResourcesChanged: (paths: string[]) => void
	onAlert: (alert: AlertEvent) => void
	onUnauthorized: () => void
}

/** Keeps GET /updates open, reconnecting with backoff, until the returned function is called. */
export function openUpdateStream(options: UpdateStreamOptions): Unsubscribe {
	let isClosed = false
	let retryDelayMs = FIRST_RETRY_DELAY_MS
	let controller: AbortController
	let timer: ReturnType<typeof setTimeout>

	function restartTimer(callback: () => void, delayMs: number): void {
		clearTimeout(timer)
		if (!isClosed) timer = setTimeout(callback, delayMs)
	}

	async function readStream(): Promise<void> {
		controller = new AbortController()
		restartTimer(() => controller.abort(), IDLE_TIMEOUT_MS)
		const { fetchStream, serverUrl, token } = options
		const response = await fetchStream(`${serverUrl}/updates`, {
			headers: { Accept: "text/event-stream", ...buildAuthorizationHeader(token) },
			signal: controller.signal,
		})
		if (response.status === 401) options.onUnauthorized()
		if (response.status !== 200 || !response.body) return

		const parser = createParser({
			onEvent({ event, data }) {
				retryDelayMs = FIRST_RETRY_DELAY_MS
				if (event === "alert") options.onAlert(JSON.parse(data) as AlertEvent)
				if (event === "resources_changed") {
					options.onResourcesChanged((JSON.parse(data) as ResourcesChangedEvent).paths)
				}
			},
		})
		const decoder = new TextDecoder()
		const reader = response.body.getReader()
		for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
			restartTimer(() => controller.abort(), IDLE_TIMEOUT_MS)
			parser.feed(decoder.decode(chunk.value, { stream: true }))
		}
	}

	function scheduleReconnection(): void {
		controller.abort()
		// The jitter spreads the reconnections that follow a server restart.
		restartTimer(connectStream, retryDelayMs * (0.5 + Math.random()))
		retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
	}

	function connectStream(): void {
		readStream().then(scheduleReconnection, scheduleReconnection)
	}

	connectStream()
	return () => {
		isClosed = true
		clearTimeout(timer)
		controller.abort()
	}
}
