import * as SecureStore from "expo-secure-store"

export interface SecureStorage {
	read: (key: string) => Promise<string | null>
	write: (key: string, value: string) => Promise<void>
	remove: (key: string) => Promise<void>
}

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const deviceSecureStorage: SecureStorage = {
	// Android throws when its keystore can no longer decrypt the value.
	read: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
	write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
