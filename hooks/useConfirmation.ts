import { useRuntime } from "../contexts/runtime"
import type { Dialogs } from "../services/device/dialogs"
import { playHaptic } from "../services/device/haptics"
import { selectIsLocked } from "../store/store"

/**
 * A native dialog cannot be closed from JavaScript, so one left open stays above the lock screen.
 * Its text must therefore name no child or guardian, and an answer given after locking is a "no".
 */
export function useConfirmation(): Dialogs["confirm"] {
	const { dialogs, store } = useRuntime()
	return async (confirmation) => {
		const wasLocked = selectIsLocked(store.getState())
		void playHaptic("warning")
		const isConfirmed = await dialogs.confirm(confirmation)
		return isConfirmed && selectIsLocked(store.getState()) === wasLocked
	}
}
