import type { AppDriver } from "../e2e/support/app"
import { FIRST_CHILD, test } from "./fixtures"

// `request` matches the call whose delay or failure gives the screen's loading and error states.
const SCREENS = [
	{ name: "today", request: /children$/, hasEmptyState: true },
	{ name: "hub", buttons: [FIRST_CHILD], request: /events|guardians$/, hasEmptyState: true },
	{ name: "activity", buttons: [FIRST_CHILD, /^Activity/], request: /events/, hasEmptyState: true },
	{
		name: "requests",
		buttons: [FIRST_CHILD, /^Requests/],
		request: /requests$/,
		hasEmptyState: true,
	},
	{ name: "request-pending", buttons: [FIRST_CHILD, /^Requests/, /^Early pickup/] },
	{
		name: "request-approved",
		tab: "Inbox",
		buttons: [/Late arrival approved/],
		request: /requests\//,
	},
	{ name: "new-request", buttons: [FIRST_CHILD, /^Requests/, "New request"] },
	{ name: "pickup", buttons: [FIRST_CHILD, /^Pickup/], request: /guardians$/, hasEmptyState: true },
	{ name: "pickup-without-cards", buttons: [/^Tobenna/, /^Pickup/] },
	{ name: "guardian", buttons: [FIRST_CHILD, /^Pickup/, /Aunt/] },
	{ name: "guardian-from-school", buttons: [FIRST_CHILD, /^Pickup/, /Mother/] },
	{ name: "add-guardian", buttons: [FIRST_CHILD, /^Pickup/, "Add guardian"] },
	{ name: "wallet", buttons: [FIRST_CHILD, /^Wallet/], request: /purchases/, hasEmptyState: true },
	{ name: "card-choice", buttons: [FIRST_CHILD, /^Report lost card/], hasEmptyState: true },
	{ name: "card", buttons: [FIRST_CHILD, /^Report lost card/, /Student card/] },
	{ name: "profile", buttons: [FIRST_CHILD, /^Profile/], hasEmptyState: true },
	{ name: "inbox", tab: "Inbox", request: /inbox/, hasEmptyState: true },
	{ name: "inbox-item", tab: "Inbox", buttons: [/Purchase declined/] },
	{ name: "settings", tab: "Settings", request: /prefs/ },
	{
		name: "phones",
		tab: "Settings",
		buttons: ["Signed-in phones"],
		request: /sessions$/,
		hasEmptyState: true,
	},
	{ name: "delete-account", tab: "Settings", buttons: ["Delete account"] },
]

for (const { name, tab = "Today", buttons = [], request, hasEmptyState } of SCREENS) {
	async function openScreen(app: AppDriver, family) {
		await app.storeSession(family.credentials)
		await app.page.goto("/")
		await app.openTab(tab)
		await app.pressButtons(...buttons)
	}

	test(name, async ({ app, page, context, fullFamily, emptyFamily, saveScreenshot }) => {
		await openScreen(app, fullFamily)
		await saveScreenshot(`${name}.content`)
		await context.setOffline(true)
		await saveScreenshot(`${name}.offline`)
		await context.setOffline(false)
		await page.mouse.move(160, 300)
		await page.mouse.wheel(0, 2000)
		await saveScreenshot(`${name}.scrolled`)

		if (hasEmptyState) {
			await openScreen(app, emptyFamily)
			await saveScreenshot(`${name}.empty`)
		}
		if (request) {
			await page.route(request, () => undefined)
			await openScreen(app, fullFamily)
			await saveScreenshot(`${name}.loading`)
			await page.route(request, (route) => route.abort())
			await openScreen(app, fullFamily)
			await saveScreenshot(`${name}.error`)
			await context.setOffline(true)
			await saveScreenshot(`${name}.offline-uncached`)
		}
	})
}
