import AsyncStorage from "@react-native-async-storage/async-storage"
import { configure } from "@testing-library/react-native"
import "react-native-gesture-handler/jestSetup"
import { resetAppState } from "./appState"
import { NOW } from "./factories"

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
	jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"))
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"))
jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "DateTimePicker",
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))
jest.mock("expo-notifications", () => ({
	AndroidImportance: { DEFAULT: 5, HIGH: 6 },
	addNotificationReceivedListener: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getDevicePushTokenAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}))
jest.mock("expo-linking", () => ({
	addEventListener: () => ({ remove: jest.fn() }),
	getInitialURL: jest.fn(async () => null),
	openSettings: jest.fn(async () => undefined),
	openURL: jest.fn(async () => true),
}))
// FlashList's own Jest set-up breaks its export, so only its measurements are replaced.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}))

configure({ asyncUtilTimeout: 3000 })

beforeEach(async () => {
	jest.useFakeTimers({ now: NOW, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] })
	jest.clearAllMocks()
	resetAppState()
	await AsyncStorage.clear()
})
