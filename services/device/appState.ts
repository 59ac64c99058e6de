import { AppState } from "react-native"
import type { Unsubscribe } from "../../helpers/emitter"

/** "inactive", which iOS reports under a system prompt, counts as the foreground. */
export function isAppInForeground(): boolean {
	return AppState.currentState !== "background"
}

export function isAppActive(): boolean {
	return AppState.currentState === "active"
}

export function subscribeToAppState(listener: () => void): Unsubscribe {
	const subscription = AppState.addEventListener("change", listener)
	return () => subscription.remove()
}
