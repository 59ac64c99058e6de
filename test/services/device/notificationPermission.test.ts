import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications"
import { deviceNotificationPermission } from "../../../services/device/notificationPermission"

it.each([
	[{ granted: true, canAskAgain: true }, "granted"],
	[{ granted: false, canAskAgain: true }, "requestable"],
	[{ granted: false, canAskAgain: false }, "blocked"],
])("maps %j to %s", async (permission, expected) => {
	jest.mocked(getPermissionsAsync).mockResolvedValue(permission)

	expect(await deviceNotificationPermission.getStatus()).toBe(expected)
})

it("is blocked after a denied request", async () => {
	jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true })

	expect(await deviceNotificationPermission.request()).toBe("blocked")
})
