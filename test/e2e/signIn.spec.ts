import { expect } from "@playwright/test"
import { CHILD_CARD, test } from "./support/fixtures"
import { School } from "./support/school"
import { listSentCodes } from "./support/server"

test("an unknown number is told to ask the school, and gets no code", async ({ app, phone }) => {
	await app.requestCode(phone)

	await expect(
		app.findText("Number not found on any school record. Ask your child's school to update it."),
	).toBeVisible()
	expect(listSentCodes(phone)).toEqual([])
})

test("five wrong codes invalidate the code and ask for a resend", async ({
	app,
	page,
	phone,
	child: _child,
}) => {
	await app.requestCode(phone)
	await expect(app.findText("Enter your code")).toBeVisible()
	const [code] = listSentCodes(phone)
	const wrongCode = code === "000000" ? "111111" : "000000"

	for (const attempt of [...Array(5).fill(wrongCode), code]) {
		await app.fillField("6-digit code", attempt)
		await expect(page.getByLabel("6-digit code")).toHaveValue("")
	}

	await expect(app.findText("Too many wrong tries. Resend the code to try again.")).toBeVisible()
	await expect(app.findButton("Resend code")).toBeEnabled()
})

test("children at two schools each have a card naming their school", async ({
	app,
	phone,
	child: _child,
}) => {
	await (await School.create("Lagoon View School")).enrolChild("Tobenna Okafor", phone)
	await app.requestCode(phone)
	await expect(app.findText("Enter your code")).toBeVisible()

	await app.fillField("6-digit code", listSentCodes(phone)[0])
	await app.pressButtons("Skip for now")

	await expect(app.findButton(CHILD_CARD)).toContainText("Palmcrest College")
	await expect(app.findButton(/^Tobenna Okafor/)).toContainText("Lagoon View School")
})
