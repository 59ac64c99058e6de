import { useState } from "react"
import { useRuntime } from "../contexts/runtime"
import { buildChildPath, CHILDREN_PATH } from "../services/api/paths"
import type { GuardianResponse } from "../types/api.generated"
import type { GuardianFormValues } from "../types/guardians"
import type { Resource } from "../types/resources"
import { useCacheActions } from "./useCacheActions"
import { useIdempotencyHeader } from "./useIdempotencyHeader"
import { useResource } from "./useResource"
import { type Submission, useSubmission } from "./useSubmission"

// A 500 KB photo takes over a minute on a 2G connection.
const UPLOAD_TIMEOUT_MS = 120_000

interface GuardianSubmission extends Submission<[GuardianFormValues]> {
	/** From 0 to 1. */
	uploadProgress: number
}

export function useGuardians(childId: string): Resource<GuardianResponse[]> {
	return useResource(buildChildPath(childId, "guardians"))
}

export function useGuardianSubmission(childId: string): GuardianSubmission {
	const { httpClient, createFilePart } = useRuntime()
	const { updateResource } = useCacheActions()
	const idempotencyHeader = useIdempotencyHeader()
	const [uploadProgress, setUploadProgress] = useState(0)

	const submission = useSubmission(async ({ photoUri, ...fields }: GuardianFormValues) => {
		setUploadProgress(0)
		const form = new FormData()
		Object.entries(fields).forEach(([name, value]) => form.append(name, value))
		form.append("photo", await createFilePart(photoUri))

		const path = buildChildPath(childId, "guardians")
		const { data: guardian } = await httpClient.post<GuardianResponse>(path, form, {
			headers: { ...idempotencyHeader, "Content-Type": "multipart/form-data" },
			timeout: UPLOAD_TIMEOUT_MS,
			onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
		})
		updateResource<GuardianResponse[]>(path, (guardians) => [
			...guardians.filter(({ id }) => id !== guardian.id),
			guardian,
		])
	})
	return { ...submission, uploadProgress }
}

export function useGuardianRemoval(childId: string, guardianId: string): Submission {
	const { httpClient } = useRuntime()
	const { revalidatePaths, updateResource } = useCacheActions()

	return useSubmission(async () => {
		await httpClient.delete(`/guardians/${guardianId}`)
		updateResource<GuardianResponse[]>(buildChildPath(childId, "guardians"), (guardians) =>
			guardians.filter(({ id }) => id !== guardianId),
		)
		revalidatePaths([CHILDREN_PATH, buildChildPath(childId, "requests")])
	})
}
