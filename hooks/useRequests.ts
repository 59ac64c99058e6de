import { useDispatch } from "react-redux"
import { useRuntime } from "../contexts/runtime"
import { buildChildPath, CHILDREN_PATH } from "../services/api/paths"
import { requestSubmitted } from "../store/preferences"
import type { NewRequest, RequestPageResponse, RequestResponse } from "../types/api.generated"
import type { PagedResource, Resource, Snapshot } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { useIdempotencyHeader } from "./useIdempotencyHeader"
import { usePagedResource } from "./usePagedResource"
import { useResource } from "./useResource"
import { type Submission, useSubmission } from "./useSubmission"

export function useRequests(childId: string): PagedResource<RequestPageResponse> {
	const path = buildChildPath(childId, "requests")
	return usePagedResource(path, ({ nextCursor }) => nextCursor && `${path}?cursor=${nextCursor}`)
}

export function useRequest(
	requestId: string,
	listed?: Snapshot<RequestResponse>,
): Resource<RequestResponse> {
	return useResource(`/requests/${requestId}`, listed)
}

export function useRequestSubmission(
	childId: string,
	onSent: (request: Snapshot<RequestResponse>) => void,
): Submission<[NewRequest]> {
	const { httpClient } = useRuntime()
	const { revalidatePaths } = useCacheActions()
	const dispatch = useDispatch()
	const headers = useIdempotencyHeader()

	return useSubmission(async (newRequest: NewRequest) => {
		const path = buildChildPath(childId, "requests")
		const fetchedAt = Date.now()
		const response = await httpClient.post<RequestResponse>(path, newRequest, { headers })
		revalidatePaths([CHILDREN_PATH, path])
		dispatch(requestSubmitted())
		onSent({ body: response.data, fetchedAt })
	})
}

export function useRequestCancellation(childId: string, requestId: string): Submission {
	const { httpClient } = useRuntime()
	const { revalidatePaths, updateResource } = useCacheActions()

	return useSubmission(async () => {
		const path = `/requests/${requestId}`
		try {
			const response = await httpClient.post<RequestResponse>(`${path}/cancel`)
			updateResource(path, () => response.data)
		} finally {
			// After a refusal, this shows the reply that came first.
			revalidatePaths([path, CHILDREN_PATH, buildChildPath(childId, "requests")])
		}
	})
}
