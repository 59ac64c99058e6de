import { useDispatch } from "react-redux"
import { useRuntime } from "../contexts/runtime"
import { signedOut } from "../store/session"
import { useStoreSelector } from "../store/store"
import type { SessionResponse } from "../types/api.generated"
import type { Resource } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { useConfirmation } from "./useConfirmation"
import { useResource } from "./useResource"
import { type Submission, useSubmission } from "./useSubmission"

const SESSIONS_PATH = "/sessions"

export function useSessions(): Resource<SessionResponse[]> {
	return useResource(SESSIONS_PATH)
}

export function useSessionRevocation(sessionId: string): Submission {
	const { httpClient } = useRuntime()
	const { updateResource } = useCacheActions()

	return useSubmission(async () => {
		await httpClient.delete(`${SESSIONS_PATH}/${sessionId}`)
		updateResource<SessionResponse[]>(SESSIONS_PATH, (sessions) =>
			sessions.filter(({ id }) => id !== sessionId),
		)
	})
}

/** The server must acknowledge a sign-out, or it would keep sending this phone alerts. */
export function useSignOut(): Submission {
	const { httpClient } = useRuntime()
	const sessionId = useStoreSelector((state) => state.session.credentials?.sessionId)
	const confirmAction = useConfirmation()
	const dispatch = useDispatch()

	const submission = useSubmission(async () => {
		await httpClient.delete(`${SESSIONS_PATH}/${sessionId}`)
		dispatch(signedOut(null))
	})

	async function confirmAndSubmit(): Promise<boolean> {
		const isConfirmed = await confirmAction({
			title: "Sign out of Otide?",
			message: "This phone will stop getting alerts until you sign in again.",
			confirmLabel: "Sign out",
			cancelLabel: "Cancel",
		})
		return isConfirmed && submission.submit()
	}

	return { ...submission, submit: confirmAndSubmit }
}

export function useAccountDeletion(): Submission {
	const { httpClient } = useRuntime()
	const dispatch = useDispatch()

	return useSubmission(async () => {
		await httpClient.delete("/account")
		dispatch(signedOut(null))
	})
}
