import { useRuntime } from "../contexts/runtime"
import { buildChildPath } from "../services/api/paths"
import type { WalletDayResponse, WalletLimits, WalletResponse } from "../types/api.generated"
import type { PagedResource } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { usePagedResource } from "./usePagedResource"
import { type Submission, useSubmission } from "./useSubmission"

/** Today, then each earlier day that has a purchase or a top-up. */
export function useWalletDays(childId: string): PagedResource<WalletDayResponse> {
	const path = buildChildPath(childId, "purchases")
	return usePagedResource(path, ({ previousDay }) => previousDay && `${path}?day=${previousDay}`)
}

export function useWalletLimitsSubmission(childId: string): Submission<[WalletLimits]> {
	const { httpClient } = useRuntime()
	const { updateChild } = useCacheActions()

	return useSubmission(async (limits: WalletLimits) => {
		const response = await httpClient.put<WalletResponse>(buildChildPath(childId, "wallet"), limits)
		updateChild(childId, (child) => ({ ...child, wallet: response.data }))
	})
}
