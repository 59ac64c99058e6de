import { nanoid } from "@reduxjs/toolkit"
import { createEmitter } from "../../helpers/emitter"
import type { LocalNotifications } from "../../services/device/localNotifications"
import type { AlertEvent } from "../../types/api.generated"
import { createFakePushChannel } from "./fakePushChannel"
import { previewNotificationPermission } from "./prompts"

export const shownAlerts = createEmitter<AlertEvent | undefined>()
export const tappedAlerts = createEmitter<AlertEvent>()

/** The dev server prints the pushes for this token. The preview's alerts come over the stream. */
export const previewPushChannel = createFakePushChannel(`preview-${nanoid(8)}`)

export const previewLocalNotifications: LocalNotifications = {
	async show(alert) {
		if ((await previewNotificationPermission.getStatus()) === "granted") shownAlerts.emit(alert)
	},
	onOpen: tappedAlerts.subscribe,
	dismissAll: async () => shownAlerts.emit(undefined),
}
