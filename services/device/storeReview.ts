import { openURL } from "expo-linking"
import { isAvailableAsync, requestReview, storeUrl } from "expo-store-review"
import { Platform } from "react-native"

/** Each function resolves false when the phone has no store that can take a rating. */
export interface StoreReview {
	/** Asks the system for its rating dialog, which it shows at its own discretion. */
	requestPrompt: () => Promise<boolean>
	openStorePage: () => Promise<boolean>
}

export const deviceStoreReview: StoreReview = {
	async requestPrompt() {
		return (await isAvailableAsync()) && reportSuccess(requestReview())
	},
	async openStorePage() {
		const url = storeUrl()
		if (!url) return false
		return reportSuccess(openURL(Platform.OS === "ios" ? `${url}?action=write-review` : url))
	},
}

function reportSuccess(operation: Promise<unknown>): Promise<boolean> {
	return operation.then(
		() => true,
		() => false,
	)
}
