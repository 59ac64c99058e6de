import { test as base, expect } from "@playwright/test"
import { AppDriver } from "./app"
import { School } from "./school"
import { createSession, generatePhone } from "./server"

export const CHILD_CARD = /^Adaeze Okafor JSS/

export const test = base.extend({
	// Every test also fails on an exception or a warning in the app.
	app: async ({ page }, provide) => {
		const problems: string[] = []
		page.on("pageerror", (error) => problems.push(error.message))
		page.on("console", (message) => {
			const isHttpFailure = message.text().startsWith("Failed to load resource")
			if (["error", "warning"].includes(message.type()) && !isHttpFailure)
				problems.push(message.text())
		})
		await provide(new AppDriver(page))
		expect(problems).toEqual([])
	},
	phone: ({}, provide) => provide(generatePhone()),
	school: async ({}, provide) =>
		provide(
			await School.create(
				"Palmcrest College",
				"--has-store",
				"--has-pickup-cards",
				"--phone",
				"02015550100",
			),
		),
	child: async ({ school, phone }, provide) =>
		provide(await school.enrolChild("Adaeze Okafor", phone)),
	// The parent of `child`, signed in and on Today.
	parent: async ({ app, phone, child: _child }, provide) => {
		const { credentials, client } = await createSession(phone)
		await provide({ client, credentials, pushToken: await app.launchSignedIn(credentials) })
	},
})
