import type { Store } from "@reduxjs/toolkit"
import type { SecureStorage } from "../services/device/secureStorage"
import { readItem, writeItem } from "../services/storage"
import type { PendingSignIn } from "../types/navigation"
import { DEFAULT_PREFERENCES, type LocalPreferences } from "./preferences"
import type { Credentials } from "./session"
import type { RootState } from "./store"

export const CREDENTIALS_KEY = "credentials"
export const PREFERENCES_KEY = "preferences"
const PENDING_SIGN_IN_KEY = "pendingSignIn"
const CODE_LIFETIME_MS = 10 * 60_000

export async function loadState(secureStorage: SecureStorage): Promise<RootState> {
	const [credentialsJson, storedPreferences, pendingSignIn] = await Promise.all([
		secureStorage.read(CREDENTIALS_KEY),
		readItem<Partial<LocalPreferences>>(PREFERENCES_KEY),
		readItem<PendingSignIn>(PENDING_SIGN_IN_KEY),
	])

	let credentials: Credentials | null = null
	if (credentialsJson && storedPreferences) {
		credentials = JSON.parse(credentialsJson) as Credentials
	} else if (credentialsJson) {
		// The iOS keychain outlives an uninstall, and the lock preference does not.
		await secureStorage.remove(CREDENTIALS_KEY)
	}

	const preferences = { ...DEFAULT_PREFERENCES, ...storedPreferences }
	const hasLiveCode = pendingSignIn && Date.now() - pendingSignIn.sentAt < CODE_LIFETIME_MS
	return {
		session: { credentials, pendingSignIn: hasLiveCode ? pendingSignIn : null, endReason: null },
		preferences,
		lock: { isLocked: credentials !== null && preferences.lockEnabled, lastBackgroundAt: null },
	}
}

/** Writes each later change of `store` to the phone. */
export function persistState(store: Store<RootState>, secureStorage: SecureStorage): void {
	function observeValue<Value>(
		selectValue: (state: RootState) => Value,
		saveValue: (value: Value) => Promise<void>,
	): void {
		let savedValue = selectValue(store.getState())
		store.subscribe(() => {
			const value = selectValue(store.getState())
			if (value === savedValue) return
			savedValue = value
			saveValue(value).catch((error) => console.warn("Saving the state failed", error))
		})
	}

	observeValue(
		(state) => state.preferences,
		(preferences) => writeItem(PREFERENCES_KEY, preferences),
	)
	observeValue(
		(state) => state.session.pendingSignIn,
		(pendingSignIn) => writeItem(PENDING_SIGN_IN_KEY, pendingSignIn),
	)
	observeValue(
		(state) => state.session.credentials,
		(credentials) =>
			credentials
				? secureStorage.write(CREDENTIALS_KEY, JSON.stringify(credentials))
				: secureStorage.remove(CREDENTIALS_KEY),
	)
}
