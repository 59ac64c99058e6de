import { expect } from "@playwright/test"
import { CHILD_CARD, test } from "./support/fixtures"
import { listPushes } from "./support/server"

test("a balance that drops below the threshold alerts once", async ({
	app,
	school,
	child,
	parent,
}) => {
	await school.topUpWallet(child, 120_000)
	await app.pressButtons(CHILD_CARD, /^Wallet,/, "Edit limit and alert")
	await app.fillField("Alert me when the balance is below", "1,000")
	await app.pressButtons("Save")
	await expect(app.findText("Alert when the balance is below ₦1,000.00")).toBeVisible()

	await school.sellItem(child, 30_000)
	await school.sellItem(child, 10_000)
	// The outbox is ordered, so this push shows that the worker has passed both purchases.
	await school.scanCard(child, "departure")

	await expect
		.poll(() => listPushes(parent.pushToken))
		.toEqual([
			expect.stringContaining("Wallet topped up"),
			"Low wallet balance | Adaeze Okafor has ₦900.00 left.",
			expect.stringContaining("left school"),
		])
})

test("offline, Wallet shows cached values under the banner and cannot be edited", async ({
	app,
	context,
	school,
	child,
	parent: _parent,
}) => {
	await school.topUpWallet(child, 435_000)
	await app.pressButtons(CHILD_CARD)
	await expect(app.findText("₦4,350.00")).toBeVisible()
	await context.setOffline(true)

	await app.pressButtons(/^Wallet,/)

	await expect(app.findButton("Edit limit and alert")).toBeDisabled()
	await expect(app.findText("₦4,350.00")).toBeVisible()
	await expect(app.findText(/^Offline · updated \d+:\d\d [AP]M$/)).toBeVisible()
})
