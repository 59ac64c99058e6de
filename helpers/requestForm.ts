import type { NewRequest, RequestType } from "../types/api.generated"
import { addDays, getLagosDay, getLagosInstant } from "./dates"
import type { FieldMessages } from "./forms"
import { countCodePoints } from "./text"

export const MAX_REASON_LENGTH = 500
export const MAX_DAYS_AHEAD = 365
const MAX_ABSENCE_DAYS = 30

/** An empty string is a field without a value. */
export interface RequestFormValues {
	type: RequestType
	date: string
	endDate: string
	time: string
	guardianId: string
	reason: string
}

export function getLatestEndDate(firstDay: string): string {
	return addDays(firstDay, MAX_ABSENCE_DAYS - 1)
}

/** Keeps only the fields that the chosen type uses. */
export function buildNewRequest(values: RequestFormValues): NewRequest {
	const { type, date } = values
	return {
		type,
		date,
		endDate: type === "absence" && values.endDate ? values.endDate : undefined,
		time: type === "absence" ? undefined : values.time,
		guardianId: type === "early_pickup" ? values.guardianId : undefined,
		reason: values.reason.trim(),
	}
}

export function validateRequestForm(values: RequestFormValues): FieldMessages<RequestFormValues> {
	const request = buildNewRequest(values)
	return {
		date: request.date < getLagosDay(Date.now()) ? "Choose today or a later date." : undefined,
		endDate: validateEndDate(request),
		time: validateTime(request),
		guardianId: request.guardianId === "" ? "Choose who will collect." : undefined,
		reason: validateReason(request.reason),
	}
}

function validateEndDate({ date, endDate }: NewRequest): string | undefined {
	if (!endDate) return undefined
	if (endDate < date) return "Choose a day after the first."
	return endDate > getLatestEndDate(date) ? `Choose up to ${MAX_ABSENCE_DAYS} days.` : undefined
}

function validateTime({ type, date, time }: NewRequest): string | undefined {
	if (type === "absence") return undefined
	if (!time) return type === "early_pickup" ? "Choose a pickup time." : "Choose an arrival time."
	const hasPassed = getLagosInstant(date, time).getTime() <= Date.now()
	return hasPassed ? "That time has passed." : undefined
}

function validateReason(reason: string): string | undefined {
	if (!reason) return "Tell the school why."
	const isTooLong = countCodePoints(reason) > MAX_REASON_LENGTH
	return isTooLong ? `Use ${MAX_REASON_LENGTH} characters or fewer.` : undefined
}
