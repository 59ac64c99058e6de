import { Platform } from "react-native"
import { readDeviceInfo } from "../../../services/device/deviceInfo"

jest.mock("expo-device", () => ({ modelName: null }))

it("names a phone of unknown model by its platform", () => {
	expect(readDeviceInfo()).toMatchObject({
		platform: Platform.OS,
		deviceName: Platform.select({ ios: "iPhone", android: "Android phone" }),
	})
})
