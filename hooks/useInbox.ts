import { useRuntime } from "../contexts/runtime"
import { INBOX_PATH } from "../services/api/paths"
import type { InboxCategory, InboxItemResponse, InboxPageResponse } from "../types/api.generated"
import type { PagedResource, Resource, Snapshot } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { usePagedResource } from "./usePagedResource"
import { useResource } from "./useResource"
import { type Submission, useSubmission } from "./useSubmission"

export function useInbox(category: InboxCategory | undefined): PagedResource<InboxPageResponse> {
	const path = category ? `${INBOX_PATH}?category=${category}` : INBOX_PATH
	const separator = category ? "&" : "?"
	return usePagedResource(
		path,
		({ nextCursor }) => nextCursor && `${path}${separator}cursor=${nextCursor}`,
	)
}

export function useUnreadCount(): number {
	return useResource<InboxPageResponse>(INBOX_PATH).data?.unreadCount ?? 0
}

export function useInboxItem(
	itemId: string,
	listed?: Snapshot<InboxItemResponse>,
): Resource<InboxItemResponse> {
	return useResource(`${INBOX_PATH}/${itemId}`, listed)
}

export function useMarkItemRead(): (itemId: string) => Promise<void> {
	const { httpClient, connectivity } = useRuntime()
	const { revalidatePaths } = useCacheActions()

	return async (itemId) => {
		if (!connectivity.isOnline()) return
		try {
			await httpClient.post(`${INBOX_PATH}/${itemId}/read`)
			revalidatePaths([INBOX_PATH])
		} catch {
			// The item keeps its unread mark, and the next opening tries again.
		}
	}
}

export function useMarkAllRead(): Submission {
	const { httpClient } = useRuntime()
	const { revalidatePaths } = useCacheActions()

	return useSubmission(async () => {
		await httpClient.post(`${INBOX_PATH}/read-all`)
		revalidatePaths([INBOX_PATH])
	})
}
