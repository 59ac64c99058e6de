import { screen } from "@testing-library/react-native"
import { openTab, pressButtons, queryButton, UNREACHABLE_MESSAGE } from "../support/actions"
import {
	buildChild,
	buildInboxItem,
	buildInboxPage,
	buildRequest,
	buildSession,
	CHILD_PATH,
	REQUEST_ID,
} from "../support/factories"
import { createDeferredAnswer, timeOut } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

const CHILD = /Adaeze Okafor/
let phone: TestPhone

beforeEach(async () => {
	phone = new TestPhone()
	phone.server.setAnswer("GET /inbox", buildInboxPage([buildInboxItem()]))
	phone.server.setAnswer("GET /sessions", [buildSession({ deviceName: "TECNO", isCurrent: false })])
	phone.server.setAnswer(`GET ${CHILD_PATH}/requests`, {
		items: [buildRequest()],
		nextCursor: null,
	})
	phone.server.setAnswer(`GET /requests/${REQUEST_ID}`, buildRequest())
	await phone.launchSignedIn()
})

async function relaunchOffline(instant: string) {
	await phone.setOnline(false)
	phone.server.setAnswer("GET /children", timeOut)
	phone.server.setAnswer("GET /inbox", timeOut)
	jest.setSystemTime(new Date(instant))
	await phone.launch()
}

it("shows Today's cards on a warm start before the server answers", async () => {
	phone.server.setAnswer("GET /children", createDeferredAnswer().answer)

	await phone.launch()

	expect(screen.getByText("Arrived 7:42 AM")).toBeVisible()
})

it("starts offline from the cache, with the time of that data", async () => {
	await relaunchOffline("2027-01-14T18:00:00Z")

	expect(screen.getByText("Arrived 7:42 AM")).toBeVisible()
	expect(screen.getByText("Offline · updated 2:24 PM")).toBeVisible()
})

it("never shows yesterday's arrival or spend after Lagos midnight", async () => {
	await relaunchOffline("2027-01-14T23:01:00Z")

	expect(screen.getByText("No activity yet today.")).toBeVisible()
	expect(screen.getByText("₦0.00 spent today")).toBeVisible()
})

it("dates the banner when the data is not from today", async () => {
	await relaunchOffline("2027-01-15T06:00:00Z")

	expect(screen.getByText("Offline · updated 14 Jan, 2:24 PM")).toBeVisible()
})

it("opens the inbox offline although it was never opened online", async () => {
	await relaunchOffline("2027-01-14T18:00:00Z")

	await openTab("Inbox")

	expect(screen.getByText("Sports day")).toBeVisible()
})

it.each([
	["a timeout", timeOut],
	["a carrier's HTML page", "<html>Buy data</html>"],
])("keeps the cached data after %s", async (_cause, answer) => {
	phone.server.setAnswer("GET /children", answer)

	await phone.launch()

	expect(screen.getByText("Arrived 7:42 AM")).toBeVisible()
	expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
})

it("shows an offline state on a screen that never loaded", async () => {
	phone.server.setAnswer(`GET ${CHILD_PATH}/requests`, timeOut)
	await phone.setOnline(false)

	await pressButtons(CHILD, /^Requests/)

	expect(screen.getByText("You're offline")).toBeVisible()
})

it("reloads without a tap when the connection returns", async () => {
	await relaunchOffline("2027-01-14T18:00:00Z")
	phone.server.setAnswer("GET /children", [buildChild({ className: "JSS 3" })])

	await phone.setOnline(true)

	expect(screen.getByText("JSS 3 · Palmcrest College")).toBeVisible()
})

it.each([
	["Send to school", "Today", [CHILD, /^Requests/, "New request"]],
	["Cancel request", "Today", [CHILD, /^Requests/, /Absence/]],
	["Send for approval", "Today", [CHILD, /^Pickup/, "Add guardian"]],
	["Remove guardian", "Today", [CHILD, /^Pickup/, /Ngozi Eze/]],
	["Block card", "Today", [CHILD, /Report lost card/]],
	["Edit limit and alert", "Today", [CHILD, /^Wallet/]],
	["Mark all read", "Inbox", []],
	[/Send a test alert/, "Settings", []],
	[/Sign out/, "Settings", []],
	["Sign out TECNO", "Settings", [/Signed-in phones/]],
])("disables %s under the banner", async (name, tab, buttons) => {
	await openTab(tab)
	await pressButtons(...buttons)

	await phone.setOnline(false)

	expect(queryButton(name)).toBeDisabled()
	expect(screen.getByText("Offline · updated 2:24 PM")).toBeVisible()
})

it("offers a call to the school in place of reporting a lost card", async () => {
	await phone.setOnline(false)

	await pressButtons(CHILD, /Report lost card/)

	expect(screen.getByText("Connect to report a lost card")).toBeVisible()
	expect(queryButton("Call school")).toBeEnabled()
})
