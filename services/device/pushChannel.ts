import * as Notifications from "expo-notifications"
import { isAlertKind } from "../../helpers/alerts"
import { createBufferedEmitter, type Unsubscribe } from "../../helpers/emitter"
import type { AlertEvent } from "../../types/api.generated"
import { createAlertChannels } from "./notificationChannels"

// iOS never answers the token request while APNs is unreachable.
const TOKEN_TIMEOUT_MS = 15_000

export type OpenedAlert = Pick<AlertEvent, "id" | "deepLink">

export interface PushChannel {
	/** Returns the APNs or FCM token, or null when this phone or build cannot receive push. */
	register: () => Promise<string | null>
	/** Reports the pushes that arrive while the app is open. */
	onReceive: (handler: (alert: AlertEvent) => void) => Unsubscribe
	/** Reports tapped pushes, including the one that launched the app. */
	onOpen: (handler: (alert: OpenedAlert) => void) => Unsubscribe
	dismissAll: () => Promise<void>
}

function convertNotification({ request }: Notifications.Notification): AlertEvent {
	const { title, body, data } = request.content
	return {
		id: String(data?.id ?? request.identifier),
		kind: isAlertKind(data?.kind) ? data.kind : "announcement",
		title: title ?? "",
		body: body ?? "",
		deepLink: String(data?.deepLink ?? ""),
	}
}

async function fetchDeviceToken(): Promise<string | null> {
	await createAlertChannels()
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS)
		Notifications.getDevicePushTokenAsync()
			.then((token) => resolve(String(token.data)))
			// The build has no FCM configuration, or the phone has no Play services.
			.catch(() => resolve(null))
			.finally(() => clearTimeout(timer))
	})
}

export function createPushChannel(): PushChannel {
	// An open app shows each alert itself, whether push or the update stream brings it first.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: false,
			shouldShowList: false,
			shouldPlaySound: false,
			shouldSetBadge: false,
		}),
	})

	const openedAlerts = createBufferedEmitter<OpenedAlert>()
	Notifications.addNotificationResponseReceivedListener(({ notification }) =>
		openedAlerts.emit(convertNotification(notification)),
	)
	const launchResponse = Notifications.getLastNotificationResponse()
	if (launchResponse) {
		openedAlerts.emit(convertNotification(launchResponse.notification))
		Notifications.clearLastNotificationResponse()
	}

	return {
		register: fetchDeviceToken,
		onReceive(handler) {
			const subscription = Notifications.addNotificationReceivedListener((notification) =>
				handler(convertNotification(notification)),
			)
			return () => subscription.remove()
		},
		onOpen: openedAlerts.subscribe,
		dismissAll: Notifications.dismissAllNotificationsAsync,
	}
}
