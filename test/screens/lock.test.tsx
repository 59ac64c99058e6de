import { act, screen } from "@testing-library/react-native"
import {
	answerDialog,
	chooseOption,
	dismissAndroidPicker,
	openAndroidPicker,
	isToggleOn,
	openTab,
	pressButtons,
	queryButton,
	setToggle,
	typeText,
} from "../support/actions"
import { backgroundFor, setAppState } from "../support/appState"
import { buildAlert } from "../support/factories"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone
let authenticate: jest.Mock

beforeEach(() => {
	phone = new TestPhone()
	authenticate = phone.services.authenticator.authenticate.mockResolvedValue("cancelled")
})

function isLocked() {
	return screen.queryByText("Otide is locked") !== null
}

async function unlockApp() {
	authenticate.mockResolvedValueOnce("authenticated")
	await pressButtons("Unlock")
}

describe("set-up", () => {
	it("locks the next launch after the parent continues", async () => {
		await phone.launchSignedIn({ lockSetupDone: false })
		authenticate.mockResolvedValueOnce("authenticated")
		await pressButtons("Continue")

		await phone.launch()

		expect(isLocked()).toBe(true)
	})

	it("gives the reason when the phone has no passcode", async () => {
		phone.services.authenticator.isAvailable.mockResolvedValue(false)

		await phone.launchSignedIn({ lockSetupDone: false })

		expect(isToggleOn("App lock")).toBe(false)
		expect(screen.getByText(/Set a passcode in your phone's settings/)).toBeVisible()
	})

	it("offers only sign-out when the passcode was removed later", async () => {
		phone.services.authenticator.isAvailable.mockResolvedValue(false)

		await phone.launchSignedIn({ lockEnabled: true })

		expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual([
			"Sign out",
		])
	})
})

describe("while locked", () => {
	beforeEach(() => phone.launchSignedIn({ lockEnabled: true }))

	it("hides the content from sight and from screen readers", () => {
		expect(screen.queryByText("Adaeze Okafor")).toBeNull()
		expect(screen.getByText("Adaeze Okafor", { includeHiddenElements: true })).not.toBeVisible()
	})

	it("hides the app in the app switcher", () => {
		expect(phone.services.screenPrivacy.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true)
	})

	it("stays locked after a short stay in the background", async () => {
		await backgroundFor(2)

		expect(isLocked()).toBe(true)
	})

	it("prompts once, although the prompt changes the app state", async () => {
		await setAppState("inactive")
		await setAppState("active")

		expect(authenticate).toHaveBeenCalledTimes(1)
	})

	it("opens a tapped alert after unlocking", async () => {
		act(() => phone.services.pushChannel.openPush(buildAlert()))

		await unlockApp()

		expect(screen.getByText("Store balance")).toBeVisible()
	})
})

describe("after unlocking", () => {
	beforeEach(async () => {
		await phone.launchSignedIn({ lockEnabled: true })
		await unlockApp()
	})

	it.each([
		[299, false],
		[300, true],
		[-3600, true],
	])(
		"after a clock change of %i s in the background, locked is %s",
		async (secondCount, expected) => {
			await backgroundFor(secondCount)

			expect(isLocked()).toBe(expected)
		},
	)

	it("resumes the form with its input", async () => {
		await pressButtons(/Adaeze Okafor/, /^Requests/, "New request")
		await typeText("Reason", "Clinic visit")
		await backgroundFor(360)

		await unlockApp()

		expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Clinic visit")
	})

	it("leaves no date picker above the lock", async () => {
		await pressButtons(/Adaeze Okafor/, /^Requests/, "New request", /^Date/)

		await backgroundFor(360)

		expect(queryButton("Done")).toBeNull()
		expect(dismissAndroidPicker).toHaveBeenCalledTimes(openAndroidPicker.mock.calls.length)
	})

	it("ignores a dialog that is confirmed after locking", async () => {
		await pressButtons(/Adaeze Okafor/, /Report lost card/)
		await chooseOption("Lost")
		await pressButtons("Block card")
		await backgroundFor(360)

		await answerDialog("Block card")

		expect(phone.server.listRequests("POST /cards/card-1/block")).toEqual([])
	})

	it("keeps the lock on when authentication to turn it off is cancelled", async () => {
		await openTab("Settings")

		await setToggle("App lock", false)

		expect(isToggleOn("App lock")).toBe(true)
	})
})
