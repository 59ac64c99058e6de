import type { ExpoConfig } from "expo/config"
import { type ConfigPlugin, withProjectBuildGradle } from "expo/config-plugins"
import { version } from "./package.json"

const APPLICATION_ID = "ng.otide.app"
const BRAND_COLOR = "#C81E63"
const FACE_ID_PERMISSION = "Unlock Otide with Face ID to keep your children's details private."

const NOTIFEE_REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`

/** notifee ships its Android core as a local Maven repository, and has no plugin to declare it. */
const withNotifeeRepository: ConfigPlugin = (config) =>
	withProjectBuildGradle(config, (gradleConfig) => {
		if (!gradleConfig.modResults.contents.includes(NOTIFEE_REPOSITORY)) {
			gradleConfig.modResults.contents += NOTIFEE_REPOSITORY
		}
		return gradleConfig
	})

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
if (process.env.NODE_ENV === "production" && !serverUrl?.startsWith("https://")) {
	throw new Error(`A release build needs an https EXPO_PUBLIC_SERVER_URL; got ${serverUrl}`)
}

const config: ExpoConfig = {
	name: "Otide",
	slug: "otide",
	scheme: "otide",
	version,
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	primaryColor: BRAND_COLOR,
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		appStoreUrl: process.env.OTIDE_APP_STORE_URL,
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: APPLICATION_ID,
		playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
		googleServicesFile: process.env.OTIDE_GOOGLE_SERVICES_FILE,
		// The offline cache holds children's data.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/monochrome-icon.png",
			backgroundColor: BRAND_COLOR,
		},
		blockedPermissions: [
			"android.permission.ACCESS_NOTIFICATION_POLICY",
			"android.permission.FOREGROUND_SERVICE",
			"android.permission.READ_MEDIA_IMAGES",
			"android.permission.RECORD_AUDIO",
			"android.permission.SCHEDULE_EXACT_ALARM",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	plugins: [
		["expo-secure-store", { faceIDPermission: FACE_ID_PERMISSION }],
		["expo-local-authentication", { faceIDPermission: FACE_ID_PERMISSION }],
		[
			"expo-image-picker",
			{
				cameraPermission: "Take a photo of the person who will collect your child.",
				photosPermission: "Choose a photo of the person who will collect your child.",
				microphonePermission: false,
			},
		],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-icon.png",
				imageWidth: 96,
				backgroundColor: "#EEF3FF",
				dark: { image: "./assets/splash-icon.png", backgroundColor: "#0F1424" },
			},
		],
	],
}

export default withNotifeeRepository(config)
