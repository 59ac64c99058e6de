import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { createPushChannel } from "../../../services/device/pushChannel"
import { buildAlert } from "../../support/factories"

const { title, body, ...data } = buildAlert()
const notification = { request: { identifier: "native-id", content: { title, body, data } } }

it.each([
	["the device token", async () => ({ type: "android", data: "fcm-token" }), "fcm-token"],
	["null without FCM", () => Promise.reject(new Error("E_REGISTRATION_FAILED")), null],
	["null when APNs never answers", () => new Promise(() => undefined), null],
])("registers %s", async (_case, getToken, expected) => {
	jest.mocked(Notifications.getDevicePushTokenAsync).mockImplementation(getToken)

	const registration = createPushChannel().register()
	await jest.runAllTimersAsync()

	expect(await registration).toBe(expected)
})

it("creates a channel per kind of alert on Android only", async () => {
	jest.mocked(Notifications.getDevicePushTokenAsync).mockResolvedValue({ data: "token" })

	await createPushChannel().register()

	expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
		Platform.OS === "android" ? 9 : 0,
	)
})

it("converts a received notification to an alert", () => {
	const handler = jest.fn()
	createPushChannel().onReceive(handler)

	jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall[0](notification)

	expect(handler).toHaveBeenCalledWith(buildAlert())
})

it("reports the tap that launched the app to a later subscriber", () => {
	jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification })
	const handler = jest.fn()

	createPushChannel().onOpen(handler)

	expect(handler).toHaveBeenCalledWith(buildAlert())
})
