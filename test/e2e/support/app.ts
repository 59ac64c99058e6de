import type { Page } from "@playwright/test"

/** The preview in one browser page. Every look-up ignores the screens that are not in front. */
export class AppDriver {
	constructor(readonly page: Page) {}

	findText(text: string | RegExp) {
		return this.page.getByText(text, { exact: true }).filter({ visible: true })
	}

	findButton(name: string | RegExp) {
		return this.page.getByRole("button", { name, exact: true })
	}

	async pressButtons(...names: (string | RegExp)[]) {
		for (const name of names) await this.findButton(name).first().click()
	}

	async chooseOption(name: string) {
		await this.page.getByRole("radio", { name }).click()
	}

	async openTab(name: string) {
		await this.page.getByRole("tab", { name }).click()
	}

	async fillField(name: string, text: string) {
		await this.page.getByRole("textbox", { name }).fill(text)
	}

	async answerDialog(name: string) {
		await this.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click()
	}

	async choosePhoto(buffer: Buffer) {
		const chooser = this.page.waitForEvent("filechooser")
		await this.pressButtons("Library")
		await (await chooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer })
	}

	async requestCode(phone: string) {
		await this.page.goto("/")
		await this.fillField("Mobile number", phone)
		await this.pressButtons("Send code")
	}

	/** Makes the next launch a signed-in one, with notifications allowed unless `items` says otherwise. */
	async storeSession(credentials: object, items = {}) {
		const storedItems = {
			credentials,
			preferences: { lockSetupDone: true },
			"preview:notificationPermission": "granted",
			...items,
		}
		await this.page.goto("/metadata.json")
		await this.page.evaluate((entries) => {
			localStorage.clear()
			entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)))
		}, Object.entries(storedItems))
	}

	/** Launches signed in, and returns the push token once the server and the stream are ready. */
	async launchSignedIn(credentials: object) {
		await this.storeSession(credentials)
		const [registration] = await Promise.all([
			this.page.waitForResponse(/push-token/),
			this.page.waitForResponse(/updates/),
			this.page.goto("/"),
		])
		return registration.request().postDataJSON().pushToken
	}

	async backgroundFor(minuteCount: number) {
		await this.setVisibility("hidden")
		await this.page.clock.setSystemTime(
			(await this.page.evaluate(() => Date.now())) + minuteCount * 60_000,
		)
		await this.setVisibility("visible")
	}

	private async setVisibility(state: string) {
		await this.page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true })
			document.dispatchEvent(new Event("visibilitychange"))
		}, state)
	}
}
