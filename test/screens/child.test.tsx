import { screen } from "@testing-library/react-native"
import { openURL } from "expo-linking"
import { advanceTime, chooseOption, pressButtons, queryButton } from "../support/actions"
import {
	buildChild,
	buildEvent,
	buildGuardian,
	buildSchool,
	buildSibling,
	CHILD_PATH,
	SIBLING_ID,
} from "../support/factories"
import { createDeferredAnswer } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
	phone.server.setAnswer(`GET ${CHILD_PATH}/events`, [
		buildEvent({ type: "pickup", at: "2027-01-13T14:12:00Z", adultName: "Ngozi Eze" }),
	])
})

describe("Child hub", () => {
	it("hides Wallet when the school has no store", async () => {
		phone.server.setAnswer("GET /children", [buildChild({ wallet: null })])
		await phone.launchSignedIn()

		await pressButtons(/Adaeze Okafor/)

		expect(queryButton("Pickup, 1 approved adult")).toBeVisible()
		expect(queryButton(/^Wallet/)).toBeNull()
	})

	it("opens a day of the week strip in Activity", async () => {
		await phone.openChildScreen(/^Wednesday: Picked up 3:12 PM/)

		expect(screen.getByText("by Ngozi Eze")).toBeVisible()
	})

	it("never shows one child's late response under a sibling", async () => {
		const guardians = createDeferredAnswer()
		phone.server.setAnswer("GET /children", [buildChild(), buildSibling()])
		phone.server.setAnswer(`GET ${CHILD_PATH}/guardians`, guardians.answer)
		phone.server.setAnswer(`GET /children/${SIBLING_ID}/guardians`, [])
		await phone.openChildScreen(/^Pickup/)
		await pressButtons(/Switch child/)
		await chooseOption(/Tobenna/)

		guardians.resolve([buildGuardian()])
		await advanceTime()

		expect(screen.getByText(/who can collect Tobenna will appear here/)).toBeVisible()
	})
})

describe("Activity", () => {
	it("lists the time, type and adult of a tapped day", async () => {
		await phone.openChildScreen(/^Activity/)

		await pressButtons("Wednesday, 13 January, Pickup")

		for (const text of ["3:12 PM", "Picked up", "by Ngozi Eze"])
			expect(screen.getByText(text)).toBeVisible()
	})

	it("loads one month at a time", async () => {
		await phone.openChildScreen(/^Activity/)

		await pressButtons("Previous month")

		expect(phone.server.listRequests(`GET ${CHILD_PATH}/events`).at(-1).url).toContain(
			"?from=2026-12-01&to=2026-12-31",
		)
	})

	it("goes back no further than 12 months", async () => {
		await phone.openChildScreen(/^Activity/)

		await pressButtons(...Array(12).fill("Previous month"))

		expect(queryButton("Previous month")).toBeDisabled()
		expect(queryButton("Tuesday, 13 January 2026")).toBeDisabled()
		expect(queryButton("Wednesday, 14 January 2026")).toBeEnabled()
	})
})

describe("Profile", () => {
	async function openProfile(fields = {}) {
		phone.server.setAnswer("GET /children", [buildChild(fields)])
		await phone.openChildScreen(/Profile/)
	}

	it("shows the school's extra fields", async () => {
		await openProfile({ extraFields: [{ label: "House", value: "Blue House" }] })

		expect(screen.getByText("Blue House")).toBeVisible()
	})

	it("says Not recorded for each missing value", async () => {
		await openProfile({ dob: null, bloodGroup: null, allergies: null, feeStatus: "unknown" })

		expect(screen.getAllByText("Not recorded")).toHaveLength(4)
	})

	it("hides the contact buttons of a school without an address or a number", async () => {
		await openProfile({ school: buildSchool({ email: null, phone: null }) })

		expect(queryButton(/^(Email|Call) school/)).toBeNull()
	})

	it("keeps the address as text in the mail link", async () => {
		await openProfile({ school: buildSchool({ email: "office?cc=x@example.com" }) })

		await pressButtons("Email school")

		expect(openURL).toHaveBeenCalledWith("mailto:office%3Fcc%3Dx@example.com")
	})

	it("gives the address when the phone has no mail app", async () => {
		jest.mocked(openURL).mockRejectedValueOnce(new Error("No handler"))
		await openProfile()

		await pressButtons("Email school")

		expect(
			screen.getByText("This phone has no mail app. Write to office@example.com"),
		).toBeVisible()
	})
})
