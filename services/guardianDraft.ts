import type { GuardianDraft } from "../types/guardians"
import { ACCOUNT_KEY_PREFIX, readItem, removeItem, writeItem } from "./storage"

// Android may kill the app while the camera is open, so the form is stored for that interval.
const DRAFT_KEY = `${ACCOUNT_KEY_PREFIX}guardianDraft`

export function saveGuardianDraft(draft: GuardianDraft): Promise<void> {
	return writeItem(DRAFT_KEY, draft)
}

export function readGuardianDraft(): Promise<GuardianDraft | undefined> {
	return readItem(DRAFT_KEY)
}

export function removeGuardianDraft(): Promise<void> {
	return removeItem(DRAFT_KEY)
}
