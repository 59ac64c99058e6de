import { defineConfig } from "@playwright/test"
import { execSync } from "node:child_process"
import { tmpdir } from "node:os"
import { join } from "node:path"

const SERVER_PORT = 8610
const APP_PORT = 8611

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`
export const SERVER_LOG_PATH = join(tmpdir(), "otide-e2e-server.log")
export const DATABASE_NAME = "otide_e2e"

const chromiumPath =
	process.env.CHROMIUM_PATH ??
	execSync("command -v chromium || command -v chromium-browser").toString().trim()

export default defineConfig({
	fullyParallel: true,
	forbidOnly: true,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		baseURL: `http://127.0.0.1:${APP_PORT}`,
		viewport: { width: 390, height: 844 },
		// Every displayed time must be Lagos time, wherever the phone is.
		timezoneId: "America/New_York",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: chromiumPath },
	},
	projects: [
		{ name: "e2e", testDir: "test/e2e" },
		{ name: "screenshots-light", testDir: "test/screenshots" },
		{ name: "screenshots-dark", testDir: "test/screenshots", use: { colorScheme: "dark" } },
		{
			name: "screenshots-small",
			testDir: "test/screenshots",
			use: { viewport: { width: 320, height: 568 } },
		},
	],
	webServer: [
		{
			command: `exec .venv/bin/python -m dev.server --port ${SERVER_PORT} --scratch-database ${DATABASE_NAME} > "${SERVER_LOG_PATH}"`,
			cwd: "server",
			url: `${SERVER_URL}/health`,
		},
		{
			command: `npx expo export dev --platform web && exec python3 -m http.server ${APP_PORT} --bind 127.0.0.1 --directory dev/dist 2> /dev/null`,
			env: { EXPO_PUBLIC_SERVER_URL: SERVER_URL, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
			url: `http://127.0.0.1:${APP_PORT}`,
			timeout: 600_000,
		},
	],
})
