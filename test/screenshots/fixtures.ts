import { test as base } from "../e2e/support/fixtures"
import { createEmptyFamily, createFullFamily, LONG_VALUES, TYPICAL_VALUES } from "./families"

// Covers a sheet's animation and the loading of photos.
const SETTLE_DELAY_MS = 700

export const FIRST_CHILD = /JSS 2 Gold/

export const test = base.extend({
	values: [
		({}, provide, { project }) =>
			provide(project.name.endsWith("small") ? LONG_VALUES : TYPICAL_VALUES),
		{ scope: "worker" },
	],
	fullFamily: [
		async ({ values }, provide) => provide(await createFullFamily(values)),
		{ scope: "worker" },
	],
	emptyFamily: [
		async ({ values }, provide) => provide(await createEmptyFamily(values)),
		{ scope: "worker" },
	],
	saveScreenshot: ({ page }, provide, { project }) =>
		provide(async (name: string) => {
			await page.waitForTimeout(SETTLE_DELAY_MS)
			await page.screenshot({ path: `${project.name.replace("-", "/")}/${name}.png` })
		}),
})
