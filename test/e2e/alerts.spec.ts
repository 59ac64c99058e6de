import { expect } from "@playwright/test"
import { CHILD_CARD, test } from "./support/fixtures"
import { listPushes } from "./support/server"

test("an arrival changes the card without a refresh, in Lagos time", async ({
	app,
	school,
	child,
	parent: _parent,
}) => {
	const at = new Date()
	const expectedTime = at.toLocaleTimeString("en-US", {
		timeZone: "Africa/Lagos",
		timeStyle: "short",
	})
	await expect(app.findText("No activity yet today.")).toBeVisible()

	await school.scanCard(child, "arrival", { at })

	await expect(app.findText(`Arrived ${expectedTime}`)).toBeVisible()
})

test("with the arrival alert off, an arrival is in Activity but is not pushed", async ({
	app,
	page,
	school,
	child,
	parent,
}) => {
	await app.openTab("Settings")
	const saved = page.waitForResponse((response) => response.request().method() === "PUT")
	await page.getByRole("switch", { name: "Arrival", exact: true }).click()
	await saved

	await school.scanCard(child, "arrival")
	// The outbox is ordered, so this push shows that the worker has passed the arrival.
	await school.scanCard(child, "departure")

	await expect
		.poll(() => listPushes(parent.pushToken))
		.toEqual([expect.stringContaining("left school")])
	await app.openTab("Today")
	await app.pressButtons(CHILD_CARD, /^Activity/)
	await expect(app.findText("Arrived")).toBeVisible()
})

test("with the arrival alert on, an arrival is pushed and opens Activity", async ({
	app,
	school,
	child,
	parent,
}) => {
	await school.scanCard(child, "arrival")
	await app.pressButtons(/^Adaeze Okafor arrived/)

	await expect(app.findText("Arrived")).toBeVisible()
	await expect
		.poll(() => listPushes(parent.pushToken))
		.toEqual([expect.stringContaining("Adaeze Okafor arrived")])
})

test("an announcement is unread in the inbox until it is opened", async ({
	app,
	page,
	school,
	parent: _parent,
}) => {
	await school.postOnce("/announcements", { title: "Sports day", body: "Wear house colours." })

	await app.openTab("Inbox, 1 unread")
	await app.pressButtons(/^Unread, Sports day/, "Back")

	await expect(page.getByRole("tab", { name: "Inbox", exact: true })).toBeVisible()
	await expect(app.findButton(/^Sports day, Palmcrest/)).toBeVisible()
})

test("a test alert goes through the outbox to this phone", async ({ app, parent }) => {
	await app.openTab("Settings")

	await app.pressButtons("Send a test alert")

	await expect
		.poll(() => listPushes(parent.pushToken))
		.toEqual([expect.stringContaining("Test alert")])
})
