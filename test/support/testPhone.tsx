import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { act, render, screen } from "@testing-library/react-native"
import { App } from "../../App"
import { createFakePushChannel } from "../../dev/standIns/fakePushChannel"
import { createEmitter } from "../../helpers/emitter"
import { nativeDateTimePicker } from "../../services/device/dateTimePicker"
import { nativeDialogs } from "../../services/device/dialogs"
import { createNativeFilePart } from "../../services/device/filePart"
import { writeItem } from "../../services/storage"
import { CREDENTIALS_KEY, PREFERENCES_KEY } from "../../store/persistence"
import { advanceTime, pressButtons } from "./actions"
import { FakeServer } from "./fakeServer"

/** The whole app on a fake server. Dialogs and pickers go through their real adapters. */
export class TestPhone {
	readonly server = new FakeServer()
	readonly keychain = new Map<string, string>()
	private readonly connectivityChanges = createEmitter<boolean>()
	private isOnline = true
	private isRunning = false

	readonly services = {
		serverUrl: "https://otide.test",
		httpAdapter: this.server.httpAdapter,
		fetchStream: this.server.fetchStream,
		authenticator: {
			isAvailable: jest.fn(async () => true),
			authenticate: jest.fn(async () => "authenticated"),
		},
		connectivity: { isOnline: () => this.isOnline, subscribe: this.connectivityChanges.subscribe },
		createFilePart: createNativeFilePart,
		dateTimePicker: nativeDateTimePicker,
		deviceInfo: { deviceName: "Galaxy A15", platform: "android", appVersion: "1.0.0" },
		dialogs: nativeDialogs,
		localNotifications: {
			show: jest.fn(async () => undefined),
			onOpen: createEmitter().subscribe,
			dismissAll: jest.fn(async () => undefined),
		},
		notificationPermission: {
			getStatus: jest.fn(async () => "granted"),
			request: jest.fn(async () => "granted"),
		},
		photoPicker: {
			pickPhoto: jest.fn(async () => ({ status: "picked", uri: "file:///photo.jpg" })),
			recoverPhoto: jest.fn(async () => null),
		},
		pushChannel: createFakePushChannel("push-token-1"),
		screenPrivacy: { setHiddenInAppSwitcher: jest.fn(async () => undefined) },
		secureStorage: {
			read: async (key: string) => this.keychain.get(key) ?? null,
			write: async (key: string, value: string) => void this.keychain.set(key, value),
			remove: async (key: string) => void this.keychain.delete(key),
		},
		SheetTextInput: BottomSheetTextInput,
		storeReview: {
			requestPrompt: jest.fn(async () => true),
			openStorePage: jest.fn(async () => true),
		},
	}

	/** Starts the app from what the phone has stored, killing it first if it is running. */
	async launch() {
		if (this.isRunning) screen.unmount()
		this.isRunning = true
		render(<App services={this.services} />)
		await advanceTime()
	}

	async launchSignedIn(preferences = {}) {
		const credentials = { token: "token-1", sessionId: "session-1", phone: "+2348035550142" }
		this.keychain.set(CREDENTIALS_KEY, JSON.stringify(credentials))
		await writeItem(PREFERENCES_KEY, { lockSetupDone: true, ...preferences })
		await this.launch()
	}

	/** Launches signed in, and opens a screen from the first child's hub. */
	async openChildScreen(name: RegExp) {
		await this.launchSignedIn()
		await pressButtons(/Adaeze Okafor/, name)
	}

	async setOnline(isOnline: boolean) {
		this.isOnline = isOnline
		act(() => this.connectivityChanges.emit(isOnline))
		await advanceTime()
	}

	async receiveChange(...paths: string[]) {
		this.server.sendEvent("resources_changed", { paths })
		await advanceTime()
	}
}
