import { screen } from "@testing-library/react-native"
import { advanceTime, pressButtons, typeText } from "../support/actions"
import {
	buildChild,
	buildPurchase,
	buildWallet,
	buildWalletDay,
	CHILD_PATH,
} from "../support/factories"
import { TestPhone } from "../support/testPhone"

const DAYS_ROUTE = `GET ${CHILD_PATH}/purchases`
const LIMITS_ROUTE = `PUT ${CHILD_PATH}/wallet`
let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
	phone.server.setAnswer(LIMITS_ROUTE, buildWallet())
})

it("lists the item, quantity, time and amount of a purchase", async () => {
	phone.server.setAnswer(DAYS_ROUTE, buildWalletDay({ purchases: [buildPurchase()] }))

	await phone.openChildScreen(/^Wallet/)

	expect(screen.getByText("Meat pie")).toBeVisible()
	expect(screen.getByText("Qty 2 · 12:35 PM")).toBeVisible()
	// Once for the item, and once as the day's total.
	expect(screen.getAllByText("₦550.00")).toHaveLength(2)
})

it("leaves a declined purchase out of the day's total", async () => {
	const purchases = [buildPurchase({ status: "declined", reason: "daily_limit_exceeded" })]
	phone.server.setAnswer(DAYS_ROUTE, buildWalletDay({ purchases }))

	await phone.openChildScreen(/^Wallet/)

	expect(screen.getByText("Declined: over the limit")).toBeVisible()
	expect(screen.getByText("₦0.00")).toBeVisible()
})

it("loads earlier days when today has no purchase", async () => {
	phone.server.setAnswer(DAYS_ROUTE, buildWalletDay({ previousDay: "2027-01-08" }))
	phone.server.setAnswer(
		`${DAYS_ROUTE}?day=2027-01-08`,
		buildWalletDay({ day: "2027-01-08", purchases: [buildPurchase()] }),
	)

	await phone.openChildScreen(/^Wallet/)
	await advanceTime()

	expect(screen.getByText("Fri 8 Jan")).toBeVisible()
})

it("shows a notice while the balance is below the threshold", async () => {
	phone.server.setAnswer("GET /children", [
		buildChild({ wallet: buildWallet({ lowBalanceKobo: 500_000 }) }),
	])

	await phone.openChildScreen(/^Wallet/)

	expect(screen.getByText("The balance is low. Top up at the school.")).toBeVisible()
})

it("saves an empty field as no limit, and an amount as kobo", async () => {
	await phone.openChildScreen(/^Wallet/)
	await pressButtons("Edit limit and alert")
	await typeText("Daily spending limit", "")
	await typeText("Alert me when the balance is below", "19.99")

	await pressButtons("Save")

	expect(phone.server.listBodies(LIMITS_ROUTE)).toEqual([
		{ dailyLimitKobo: null, lowBalanceKobo: 1999 },
	])
})

it("refuses a daily limit above ₦50,000", async () => {
	await phone.openChildScreen(/^Wallet/)
	await pressButtons("Edit limit and alert")
	await typeText("Daily spending limit", "50,000.01")

	await pressButtons("Save")

	expect(screen.getByText("Enter ₦50,000.00 or less.")).toBeVisible()
	expect(phone.server.listRequests(LIMITS_ROUTE)).toEqual([])
})
