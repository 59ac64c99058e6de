import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"

const FULL_BLUR = 1

export interface ScreenPrivacy {
	setHiddenInAppSwitcher: (isHidden: boolean) => Promise<void>
}

export const deviceScreenPrivacy: ScreenPrivacy = {
	setHiddenInAppSwitcher(isHidden) {
		if (Platform.OS === "ios") {
			return isHidden
				? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
				: ScreenCapture.disableAppSwitcherProtectionAsync()
		}
		// Android has one flag for the app switcher and for screenshots.
		return isHidden
			? ScreenCapture.preventScreenCaptureAsync()
			: ScreenCapture.allowScreenCaptureAsync()
	},
}
