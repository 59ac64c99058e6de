import { TextInput } from "react-native"
import type { Connectivity } from "../../services/device/connectivity"
import type { Services } from "../../services/services"
import { PreviewPicker } from "./PreviewPicker"
import { previewAuthenticator, previewDialogs } from "./prompts"

const PAGE_STYLES = `
body { background: #D6DCEC }
@media (prefers-color-scheme: dark) { body { background: #070A14 } }
/* The fields draw their own focus border. */
input, textarea { outline: none }
/* Gives react-native-web's switch the shape of the iOS one. Its parts are a track and a thumb. */
div:has(> [role="switch"]) { width: 50px !important; height: 30px !important }
div:has(> [role="switch"]) > :first-child { height: 100%; border-radius: 15px !important }
div:has(+ [role="switch"]) {
	width: 24px !important; height: 24px !important; margin-left: 3px !important;
	top: 3px; background-color: #FFFFFF !important; box-shadow: none !important;
}
div:has(> [role="switch"]:disabled) { opacity: 0.5 }
div:has(+ [role="switch"]:checked) { margin-left: -27px !important }
`

// In Chromium, NetInfo listens to an event that the developer tools' offline mode does not fire.
const browserConnectivity: Connectivity = {
	isOnline: () => navigator.onLine,
	subscribe(listener) {
		const controller = new AbortController()
		for (const type of ["online", "offline"]) {
			window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal })
		}
		return () => controller.abort()
	},
}

export const browserServices: Partial<Services> = {
	authenticator: previewAuthenticator,
	connectivity: browserConnectivity,
	createFilePart: async (uri) => (await fetch(uri)).blob(),
	dateTimePicker: { presentation: "inline", Picker: PreviewPicker },
	dialogs: previewDialogs,
	// A browser has no app switcher.
	screenPrivacy: { setHiddenInAppSwitcher: async () => undefined },
	// BottomSheetTextInput uses node handles, which react-native-web lacks.
	SheetTextInput: TextInput,
	secureStorage: {
		read: async (key) => localStorage.getItem(key),
		write: async (key, value) => localStorage.setItem(key, value),
		remove: async (key) => localStorage.removeItem(key),
	},
}

export function prepareBrowser(): void {
	const style = document.createElement("style")
	style.textContent = PAGE_STYLES
	document.head.append(style)
}
