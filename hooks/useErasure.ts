import { Image } from "expo-image"
import { useEffect, useRef } from "react"
import { useSWRConfig } from "swr"
import { type Runtime, useRuntime } from "../contexts/runtime"
import { INBOX_PATH } from "../services/api/paths"
import { removeAccountItems } from "../services/storage"
import { useChildren } from "./useChildren"

function erasePhotosAndNotifications({ localNotifications, pushChannel }: Runtime): void {
	void Promise.allSettled([
		Image.clearDiskCache(),
		Image.clearMemoryCache(),
		localNotifications.dismissAll(),
		pushChannel.dismissAll(),
	])
}

/** Erases the account's data on mount, so a signed-out launch completes an interrupted erasure. */
export function useAccountErasure(): void {
	const runtime = useRuntime()
	const { unload } = useSWRConfig()

	useEffect(() => {
		unload({ revalidate: false })
		void removeAccountItems()
		erasePhotosAndNotifications(runtime)
	}, [unload, runtime])
}

/** Erases the cached data, photos and notifications of a child who has left the account. */
export function useRemovedChildErasure(): void {
	const runtime = useRuntime()
	const { mutate } = useSWRConfig()
	const children = useChildren().data
	const previousIds = useRef<string[]>([])

	useEffect(() => {
		if (!children) return
		const currentIds = children.map((child) => child.id)
		const removedIds = previousIds.current.filter((id) => !currentIds.includes(id))
		previousIds.current = currentIds
		if (removedIds.length === 0) return

		const { cache } = runtime
		for (const key of [...cache.keys()]) {
			const content = key + JSON.stringify(cache.get(key)?.data)
			// An announcement of the child's school holds no child id.
			if (key.includes(INBOX_PATH) || removedIds.some((id) => content.includes(id))) {
				cache.delete(key)
				void mutate(key)
			}
		}
		erasePhotosAndNotifications(runtime)
	}, [children, runtime, mutate])
}
