import { useEffect, useState } from "react"
import { useDispatch } from "react-redux"
import { useRuntime } from "../contexts/runtime"
import { isAppInForeground, subscribeToAppState } from "../services/device/appState"
import { appBackgrounded, appForegrounded } from "../store/lock"
import { lockChosen } from "../store/preferences"
import { useStoreSelector } from "../store/store"
import { useIsForeground } from "./useIsForeground"

/** While the lock is enabled, times each stay in the background and hides the app's preview. */
export function useLockTimer(): void {
	const { screenPrivacy } = useRuntime()
	const isEnabled = useStoreSelector((state) => state.preferences.lockEnabled)
	const dispatch = useDispatch()

	useEffect(() => {
		if (!isEnabled) return
		void screenPrivacy.setHiddenInAppSwitcher(true)
		const unsubscribe = subscribeToAppState(() =>
			dispatch(isAppInForeground() ? appForegrounded(Date.now()) : appBackgrounded(Date.now())),
		)
		return () => {
			unsubscribe()
			void screenPrivacy.setHiddenInAppSwitcher(false)
		}
	}, [isEnabled, screenPrivacy, dispatch])
}

/** Whether the phone has a passcode or biometrics, read again on return from its settings. */
export function useIsLockAvailable(): boolean {
	const { authenticator } = useRuntime()
	const [isAvailable, setIsAvailable] = useState(true)
	const isForeground = useIsForeground()

	useEffect(() => {
		if (isForeground) void authenticator.isAvailable().then(setIsAvailable)
	}, [authenticator, isForeground])
	return isAvailable
}

/** Returns a function that turns the lock on or off, after authentication. */
export function useLockSetting(): (isEnabled: boolean) => Promise<void> {
	const { authenticator } = useRuntime()
	const dispatch = useDispatch()

	return async (isEnabled) => {
		const result = await authenticator.authenticate(`Turn ${isEnabled ? "on" : "off"} app lock`)
		if (result !== "cancelled") dispatch(lockChosen(isEnabled && result === "authenticated"))
	}
}
