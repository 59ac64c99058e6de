import { expect } from "@playwright/test"
import { AppDriver } from "./support/app"
import { CHILD_CARD, test } from "./support/fixtures"
import { createSession } from "./support/server"

test("the lock shows after 6 minutes away, but not after 2", async ({
	app,
	page,
	parent: _parent,
}) => {
	await app.openTab("Settings")
	await page.getByRole("switch", { name: "App lock" }).click()
	await app.answerDialog("Use fingerprint")
	await app.openTab("Today")

	await app.backgroundFor(2)
	await expect(app.findButton(CHILD_CARD)).toBeVisible()

	await app.backgroundFor(6)
	await expect(app.findText("Otide is locked")).toBeVisible()
	await expect(app.findButton(CHILD_CARD)).toBeHidden()
})

test("a phone revoked from Signed-in phones returns to Phone entry", async ({
	app,
	browser,
	phone,
	parent: _parent,
}) => {
	const otherPhone = new AppDriver(await browser.newPage())
	await otherPhone.launchSignedIn((await createSession(phone, "TECNO Spark 20")).credentials)
	await app.openTab("Inbox")

	await app.pressButtons(/^Unread, New sign-in/, "Sign out TECNO Spark 20")
	await app.answerDialog("Sign out")

	await expect(otherPhone.findText("You were signed out from another phone.")).toBeVisible()
	await expect(otherPhone.findButton("Send code")).toBeVisible()
})

test("deleting the account returns to Phone entry and keeps the school's record", async ({
	app,
	school,
	parent: _parent,
}) => {
	await app.openTab("Settings")
	await app.pressButtons("Delete account")
	await app.fillField("Type DELETE to confirm", "DELETE")

	await app.pressButtons("Delete my account")

	await expect(app.findButton("Send code")).toBeVisible()
	expect(await school.listItems("/students")).toHaveLength(1)
})
