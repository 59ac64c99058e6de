import type { GuardianResponse, GuardianStatus } from "../types/api.generated"
import type { GuardianFormValues } from "../types/guardians"
import type { FieldMessages } from "./forms"
import type { Appearance } from "./icons"
import { INVALID_PHONE_MESSAGE, normalizePhone } from "./phone"

export const MAX_NAME_LENGTH = 120

export const GUARDIAN_RELATIONS = [
	"Mother",
	"Father",
	"Grandmother",
	"Grandfather",
	"Aunt",
	"Uncle",
	"Sister",
	"Brother",
	"Cousin",
	"Driver",
	"Nanny",
	"Neighbour",
	"Family friend",
	"Other",
]

export const GUARDIAN_STATUS_APPEARANCES: Record<GuardianStatus, Appearance> = {
	approved: { label: "Approved", icon: "checkmark", variant: "success" },
	pending: { label: "Awaiting school approval", icon: "time", variant: "warning" },
	rejected: { label: "Not approved", icon: "close", variant: "danger" },
	removed: { label: "Removed", icon: "remove", variant: "neutral" },
}

export function canCollect(guardian: GuardianResponse): boolean {
	return guardian.status === "approved"
}

export function validateGuardianForm(
	values: GuardianFormValues,
): FieldMessages<GuardianFormValues> {
	return {
		photoUri: values.photoUri ? undefined : "Add a photo of their face.",
		fullName: values.fullName.trim() ? undefined : "Enter their full name.",
		relation: values.relation ? undefined : "Choose a relation.",
		phone: normalizePhone(values.phone) ? undefined : INVALID_PHONE_MESSAGE,
	}
}
