import { useState } from "react"
import { useRuntime } from "../contexts/runtime"
import type { AlertPrefsResponse } from "../types/api.generated"
import type { Resource } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { useResource } from "./useResource"
import { type Submission, useSubmission } from "./useSubmission"

const PREFS_PATH = "/prefs"

export type AlertPrefName = keyof AlertPrefsResponse

interface AlertPrefSubmission extends Submission<[boolean]> {
	/** The value being saved. It is dropped on failure, which rolls the toggle back. */
	optimisticValue: boolean | undefined
}

export function useAlertPrefs(): Resource<AlertPrefsResponse> {
	return useResource(PREFS_PATH)
}

/** Saves one preference alone, so that quick changes to several cannot overwrite each other. */
export function useAlertPrefSubmission(name: AlertPrefName): AlertPrefSubmission {
	const { httpClient } = useRuntime()
	const { updateResource } = useCacheActions()
	const [submittedValue, setSubmittedValue] = useState<boolean>()

	const submission = useSubmission(async (value: boolean) => {
		setSubmittedValue(value)
		await httpClient.put(PREFS_PATH, { [name]: value })
		updateResource<AlertPrefsResponse>(PREFS_PATH, (prefs) => ({ ...prefs, [name]: value }))
	})
	return { ...submission, optimisticValue: submission.isSubmitting ? submittedValue : undefined }
}
