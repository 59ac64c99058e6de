import { useEffect, useEffectEvent, useState } from "react"
import { useRuntime } from "../contexts/runtime"
import { ANY_PATH, CHILDREN_PATH } from "../services/api/paths"
import { openUpdateStream } from "../services/api/updateStream"
import type { AlertEvent } from "../types/api.generated"
import { useCacheActions } from "./useCacheActions"
import { useToday } from "./useClock"
import { useIsForeground } from "./useIsForeground"
import { useIsOnline } from "./useIsOnline"

/** Keeps the open app current, and shows each alert once, by push or stream. */
export function useLiveUpdates(token: string): void {
	const { fetchStream, serverUrl, pushChannel, localNotifications } = useRuntime()
	const { revalidatePaths } = useCacheActions()
	const [shownAlertIds] = useState(() => new Set<string>())
	const isForeground = useIsForeground()
	const isOnline = useIsOnline()
	const today = useToday()

	const showAlertOnce = useEffectEvent((alert: AlertEvent) => {
		if (shownAlertIds.has(alert.id)) return
		shownAlertIds.add(alert.id)
		localNotifications.show(alert).catch((error) => console.warn("Showing an alert failed", error))
	})

	useEffect(
		() =>
			pushChannel.onReceive((alert) => {
				// A push that the stream has not brought may mean that the stream is stalled.
				if (!shownAlertIds.has(alert.id)) revalidatePaths([ANY_PATH])
				showAlertOnce(alert)
			}),
		[pushChannel, revalidatePaths, shownAlertIds],
	)

	// Every new stream reloads the screens, so depending on `today` reloads them at midnight.
	useEffect(() => {
		if (!isForeground || !isOnline) return
		return openUpdateStream({
			fetchStream,
			serverUrl,
			token,
			onResourcesChanged: revalidatePaths,
			onAlert: (alert) => showAlertOnce(alert),
			// An ordinary request gets the same 401, and the HTTP client ends the session.
			onUnauthorized: () => revalidatePaths([CHILDREN_PATH]),
		})
	}, [fetchStream, serverUrl, token, revalidatePaths, isForeground, isOnline, today])
}
