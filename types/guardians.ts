export interface GuardianFormValues {
	photoUri: string
	fullName: string
	relation: string
	phone: string
}

export interface GuardianDraft {
	childId: string
	values: GuardianFormValues
}
