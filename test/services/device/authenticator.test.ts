import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"
import { deviceAuthenticator } from "../../../services/device/authenticator"

jest.mock("expo-local-authentication")

it.each([
	[{ success: true }, "authenticated"],
	[{ success: false, error: "user_cancel" }, "cancelled"],
	[{ success: false, error: "lockout" }, "cancelled"],
])("maps %j on a phone with only a passcode to %s", async (result, expected) => {
	jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET)
	jest.mocked(authenticateAsync).mockResolvedValue(result)

	expect(await deviceAuthenticator.authenticate("Unlock")).toBe(expected)
})

it("treats a rejected prompt as cancelled", async () => {
	jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG)
	jest.mocked(authenticateAsync).mockRejectedValue(new Error("No activity"))

	expect(await deviceAuthenticator.authenticate("Unlock")).toBe("cancelled")
})

it("is unavailable when nothing is enrolled", async () => {
	jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE)

	expect(await deviceAuthenticator.authenticate("Unlock")).toBe("unavailable")
})
