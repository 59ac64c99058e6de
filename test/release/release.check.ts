import { execSync } from "node:child_process"
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"

const outputDirectory = mkdtempSync(join(tmpdir(), "otide-release-"))

afterAll(() => rmSync(outputDirectory, { recursive: true }))

function runExpo(command: string, { cwd = ".", serverUrl = "https://api.example.com" } = {}) {
	const env = {
		...process.env,
		NODE_ENV: "production",
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		EXPO_PUBLIC_SERVER_URL: serverUrl,
	}
	execSync(`npx expo ${command}`, { cwd, env, stdio: "pipe" })
}

function readOutput(...pathParts: string[]) {
	return readFileSync(join(outputDirectory, ...pathParts), "utf8")
}

it("refuses a release with an http server address", () => {
	expect(() =>
		runExpo(`export --output-dir ${outputDirectory}/refused`, {
			serverUrl: "http://api.example.com",
		}),
	).toThrow("needs an https EXPO_PUBLIC_SERVER_URL")
})

describe.each(["ios", "android"])("the %s bundle", (platform) => {
	it("holds the production entry and nothing for development", () => {
		runExpo(`export --platform ${platform} --source-maps --output-dir ${outputDirectory}/dist`)

		const bundleDirectory = `dist/_expo/static/js/${platform}`
		const mapName = readdirSync(join(outputDirectory, bundleDirectory)).find((name) =>
			name.endsWith(".map"),
		)
		const { sources } = JSON.parse(readOutput(bundleDirectory, mapName))
		expect(sources).toContain("/index.ts")
		expect(sources.filter((source) => /^\/(dev|test)\/|react-native-web/.test(source))).toEqual([])
	})
})

describe("the native projects", () => {
	beforeAll(() => {
		for (const name of ["app.config.ts", "package.json", "assets"])
			cpSync(name, join(outputDirectory, name), { recursive: true })
		symlinkSync(resolve("node_modules"), join(outputDirectory, "node_modules"))
		runExpo("prebuild --no-install", { cwd: outputDirectory })
	})

	const readManifest = () => readOutput("android/app/src/main/AndroidManifest.xml")

	function listPermissions(isBlocked: boolean) {
		const matches = [
			...readManifest().matchAll(
				/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
			),
		]
		return matches
			.filter(([tag]) => tag.includes('tools:node="remove"') === isBlocked)
			.map(([, name]) => name)
	}

	it("declares only the Android permissions in use", () => {
		expect(listPermissions(false)).toEqual([
			"INTERNET",
			"READ_EXTERNAL_STORAGE",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
			"WRITE_EXTERNAL_STORAGE",
		])
	})

	it("blocks the unused permissions that libraries would merge in", () => {
		expect(listPermissions(true)).toEqual([
			"ACCESS_NOTIFICATION_POLICY",
			"FOREGROUND_SERVICE",
			"READ_MEDIA_IMAGES",
			"RECORD_AUDIO",
			"SCHEDULE_EXACT_ALARM",
			"SYSTEM_ALERT_WINDOW",
		])
	})

	it.each(['android:allowBackup="false"', 'android:scheme="otide"', "@drawable/notification_icon"])(
		"has %s in the Android manifest",
		(text) => {
			expect(readManifest()).toContain(text)
		},
	)

	it("declares notifee's Maven repository", () => {
		expect(readOutput("android/build.gradle")).toContain("@notifee/react-native/android/libs")
	})

	it.each([
		/NSCameraUsageDescription<\/key>\s*<string>Take a photo of the person/,
		/NSPhotoLibraryUsageDescription<\/key>\s*<string>Choose a photo of the person/,
		/NSFaceIDUsageDescription<\/key>\s*<string>Unlock Otide/,
		/UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
		/CFBundleURLSchemes<\/key>\s*<array>\s*<string>otide</,
	])("has %s in Info.plist", (pattern) => {
		expect(readOutput("ios/Otide/Info.plist")).toMatch(pattern)
	})

	it("does not ask for the iPhone's microphone", () => {
		expect(readOutput("ios/Otide/Info.plist")).not.toContain("NSMicrophoneUsageDescription")
	})
})
