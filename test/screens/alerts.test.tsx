import { act, screen } from "@testing-library/react-native"
import { getInitialURL } from "expo-linking"
import { advanceTime, openTab, pressButtons } from "../support/actions"
import { setAppState } from "../support/appState"
import { buildAlert, buildChild, ITEM_ID, SIBLING_ID } from "../support/factories"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
})

it("saves the push token on the session", async () => {
	await phone.launchSignedIn()

	const [pushToken] = phone.services.pushChannel.registeredTokens
	expect(phone.server.listBodies("PUT /sessions/current/push-token")).toEqual([{ pushToken }])
})

it("asks for permission only after giving the reason", async () => {
	const { getStatus, request } = phone.services.notificationPermission
	getStatus.mockResolvedValue("requestable")
	await phone.launchSignedIn()
	expect(request).not.toHaveBeenCalled()

	await pressButtons("Turn on alerts")

	expect(request).toHaveBeenCalledTimes(1)
})

it("shows an alert once when both the stream and push bring it", async () => {
	await phone.launchSignedIn()

	phone.server.sendEvent("alert", buildAlert())
	await advanceTime()
	phone.services.pushChannel.receivePush(buildAlert())

	expect(phone.services.localNotifications.show.mock.calls).toEqual([[buildAlert()]])
})

it("reloads the screen for a push that the stream missed", async () => {
	await phone.launchSignedIn()
	phone.server.setAnswer("GET /children", [buildChild({ todayEvents: [] })])

	phone.services.pushChannel.receivePush(buildAlert())
	await advanceTime()

	expect(screen.getByText("No activity yet today.")).toBeOnTheScreen()
})

it("closes the stream in the background and opens another on return", async () => {
	await phone.launchSignedIn()

	await setAppState("background")
	await setAppState("active")

	expect(phone.server.streams.map(({ signal }) => signal.aborted)).toEqual([true, false])
})

it("opens the screen of the alert that launched the app", async () => {
	phone.services.pushChannel.openPush(buildAlert())

	await phone.launchSignedIn()

	expect(screen.getByText("Store balance")).toBeVisible()
})

it("opens the screen of the link that launched the app", async () => {
	jest.mocked(getInitialURL).mockResolvedValueOnce("otide://settings/sessions")

	await phone.launchSignedIn()

	expect(screen.getByText("This phone")).toBeVisible()
})

it.each(["otide://unknown", `otide://children/${SIBLING_ID}/wallet`, `otide://inbox/${ITEM_ID}`])(
	"opens Today for %s, which leads nowhere",
	async (deepLink) => {
		await phone.launchSignedIn()
		await openTab("Settings")

		act(() => phone.services.pushChannel.openPush(buildAlert({ deepLink })))
		await advanceTime()

		expect(screen.getByRole("tab", { name: "Today" })).toBeSelected()
	},
)

it("opens Today for a second unknown link too", async () => {
	phone.services.pushChannel.openPush({ id: "alert-1", deepLink: "otide://unknown" })
	await phone.launchSignedIn()
	await openTab("Settings")

	act(() => phone.services.pushChannel.openPush({ id: "alert-2", deepLink: "otide://unknown" }))
	await advanceTime()

	expect(screen.getByRole("tab", { name: "Today" })).toBeSelected()
})
