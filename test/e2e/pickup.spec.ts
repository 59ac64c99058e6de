import { expect } from "@playwright/test"
import { readFileSync } from "node:fs"
import type { AppDriver } from "./support/app"
import { CHILD_CARD, test } from "./support/fixtures"
import { School } from "./support/school"

async function submitGuardian(app: AppDriver) {
	await app.pressButtons(CHILD_CARD, /^Pickup/, "Add guardian")
	await app.choosePhoto(readFileSync("assets/icon.png"))
	await app.fillField("Full name", "Musa Ibrahim")
	await app.page.getByRole("combobox").selectOption("Driver")
	await app.fillField("Phone number", "0809 555 0177")
	await app.pressButtons("Send for approval")
	await expect(app.findText("Awaiting school approval")).toBeVisible()
}

test("Add guardian is absent when the school has no pickup cards", async ({
	app,
	phone,
	parent: _parent,
}) => {
	await (await School.create("Lagoon View School")).enrolChild("Tobenna Okafor", phone)

	await app.pressButtons(/^Tobenna Okafor/, /^Pickup/)

	await expect(app.findText("Can collect Tobenna")).toBeVisible()
	await expect(app.findButton("Add guardian")).toBeHidden()
})

test("a new guardian is refused at the gate while awaiting approval", async ({
	app,
	school,
	child,
	parent: _parent,
}) => {
	await submitGuardian(app)
	const [guardian] = await school.listItems("/guardians?status=pending")

	const result = await school.scanCard(child, "pickup", { guardianId: guardian.id })

	expect(result.reason).toBe("guardian_not_approved")
})

test("removing a guardian stops their pickup card", async ({
	app,
	school,
	child,
	parent: _parent,
}) => {
	await submitGuardian(app)
	const [guardian] = await school.listItems("/guardians?status=pending")
	await school.send("POST", `/guardians/${guardian.id}/decision`, { status: "approved" })
	await school.send("POST", "/cards", {
		childId: child.id,
		kind: "pickup",
		serialNumber: "9035",
		guardianId: guardian.id,
	})

	await app.pressButtons(/Musa Ibrahim Driver/, "Remove guardian")
	await app.answerDialog("Remove guardian")

	await expect(app.findText("Removed from the list")).toBeVisible()
	expect((await school.scanCard({ cardSerialNumber: "9035" }, "pickup")).reason).toBe(
		"card_blocked",
	)
})

test("a card reported stolen is blocked, with a replacement requested", async ({
	app,
	school,
	child,
	parent: _parent,
}) => {
	await app.pressButtons(CHILD_CARD, /^Report lost card/)
	await app.chooseOption("Stolen")

	await app.pressButtons("Block card")
	await app.answerDialog("Block card")

	await expect(
		app.findText("Card blocked. The school has been asked to issue a new one."),
	).toBeVisible()
	await expect(app.findText("Replacement requested")).toBeVisible()
	expect((await school.scanCard(child, "arrival")).reason).toBe("card_blocked")
})
