import { AndroidImportance, setNotificationChannelAsync } from "expo-notifications"
import { Platform } from "react-native"
import { ALERT_APPEARANCES } from "../../helpers/alerts"

/** Creates one Android channel per kind of alert. The server addresses a channel by that kind. */
export async function createAlertChannels(): Promise<void> {
	if (Platform.OS !== "android") return
	await Promise.all(
		Object.entries(ALERT_APPEARANCES).map(([kind, { label }]) =>
			setNotificationChannelAsync(kind, {
				name: label,
				importance: kind === "announcement" ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
			}),
		),
	)
}
