import * as SecureStore from "expo-secure-store"
import { deviceSecureStorage } from "../../../services/device/secureStorage"

jest.mock("expo-secure-store", () => ({
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this-device-only",
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}))

it("keeps a value out of backups to other devices", async () => {
	await deviceSecureStorage.write("key", "value")

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
		keychainAccessible: "this-device-only",
	})
})

it("reads an undecryptable value as missing", async () => {
	jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Could not decrypt"))

	expect(await deviceSecureStorage.read("key")).toBeNull()
})
