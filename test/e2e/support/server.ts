import { execFile } from "node:child_process"
import { randomInt } from "node:crypto"
import { readFileSync } from "node:fs"
import { promisify } from "node:util"
import { SERVER_LOG_PATH, SERVER_URL } from "../../../playwright.config"

export const runProgram = promisify(execFile)

export class ApiClient {
	constructor(
		private readonly token = "",
		private readonly basePath = "",
	) {}

	async send(method: string, path: string, body?: object) {
		const isJson = body !== undefined && !(body instanceof FormData)
		const response = await fetch(`${SERVER_URL}${this.basePath}${path}`, {
			method,
			headers: {
				Authorization: `Bearer ${this.token}`,
				...(isJson && { "Content-Type": "application/json" }),
			},
			body: isJson ? JSON.stringify(body) : body,
		})
		if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`)
		return response.status === 204 ? null : response.json()
	}
}

export function generatePhone() {
	return `+23481${randomInt(10_000_000, 100_000_000)}`
}

function listLoggedValues(prefix: string) {
	const lines = readFileSync(SERVER_LOG_PATH, "utf8").split("\n")
	return lines
		.filter((line) => line.startsWith(prefix))
		.map((line) => line.slice(line.indexOf(": ") + 2))
}

export function listSentCodes(recipient: string) {
	return listLoggedValues(`Sign-in code for ${recipient} `)
}

/** Returns "title | body" of each push that the worker sent to `pushToken`. */
export function listPushes(pushToken: string) {
	return listLoggedValues(`Push to ${pushToken}:`)
}

export async function createSession(phone: string, deviceName = "Galaxy A15") {
	const client = new ApiClient()
	await client.send("POST", "/auth/code", { phone, channel: "sms" })
	const code = listSentCodes(phone).at(-1)
	const session = await client.send("POST", "/auth/verify", {
		phone,
		code,
		deviceName,
		platform: "android",
	})
	return { credentials: { ...session, phone }, client: new ApiClient(session.token) }
}
