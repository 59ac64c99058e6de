import notifee, { type Event, EventType, type Notification } from "@notifee/react-native"
import { Platform } from "react-native"
import { createBufferedEmitter, type Unsubscribe } from "../../helpers/emitter"
import { tokens } from "../../helpers/theme"
import type { AlertEvent } from "../../types/api.generated"
import type { OpenedAlert } from "./pushChannel"

/** The notifications that the app shows itself, for alerts that arrive while it is open. */
export interface LocalNotifications {
	show: (alert: AlertEvent) => Promise<void>
	onOpen: (handler: (alert: OpenedAlert) => void) => Unsubscribe
	dismissAll: () => Promise<void>
}

/** Call this from the entry file: notifee needs its background handler before React starts. */
export function createLocalNotifications(): LocalNotifications {
	const openedAlerts = createBufferedEmitter<OpenedAlert>()

	function emitOpenedAlert(notification: Notification | undefined): void {
		if (notification?.id) {
			openedAlerts.emit({ id: notification.id, deepLink: String(notification.data?.deepLink) })
		}
	}

	async function handleEvent({ type, detail }: Event): Promise<void> {
		if (type === EventType.PRESS) emitOpenedAlert(detail.notification)
	}

	notifee.onForegroundEvent(handleEvent)
	notifee.onBackgroundEvent(handleEvent)
	// iOS reports the tap that launched the app as a foreground event.
	if (Platform.OS === "android") {
		void notifee.getInitialNotification().then((initial) => emitOpenedAlert(initial?.notification))
	}

	return {
		async show({ id, kind, title, body, deepLink }) {
			await notifee.displayNotification({
				id,
				title: escapeAndroidMarkup(title),
				body: escapeAndroidMarkup(body),
				data: { deepLink },
				android: {
					channelId: kind,
					smallIcon: "notification_icon",
					color: tokens.colors.light.primary,
					pressAction: { id: "default" },
				},
				ios: { sound: "default" },
			})
		},
		onOpen: openedAlerts.subscribe,
		dismissAll: () => notifee.cancelAllNotifications(),
	}
}

/** notifee renders the title and the body as HTML on Android. */
function escapeAndroidMarkup(text: string): string {
	return Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text
}
