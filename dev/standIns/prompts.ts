import type { Authenticator } from "../../services/device/authenticator"
import type { Dialogs } from "../../services/device/dialogs"
import type {
	NotificationPermission,
	PermissionStatus,
} from "../../services/device/notificationPermission"
import type { StoreReview } from "../../services/device/storeReview"
import { readItem, writeItem } from "../../services/storage"
import { showDialog } from "./DialogHost"

const PERMISSION_KEY = "preview:notificationPermission"

export const previewDialogs: Dialogs = { confirm: showDialog }

export const previewAuthenticator: Authenticator = {
	isAvailable: async () => true,
	async authenticate(title) {
		const isConfirmed = await showDialog({
			icon: "finger-print",
			title,
			message: "A phone asks for a fingerprint, face or passcode here.",
			confirmLabel: "Use fingerprint",
			cancelLabel: "Cancel",
		})
		return isConfirmed ? "authenticated" : "cancelled"
	},
}

export const previewNotificationPermission: NotificationPermission = {
	getStatus: async () => (await readItem<PermissionStatus>(PERMISSION_KEY)) ?? "requestable",
	async request() {
		const isAllowed = await showDialog({
			icon: "notifications",
			title: "Allow notifications?",
			message: "Otide would like to send you notifications.",
			confirmLabel: "Allow",
			cancelLabel: "Don't allow",
		})
		// The preview has no system settings that could lift a block.
		const status = isAllowed ? "granted" : "requestable"
		await writeItem(PERMISSION_KEY, status)
		return status
	},
}

async function showRatingDialog(): Promise<boolean> {
	await showDialog({
		icon: "star",
		title: "Enjoying Otide?",
		message: "A phone opens its app store's rating form here.",
		confirmLabel: "Rate Otide",
		cancelLabel: "Not now",
	})
	return true
}

export const previewStoreReview: StoreReview = {
	requestPrompt: showRatingDialog,
	openStorePage: showRatingDialog,
}
