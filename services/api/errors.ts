import { isAxiosError } from "axios"
import type { ErrorCode, ErrorResponse } from "../../types/api.generated"

/** "unreachable" is a timeout, a network failure or an answer that is not from the server. */
export type ApiErrorCode = ErrorCode | "unreachable"

export class ApiError extends Error {
	constructor(
		readonly code: ApiErrorCode,
		message: string,
		readonly invalidFields: string[] = [],
		readonly retryAfterSeconds?: number,
	) {
		super(message)
	}
}

export function convertToApiError(error: unknown): ApiError {
	const response = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response : undefined
	if (!response?.data?.code) return new ApiError("unreachable", String(error))
	const { code, message = code, fields } = response.data
	const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined
	return new ApiError(code, message, Object.keys(fields ?? {}), retryAfterSeconds)
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
	return error instanceof ApiError && codes.includes(error.code)
}
