import { screen } from "@testing-library/react-native"
import {
	isToggleOn,
	openTab,
	pressButtons,
	queryButton,
	setToggle,
	typeText,
	UNREACHABLE_MESSAGE,
} from "../support/actions"
import { backgroundFor } from "../support/appState"
import { createDeferredAnswer, timeOut } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
})

async function openSettingsTab() {
	await phone.launchSignedIn()
	await openTab("Settings")
}

it("moves a toggle before the server answers, and sends only that preference", async () => {
	phone.server.setAnswer("PUT /prefs", createDeferredAnswer().answer)
	await openSettingsTab()

	await setToggle("No arrival", false)

	expect(isToggleOn("No arrival")).toBe(false)
	expect(phone.server.listBodies("PUT /prefs")).toEqual([{ noArrival: false }])
})

it("rolls a toggle back with a message when saving fails", async () => {
	phone.server.setAnswer("PUT /prefs", timeOut)
	await openSettingsTab()

	await setToggle("Arrival", false)

	expect(isToggleOn("Arrival")).toBe(true)
	expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
})

it("drops the blocked-notifications notice on return from the phone's settings", async () => {
	const { getStatus } = phone.services.notificationPermission
	getStatus.mockResolvedValue("blocked")
	await openSettingsTab()
	await pressButtons("Open phone settings")

	getStatus.mockResolvedValue("granted")
	await backgroundFor(10)

	expect(queryButton("Open phone settings")).toBeNull()
})

it("says plainly that a phone without a push token cannot get a test alert", async () => {
	phone.services.pushChannel.register = async () => null
	await openSettingsTab()

	await pressButtons(/Send a test alert/)

	expect(screen.getByText(/This phone can't get alerts while Otide is closed/)).toBeVisible()
})

it("enables account deletion only once DELETE is typed", async () => {
	await openSettingsTab()
	await pressButtons(/Delete account/)

	await typeText("Type DELETE to confirm", "DELET")
	expect(queryButton("Delete my account")).toBeDisabled()

	await typeText("Type DELETE to confirm", "DELETE ")
	expect(queryButton("Delete my account")).toBeEnabled()
})

describe("rating", () => {
	it("opens the store page from Settings", async () => {
		await openSettingsTab()

		await pressButtons(/Rate the app/)

		expect(phone.services.storeReview.openStorePage).toHaveBeenCalledTimes(1)
	})

	it.each([
		["the ninth launch", { launchCount: 8, hasSubmittedRequest: true }],
		["any launch without a request", { launchCount: 50 }],
	])("does not prompt on %s", async (_case, preferences) => {
		await phone.launchSignedIn(preferences)

		expect(phone.services.storeReview.requestPrompt).not.toHaveBeenCalled()
	})

	it("prompts on the tenth launch after a request, and never again", async () => {
		await phone.launchSignedIn({ launchCount: 9, hasSubmittedRequest: true })
		expect(phone.services.storeReview.requestPrompt).toHaveBeenCalledTimes(1)

		await phone.launch()
		expect(phone.services.storeReview.requestPrompt).toHaveBeenCalledTimes(1)
	})
})
