import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { registerRootComponent } from "expo"
import { fetch as fetchStream } from "expo/fetch"
import type { ReactElement } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { App } from "../App"
import packageJson from "../package.json"
import { deviceAuthenticator } from "../services/device/authenticator"
import { createConnectivity } from "../services/device/connectivity"
import { nativeDateTimePicker } from "../services/device/dateTimePicker"
import { nativeDialogs } from "../services/device/dialogs"
import { createNativeFilePart } from "../services/device/filePart"
import { devicePhotoPicker } from "../services/device/photoPicker"
import { deviceScreenPrivacy } from "../services/device/screenPrivacy"
import { deviceSecureStorage } from "../services/device/secureStorage"
import type { Services } from "../services/services"
import { browserServices, prepareBrowser } from "./standIns/browser"
import { DialogHost } from "./standIns/DialogHost"
import { NotificationBanner } from "./standIns/NotificationBanner"
import { previewLocalNotifications, previewPushChannel } from "./standIns/notifications"
import { previewNotificationPermission, previewStoreReview } from "./standIns/prompts"

const isBrowser = Platform.OS === "web"
if (isBrowser) prepareBrowser()

// Expo Go lacks push, notifee and a store page. A browser lacks the native controls too.
const services: Services = {
	serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:8000",
	httpAdapter: "xhr",
	fetchStream,
	authenticator: deviceAuthenticator,
	connectivity: createConnectivity(),
	createFilePart: createNativeFilePart,
	dateTimePicker: nativeDateTimePicker,
	deviceInfo: { deviceName: "Preview phone", platform: "android", appVersion: packageJson.version },
	dialogs: nativeDialogs,
	localNotifications: previewLocalNotifications,
	notificationPermission: previewNotificationPermission,
	photoPicker: devicePhotoPicker,
	pushChannel: previewPushChannel,
	screenPrivacy: deviceScreenPrivacy,
	secureStorage: deviceSecureStorage,
	SheetTextInput: BottomSheetTextInput,
	storeReview: previewStoreReview,
	...(isBrowser && browserServices),
}

function Preview(): ReactElement {
	return (
		<View style={styles.phone}>
			<App services={services} />
			<NotificationBanner />
			<DialogHost />
		</View>
	)
}

const styles = StyleSheet.create({
	phone: { flex: 1, width: "100%", maxWidth: 440, marginHorizontal: "auto", overflow: "hidden" },
})

registerRootComponent(Preview)
