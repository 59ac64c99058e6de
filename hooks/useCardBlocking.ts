import { useRuntime } from "../contexts/runtime"
import { CHILDREN_PATH } from "../services/api/paths"
import type { BlockCardBody, CardResponse } from "../types/api.generated"
import { useCacheActions } from "./useCacheActions"
import { type Submission, useSubmission } from "./useSubmission"

export function useCardBlocking({ id, childId }: CardResponse): Submission<[BlockCardBody]> {
	const { httpClient } = useRuntime()
	const { revalidatePaths, updateChild } = useCacheActions()

	return useSubmission(async (body: BlockCardBody) => {
		try {
			const response = await httpClient.post<CardResponse>(`/cards/${id}/block`, body)
			updateChild(childId, (child) => ({
				...child,
				cards: child.cards.map((card) => (card.id === id ? response.data : card)),
			}))
		} catch (error) {
			// After a timeout the card may be blocked or not, so its status is read again.
			revalidatePaths([CHILDREN_PATH])
			throw error
		}
	})
}
