import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"
import { deviceScreenPrivacy } from "../../../services/device/screenPrivacy"

jest.mock("expo-screen-capture")

it.each([
	[true, { ios: "enableAppSwitcherProtectionAsync", android: "preventScreenCaptureAsync" }],
	[false, { ios: "disableAppSwitcherProtectionAsync", android: "allowScreenCaptureAsync" }],
])("uses the platform's own call when hidden is %s", async (isHidden, functionNames) => {
	await deviceScreenPrivacy.setHiddenInAppSwitcher(isHidden)

	expect(jest.mocked(ScreenCapture)[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1)
})
