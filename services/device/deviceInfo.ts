import Constants from "expo-constants"
import { modelName } from "expo-device"
import { Platform } from "react-native"
import type { DevicePlatform } from "../../types/api.generated"

export interface DeviceInfo {
	deviceName: string
	platform: DevicePlatform
	appVersion: string
}

export function readDeviceInfo(): DeviceInfo {
	const isIos = Platform.OS === "ios"
	return {
		deviceName: modelName || (isIos ? "iPhone" : "Android phone"),
		platform: isIos ? "ios" : "android",
		appVersion: Constants.expoConfig?.version ?? "unknown",
	}
}
