import { expect } from "@playwright/test"
import { addDays, formatLongDay, getLagosDay } from "../../helpers/dates"
import { CHILD_CARD, test } from "./support/fixtures"
import { listPushes } from "./support/server"

const today = getLagosDay(Date.now())

test("an early pickup without a time is refused and not sent", async ({
	app,
	school,
	parent: _parent,
}) => {
	await app.pressButtons(CHILD_CARD, /^Requests/, "New request")
	await app.chooseOption("Early pickup")
	await app.pressButtons(/^Who will collect/)
	await app.chooseOption("Chioma Okafor")
	await app.fillField("Reason", "Dental appointment")

	await app.pressButtons("Send to school")

	await expect(app.findText("Choose a pickup time.")).toBeVisible()
	expect(await school.listItems("/requests")).toEqual([])
})

test("the school's approval is pushed, listed in the inbox and shown on the request", async ({
	app,
	school,
	child,
	parent,
}) => {
	const request = await parent.client.send("POST", `/children/${child.id}/requests`, {
		type: "absence",
		date: addDays(today, 2),
		reason: "Clinic visit",
	})
	await app.openTab("Inbox")
	await app.chooseOption("Replies")

	await school.send("POST", `/requests/${request.id}/reply`, {
		status: "approved",
		reply: "Get well soon.",
	})
	await app.pressButtons(/^Unread, Absence approved/)

	await expect(app.findText("Approved").first()).toBeVisible()
	await expect(app.findText("Get well soon.")).toBeVisible()
	await expect
		.poll(() => listPushes(parent.pushToken))
		.toEqual([expect.stringContaining("Absence approved")])
})

test("an absence over several days reaches the school as one request", async ({
	app,
	school,
	parent: _parent,
}) => {
	const nextMonth = addDays(`${today.slice(0, 7)}-28`, 4).slice(0, 7)
	const [date, endDate] = [`${nextMonth}-10`, `${nextMonth}-12`]
	await app.pressButtons(CHILD_CARD, /^Requests/, "New request")
	await app.pressButtons(/^Date/, "Next month", formatLongDay(date, today), "Done")
	await expect(app.findButton("Done")).toBeHidden()
	await app.pressButtons(/^Until/, formatLongDay(endDate, today), "Done")
	await app.fillField("Reason", "Family wedding")

	await app.pressButtons("Send to school")

	await expect(app.findText("Waiting for the school")).toBeVisible()
	expect(await school.listItems("/requests")).toMatchObject([{ date, endDate }])
})
