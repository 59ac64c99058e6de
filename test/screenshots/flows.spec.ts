import { generatePhone, listSentCodes } from "../e2e/support/server"
import { createEmptyFamily, createFullFamily, drawPortrait } from "./families"
import { FIRST_CHILD, test } from "./fixtures"

test("sign-in and lock", async ({ app, page, values, saveScreenshot }) => {
	const { credentials, client } = await createEmptyFamily(values)
	await app.requestCode("803")
	await saveScreenshot("phone.validation")
	await app.requestCode(generatePhone())
	await saveScreenshot("phone.unknown")
	await app.fillField("Mobile number", credentials.phone)
	await saveScreenshot("phone.content")
	await app.pressButtons("Send code")
	await app.fillField("6-digit code", "482")
	await saveScreenshot("code.content")
	await app.fillField("6-digit code", "000000")
	await saveScreenshot("code.validation")
	await app.pressButtons("Send it another way")
	await saveScreenshot("code.channels")
	await app.pressButtons(/^SMS/)
	await app.fillField("6-digit code", listSentCodes(credentials.phone).at(-1))
	await saveScreenshot("lock-setup.content")
	await app.pressButtons("Continue")
	await saveScreenshot("lock-setup.prompt")
	await app.answerDialog("Use fingerprint")
	await saveScreenshot("today.permission")
	await app.openTab("Settings")
	await saveScreenshot("settings.permission")
	await page.reload()
	await app.answerDialog("Cancel")
	await saveScreenshot("lock.content")
	const sessions = await client.send("GET", "/sessions")
	await client.send("DELETE", `/sessions/${sessions.find((session) => !session.isCurrent).id}`)
	await app.findButton("Send code").waitFor()
	await saveScreenshot("phone.revoked")
})

test("new request", async ({ app, values, saveScreenshot }) => {
	await app.launchSignedIn((await createFullFamily(values)).credentials)
	await app.pressButtons(FIRST_CHILD, /^Requests/, "New request")
	await app.chooseOption("Early pickup")
	await app.pressButtons("Send to school")
	await saveScreenshot("new-request.validation")
	await app.pressButtons(/^Date/, "Next month")
	await saveScreenshot("new-request.date")
	await app.pressButtons("Done", /^Time/)
	await saveScreenshot("new-request.time")
	await app.pressButtons("Done", /^Who will collect/)
	await saveScreenshot("new-request.guardian")
	await app.chooseOption("Aunt")
	await app.fillField("Reason", "Dental appointment in Ikeja at 1:30 PM.")
	await app.page.route(/requests$/, (route) => route.abort(), { times: 1 })
	await app.pressButtons("Send to school")
	await saveScreenshot("new-request.failure")
	await app.pressButtons("Send to school")
	await saveScreenshot("new-request.success")
})

test("guardians, wallet and card", async ({ app, page, values, saveScreenshot }) => {
	await app.launchSignedIn((await createFullFamily(values)).credentials)
	await app.pressButtons(FIRST_CHILD, /^Pickup/, "Add guardian", "Send for approval")
	await saveScreenshot("add-guardian.validation")
	await app.choosePhoto(await drawPortrait("Tunde Bakare"))
	await app.fillField("Full name", "Tunde Bakare")
	await page.getByRole("combobox").selectOption("Uncle")
	await app.fillField("Phone number", "08095550177")
	await page.route(
		/guardians$/,
		async (route) => {
			await saveScreenshot("add-guardian.submitting")
			await route.continue()
		},
		{ times: 1 },
	)
	await app.pressButtons("Send for approval", /Tunde Bakare Uncle/, "Withdraw application")
	await app.answerDialog("Withdraw application")
	await saveScreenshot("guardian.success")

	await app.pressButtons("Done", "Back", /^Wallet/, "Edit limit and alert")
	await saveScreenshot("wallet.sheet")
	await app.fillField("Daily spending limit", "60,000")
	await app.pressButtons("Save")
	await saveScreenshot("wallet.validation")
	await app.fillField("Daily spending limit", "1,500")
	await app.fillField("Alert me when", "2,000,000")
	await app.pressButtons("Save")
	await saveScreenshot("wallet.low-balance")

	await app.pressButtons("Back", /^Report lost card/, /Student card/, "Block card")
	await saveScreenshot("card.validation")
	await app.chooseOption("Stolen")
	await app.pressButtons("Block card")
	await saveScreenshot("card.confirmation")
	await app.answerDialog("Block card")
	await saveScreenshot("card.success")
})

test("missed arrival, notification and child switcher", async ({
	app,
	page,
	values,
	saveScreenshot,
}) => {
	const { credentials, school, child } = await createFullFamily(values)
	// The real state depends on the hour, so the response is edited.
	await page.route(/children$/, async (route) => {
		const response = await route.fetch()
		const children = await response.json()
		Object.assign(children[0], { todayEvents: [], missedArrivalDeadline: "08:30" })
		Object.assign(children[1], { todayEvents: [], hasApprovedAbsence: true })
		await route.fulfill({ response, json: children })
	})
	await app.launchSignedIn(credentials)
	await saveScreenshot("today.missed-arrival")
	await app.pressButtons(FIRST_CHILD, /Switch child/)
	await saveScreenshot("hub.switcher")
	await app.chooseOption("Tobenna")
	await school.scanCard(child, "departure")
	await saveScreenshot("hub.notification")
})
