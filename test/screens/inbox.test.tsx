import { screen } from "@testing-library/react-native"
import { advanceTime, chooseOption, openTab, pressButtons } from "../support/actions"
import { buildInboxItem, buildInboxPage, ITEM_ID } from "../support/factories"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
})

async function openInbox(page = buildInboxPage([])) {
	phone.server.setAnswer("GET /inbox", page)
	await phone.launchSignedIn()
	await openTab("Inbox")
}

it.each([
	["Announcements", "No announcements"],
	["Replies", "No replies yet"],
	["Wallet", "No wallet alerts"],
	["Security", "No security alerts"],
])("has its own empty state for %s", async (filter, expectedTitle) => {
	await openInbox()

	await chooseOption(filter)

	expect(screen.getByText(expectedTitle)).toBeVisible()
})

it("updates the list and the badge when an item arrives", async () => {
	await openInbox()
	phone.server.setAnswer("GET /inbox", buildInboxPage([buildInboxItem()]))

	await phone.receiveChange("/inbox")

	expect(screen.getByText("Sports day")).toBeVisible()
	expect(screen.getByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible()
})

it("marks an item read when it is opened", async () => {
	phone.server.setAnswer(`GET /inbox/${ITEM_ID}`, buildInboxItem())
	await openInbox(buildInboxPage([buildInboxItem()]))

	await pressButtons(/Sports day/)

	expect(phone.server.listRequests(`POST /inbox/${ITEM_ID}/read`)).toHaveLength(1)
})

it("clears the badge with Mark all read", async () => {
	await openInbox(buildInboxPage([buildInboxItem()]))
	phone.server.setAnswer("POST /inbox/read-all", null)
	phone.server.setAnswer("GET /inbox", buildInboxPage([buildInboxItem({ read: true })]))

	await pressButtons("Mark all read")

	expect(screen.queryByRole("tab", { name: /unread/ })).toBeNull()
})

it("loads the next page at the end of the list", async () => {
	phone.server.setAnswer(
		"GET /inbox?cursor=2",
		buildInboxPage([buildInboxItem({ id: "2", title: "Older news" })]),
	)

	await openInbox(buildInboxPage([buildInboxItem()], "2"))
	await advanceTime()

	expect(screen.getByText("Older news")).toBeVisible()
})

it("mounts only the rows near the viewport of 2,000 items", async () => {
	const items = Array.from({ length: 2000 }, (_, index) => buildInboxItem({ id: String(index) }))

	await openInbox(buildInboxPage(items))

	expect(screen.getAllByText("Sports day").length).toBeLessThan(25)
})
