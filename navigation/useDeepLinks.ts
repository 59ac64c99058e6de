import { addEventListener, getInitialURL } from "expo-linking"
import { useEffect, useEffectEvent } from "react"
import { useRuntime } from "../contexts/runtime"
import { resolveDeepLink } from "../helpers/deepLinks"
import type { OpenedAlert } from "../services/device/pushChannel"
import type { StackTarget } from "../types/navigation"

/** Calls `openTarget` for each tapped alert and each otide:// link, from a cold start too. */
export function useDeepLinks(openTarget: (target: StackTarget) => void): void {
	const { pushChannel, localNotifications } = useRuntime()
	const openLink = useEffectEvent((link: string) => openTarget(resolveDeepLink(link)))

	useEffect(() => {
		// A tap that launches the app can be reported both as the launch and as an event.
		let lastAlertId: string | undefined
		function openAlert({ id, deepLink }: OpenedAlert): void {
			if (id !== lastAlertId) openLink(deepLink)
			lastAlertId = id
		}

		void getInitialURL().then((url) => url?.startsWith("otide://") && openLink(url))
		const linkSubscription = addEventListener("url", ({ url }) => openLink(url))
		const unsubscribePush = pushChannel.onOpen(openAlert)
		const unsubscribeLocal = localNotifications.onOpen(openAlert)
		return () => {
			linkSubscription.remove()
			unsubscribePush()
			unsubscribeLocal()
		}
	}, [pushChannel, localNotifications])
}
