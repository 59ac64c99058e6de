import { useRef, useState } from "react"
import { describeError } from "../services/api/errorMessages"
import { playHaptic } from "../services/device/haptics"

export interface Submission<Arguments extends unknown[] = []> {
	/** Resolves whether the action succeeded. A call is ignored while another is running. */
	submit: (...args: Arguments) => Promise<boolean>
	isSubmitting: boolean
	error: unknown
	errorMessage: string | undefined
	clearError: () => void
}

/** Tracks the progress and the failure of a write. */
export function useSubmission<Arguments extends unknown[]>(
	action: (...args: Arguments) => Promise<unknown>,
): Submission<Arguments> {
	const [isSubmitting, setIsSubmitting] = useState(false)
	const [error, setError] = useState<unknown>()
	// State would not update between the two taps of a double tap.
	const isRunning = useRef(false)

	async function submit(...args: Arguments): Promise<boolean> {
		if (isRunning.current) return false
		isRunning.current = true
		setIsSubmitting(true)
		setError(undefined)
		try {
			await action(...args)
			void playHaptic("success")
			return true
		} catch (actionError) {
			setError(actionError)
			void playHaptic("error")
			return false
		} finally {
			isRunning.current = false
			setIsSubmitting(false)
		}
	}

	return {
		submit,
		isSubmitting,
		error,
		errorMessage: error ? describeError(error) : undefined,
		clearError: () => setError(undefined),
	}
}
