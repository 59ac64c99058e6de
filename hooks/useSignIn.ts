import { useEffect, useState } from "react"
import { useDispatch } from "react-redux"
import { useRuntime } from "../contexts/runtime"
import { hasErrorCode } from "../services/api/errors"
import { codeSent, signedIn } from "../store/session"
import type {
	ChannelsResponse,
	CodeChannel,
	SendCodeBody,
	SignInResponse,
	VerifyCodeBody,
} from "../types/api.generated"
import { useIsOnline } from "./useIsOnline"
import { type Submission, useSubmission } from "./useSubmission"

const PHONE_CHANNELS: CodeChannel[] = ["whatsapp", "sms"]

/** The channels that can reach `phone`; the phone channels until the server has answered. */
export function useCodeChannels(phone: string | null): CodeChannel[] {
	const { httpClient } = useRuntime()
	const [answer, setAnswer] = useState<ChannelsResponse & { phone: string }>()
	const isOnline = useIsOnline()

	useEffect(() => {
		if (!phone || !isOnline) return
		const controller = new AbortController()
		httpClient
			.post<ChannelsResponse>("/auth/channels", { phone }, { signal: controller.signal })
			.then((response) => setAnswer({ ...response.data, phone }))
			// Sending the code meets the same failure, and reports it.
			.catch(() => undefined)
		return () => controller.abort()
	}, [httpClient, phone, isOnline])

	return answer?.phone === phone ? answer.channels : PHONE_CHANNELS
}

export function useCodeRequest(): Submission<[SendCodeBody]> {
	const { httpClient } = useRuntime()
	const dispatch = useDispatch()

	return useSubmission(async (body: SendCodeBody) => {
		await httpClient.post("/auth/code", body)
		dispatch(codeSent({ ...body, sentAt: Date.now() }))
	})
}

export function useCodeVerification(phone: string, onRefused: () => void): Submission<[string]> {
	const { httpClient, deviceInfo } = useRuntime()
	const dispatch = useDispatch()

	return useSubmission(async (code: string) => {
		const { deviceName, platform } = deviceInfo
		const body: VerifyCodeBody = { phone, code, deviceName, platform }
		try {
			const response = await httpClient.post<SignInResponse>("/auth/verify", body)
			dispatch(signedIn({ ...response.data, phone }))
		} catch (error) {
			if (hasErrorCode(error, "code_invalid", "code_expired", "code_attempts_exceeded")) onRefused()
			throw error
		}
	})
}
