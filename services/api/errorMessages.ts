import { formatCount } from "../../helpers/text"
import { ApiError, type ApiErrorCode } from "./errors"

const UNREACHABLE_MESSAGE = "Couldn't reach the school system. Try again."

const MESSAGES_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
	channel_unavailable: "We can't send your code that way. Choose another.",
	code_attempts_exceeded: "Too many wrong tries. Resend the code to try again.",
	code_expired: "That code has expired. Resend the code to try again.",
	code_invalid: "That code isn't right. Check it and try again.",
	delivery_failed: "We couldn't send your code that way. Choose another.",
	guardian_duplicate: "This person is already on the pickup list.",
	guardian_limit_reached: "The pickup list is full. Remove someone first.",
	idempotency_conflict: "The school already has your first version. Go back to see it.",
	not_author: "Only the parent who sent this can change it.",
	not_found: "This is no longer available.",
	number_not_found: "Number not found on any school record. Ask your child's school to update it.",
	payload_too_large: "That photo is too large. Choose another.",
	pickup_cards_not_enabled: "This school adds guardians at its office.",
	push_unavailable:
		"This phone can't get alerts while Otide is closed. You'll still see everything when you open it.",
	request_limit_reached: "Too many requests are waiting. Cancel one, or wait for a reply.",
	request_not_pending: "This request is no longer pending, so it can't be cancelled.",
	validation_failed: "Some details weren't accepted. Check them and try again.",
}

// These rules depend on the server's clock or data, so a form cannot check them in full.
const MESSAGES_BY_FIELD: Record<string, string> = {
	date: "That date has passed. Choose another.",
	guardianId: "That person can no longer collect. Choose someone else.",
	photo: "That photo couldn't be read. Choose another.",
	time: "That time has passed. Choose another.",
}

/** Returns the parent's wording of `error`. */
export function describeError(error: unknown): string {
	if (!(error instanceof ApiError)) return "Something went wrong. Try again."
	if (error.code === "rate_limited") {
		const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60)
		return `Too many tries. Try again in ${formatCount(minuteCount, "minute")}.`
	}
	const fieldMessage = error.invalidFields.map((name) => MESSAGES_BY_FIELD[name]).find(Boolean)
	return fieldMessage ?? MESSAGES_BY_CODE[error.code] ?? UNREACHABLE_MESSAGE
}
