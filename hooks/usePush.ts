import { useEffect } from "react"
import { type Runtime, useRuntime } from "../contexts/runtime"
import { ApiError } from "../services/api/errors"
import { useIsForeground } from "./useIsForeground"
import { useIsOnline } from "./useIsOnline"
import { type Submission, useSubmission } from "./useSubmission"

const REGISTRATION_RETRY_MS = 30_000

/** Resolves false when the phone has no token. */
async function uploadDeviceToken({ pushChannel, httpClient }: Runtime): Promise<boolean> {
	const pushToken = await pushChannel.register()
	if (pushToken) await httpClient.put("/sessions/current/push-token", { pushToken })
	return pushToken !== null
}

/** Sends the token on every return to the foreground, since the system can rotate it. */
export function usePushRegistration(): void {
	const runtime = useRuntime()
	const isForeground = useIsForeground()
	const isOnline = useIsOnline()

	useEffect(() => {
		if (!isForeground || !isOnline) return
		const timer = setInterval(attemptRegistration, REGISTRATION_RETRY_MS)
		async function attemptRegistration(): Promise<void> {
			if (await uploadDeviceToken(runtime).catch(() => false)) clearInterval(timer)
		}
		void attemptRegistration()
		return () => clearInterval(timer)
	}, [runtime, isForeground, isOnline])
}

export function useTestAlert(): Submission {
	const runtime = useRuntime()

	return useSubmission(async () => {
		const isPermitted = (await runtime.notificationPermission.getStatus()) === "granted"
		if (!isPermitted || !(await uploadDeviceToken(runtime))) {
			throw new ApiError("push_unavailable", "The phone has no permission or no push token")
		}
		await runtime.httpClient.post("/sessions/current/test-alert")
	})
}
