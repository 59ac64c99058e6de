import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { registerRootComponent } from "expo"
import { fetch } from "expo/fetch"
import { preventAutoHideAsync } from "expo-splash-screen"
import { createElement } from "react"
import { App } from "./App"
import { parseServerUrl } from "./services/api/serverUrl"
import { deviceAuthenticator } from "./services/device/authenticator"
import { createConnectivity } from "./services/device/connectivity"
import { nativeDateTimePicker } from "./services/device/dateTimePicker"
import { readDeviceInfo } from "./services/device/deviceInfo"
import { nativeDialogs } from "./services/device/dialogs"
import { createNativeFilePart } from "./services/device/filePart"
import { createLocalNotifications } from "./services/device/localNotifications"
import { deviceNotificationPermission } from "./services/device/notificationPermission"
import { devicePhotoPicker } from "./services/device/photoPicker"
import { createPushChannel } from "./services/device/pushChannel"
import { deviceScreenPrivacy } from "./services/device/screenPrivacy"
import { deviceSecureStorage } from "./services/device/secureStorage"
import { deviceStoreReview } from "./services/device/storeReview"
import type { Services } from "./services/services"

const services: Services = {
	serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__),
	// Expo's fetch rejects React Native's multipart file parts.
	httpAdapter: "xhr",
	fetchStream: fetch,
	authenticator: deviceAuthenticator,
	connectivity: createConnectivity(),
	createFilePart: createNativeFilePart,
	dateTimePicker: nativeDateTimePicker,
	deviceInfo: readDeviceInfo(),
	dialogs: nativeDialogs,
	localNotifications: createLocalNotifications(),
	notificationPermission: deviceNotificationPermission,
	photoPicker: devicePhotoPicker,
	pushChannel: createPushChannel(),
	screenPrivacy: deviceScreenPrivacy,
	secureStorage: deviceSecureStorage,
	SheetTextInput: BottomSheetTextInput,
	storeReview: deviceStoreReview,
}

void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
