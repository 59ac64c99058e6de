import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications"
import { createAlertChannels } from "./notificationChannels"

/** "blocked" can be changed only in the phone's settings. */
export type PermissionStatus = "granted" | "requestable" | "blocked"

export interface NotificationPermission {
	getStatus: () => Promise<PermissionStatus>
	request: () => Promise<PermissionStatus>
}

export const deviceNotificationPermission: NotificationPermission = {
	async getStatus() {
		const { granted, canAskAgain } = await getPermissionsAsync()
		if (granted) return "granted"
		return canAskAgain ? "requestable" : "blocked"
	},
	async request() {
		// Android 13 shows its prompt only once a channel exists.
		await createAlertChannels()
		// Android 12 and older have no prompt, so canAskAgain is not used after a refusal.
		return (await requestPermissionsAsync()).granted ? "granted" : "blocked"
	},
}
