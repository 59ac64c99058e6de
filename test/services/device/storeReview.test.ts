import { openURL } from "expo-linking"
import { isAvailableAsync, requestReview, storeUrl } from "expo-store-review"
import { Platform } from "react-native"
import { deviceStoreReview } from "../../../services/device/storeReview"

jest.mock("expo-store-review")

it("opens the store page, at the review form on iOS", async () => {
	jest.mocked(storeUrl).mockReturnValue("https://store.test/otide")

	await deviceStoreReview.openStorePage()

	expect(openURL).toHaveBeenCalledWith(
		Platform.select({
			ios: "https://store.test/otide?action=write-review",
			android: "https://store.test/otide",
		}),
	)
})

it("reports a build without a store page", async () => {
	jest.mocked(storeUrl).mockReturnValue(null)

	expect(await deviceStoreReview.openStorePage()).toBe(false)
})

it("reports a rejected prompt", async () => {
	jest.mocked(isAvailableAsync).mockResolvedValue(true)
	jest.mocked(requestReview).mockRejectedValue(new Error("No Play Store"))

	expect(await deviceStoreReview.requestPrompt()).toBe(false)
})
