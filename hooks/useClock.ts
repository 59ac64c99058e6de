import { useSyncExternalStore } from "react"
import { getLagosDay } from "../helpers/dates"
import type { Unsubscribe } from "../helpers/emitter"
import { subscribeToAppState } from "../services/device/appState"

/** Timers stop in the background, so a change of app state is a tick too. */
function createTicker(intervalMs: number): (onTick: () => void) => Unsubscribe {
	return (onTick) => {
		const timer = setInterval(onTick, intervalMs)
		const unsubscribe = subscribeToAppState(onTick)
		return () => {
			clearInterval(timer)
			unsubscribe()
		}
	}
}

const subscribeToSlowTicks = createTicker(15_000)
const subscribeToFastTicks = createTicker(250)

/** The current Lagos day. */
export function useToday(): string {
	return useSyncExternalStore(subscribeToSlowTicks, () => getLagosDay(Date.now()))
}

export function useSecondsUntil(instantMs: number): number {
	return useSyncExternalStore(subscribeToFastTicks, () =>
		Math.max(0, Math.ceil((instantMs - Date.now()) / 1000)),
	)
}
