import notifee, { EventType } from "@notifee/react-native"
import { Platform } from "react-native"
import { createLocalNotifications } from "../../../services/device/localNotifications"
import { buildAlert } from "../../support/factories"

it("shows an alert on the channel of its kind, with a press action", async () => {
	await createLocalNotifications().show(buildAlert())

	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		id: "alert-1",
		android: { channelId: "wallet", pressAction: { id: "default" } },
	})
})

it("keeps a school's text from being read as markup", async () => {
	await createLocalNotifications().show(buildAlert({ body: "<b>PTA & staff" }))

	const expected = Platform.select({ ios: "<b>PTA & staff", android: "&lt;b>PTA &amp; staff" })
	expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expected)
})

it.each(["onForegroundEvent", "onBackgroundEvent"])(
	"reports a press from %s, but not a dismissal",
	async (method) => {
		const handler = jest.fn()
		createLocalNotifications().onOpen(handler)
		const [emitEvent] = notifee[method].mock.lastCall
		const detail = { notification: { id: "alert-1", data: { deepLink: "otide://settings" } } }

		await emitEvent({ type: EventType.DISMISSED, detail })
		await emitEvent({ type: EventType.PRESS, detail })

		expect(handler.mock.calls).toEqual([[{ id: "alert-1", deepLink: "otide://settings" }]])
	},
)
