import { useEffect, useEffectEvent } from "react"
import { useRuntime } from "../contexts/runtime"
import { readGuardianDraft, removeGuardianDraft } from "../services/guardianDraft"
import type { StackTarget } from "../types/navigation"

/** Reopens the guardian form if Android killed the app while its camera was open. */
export function useDraftRecovery(openTarget: (target: StackTarget) => void): void {
	const { photoPicker } = useRuntime()

	const recoverDraft = useEffectEvent(async () => {
		const draft = await readGuardianDraft()
		if (!draft) return
		await removeGuardianDraft()
		const photoUri = (await photoPicker.recoverPhoto().catch(() => null)) ?? draft.values.photoUri
		openTarget({
			name: "AddGuardian",
			params: { childId: draft.childId, values: { ...draft.values, photoUri } },
		})
	})
	useEffect(() => void recoverDraft(), [])
}
