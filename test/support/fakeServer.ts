import { AxiosError, type InternalAxiosRequestConfig } from "axios"
import {
	buildChild,
	buildGuardian,
	buildInboxPage,
	buildPrefs,
	buildSession,
	buildWalletDay,
	CHILD_PATH,
} from "./factories"

export function refuseWith(status: number, code: string, headers = {}) {
	return (config: InternalAxiosRequestConfig) => {
		throw new AxiosError(code, "ERR_BAD_RESPONSE", config, null, {
			status,
			headers,
			config,
			data: { code, message: code },
		})
	}
}

export function timeOut(config: InternalAxiosRequestConfig) {
	throw new AxiosError("timeout", "ECONNABORTED", config)
}

export function createDeferredAnswer() {
	let resolve: (value: unknown) => void
	const answer = new Promise((resolveAnswer) => (resolve = resolveAnswer))
	return { answer, resolve }
}

/** Answers the app's HTTP calls by "METHOD /path", and feeds its update stream. */
export class FakeServer {
	readonly streams: { signal: AbortSignal; controller: ReadableStreamDefaultController }[] = []
	private readonly requests: InternalAxiosRequestConfig[] = []
	private readonly answers: Record<string, unknown> = {
		"GET /children": [buildChild()],
		"GET /inbox": buildInboxPage([]),
		"GET /prefs": buildPrefs(),
		"GET /sessions": [buildSession()],
		[`GET ${CHILD_PATH}/events`]: [],
		[`GET ${CHILD_PATH}/guardians`]: [buildGuardian()],
		[`GET ${CHILD_PATH}/purchases`]: buildWalletDay(),
		[`GET ${CHILD_PATH}/requests`]: { items: [], nextCursor: null },
		"POST /auth/channels": { channels: ["whatsapp", "sms"] },
		"POST /auth/code": null,
		"POST /auth/verify": { token: "token-1", sessionId: "session-1" },
		"PUT /sessions/current/push-token": null,
		"DELETE /sessions/session-1": null,
	}

	/** `answer` is a body, a promise of one, or a function of the request. Null is a 204. */
	setAnswer(route: string, answer: unknown) {
		this.answers[route] = answer
	}

	listRequests(route: string) {
		return this.requests.filter((config) => this.getRoute(config).split("?")[0] === route)
	}

	listBodies(route: string) {
		return this.listRequests(route).map((config) => JSON.parse(config.data))
	}

	sendEvent(type: string, data: object) {
		this.streams
			.at(-1)
			.controller.enqueue(Buffer.from(`event: ${type}\ndata: ${JSON.stringify(data)}\n\n`))
	}

	readonly httpAdapter = async (config: InternalAxiosRequestConfig) => {
		this.requests.push(config)
		const route = this.getRoute(config)
		const knownRoute = [route, route.split("?")[0]].find((key) => key in this.answers)
		const answer = knownRoute ? this.answers[knownRoute] : refuseWith(404, "not_found")
		const body = await (typeof answer === "function" ? answer(config) : answer)
		return { status: body === null ? 204 : 200, data: JSON.stringify(body), headers: {}, config }
	}

	readonly fetchStream = async (_url: string, { signal }: { signal: AbortSignal }) => {
		const body = new ReadableStream({
			start: (controller) => {
				this.streams.push({ signal, controller })
				signal.addEventListener("abort", () => controller.error(new Error("aborted")))
			},
		})
		return { status: 200, body }
	}

	private getRoute(config: InternalAxiosRequestConfig) {
		return `${config.method.toUpperCase()} ${config.url}`
	}
}
