import { screen } from "@testing-library/react-native"
import {
	advanceTime,
	chooseOption,
	pressButtons,
	queryButton,
	typeText,
	UNREACHABLE_MESSAGE,
} from "../support/actions"
import { refuseWith, timeOut } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

let phone: TestPhone

beforeEach(async () => {
	phone = new TestPhone()
	await phone.launch()
})

async function requestCode(number = "0803 555 0142") {
	await typeText("Mobile number", number)
	await pressButtons("Send code")
}

describe("Phone entry", () => {
	it("sends the normalised number with the chosen channel", async () => {
		await chooseOption("SMS")

		await requestCode("+234 (0) 803 555 0142")

		expect(phone.server.listBodies("POST /auth/code")).toEqual([
			{ phone: "+2348035550142", channel: "sms" },
		])
	})

	it("rejects an invalid number before sending", async () => {
		await requestCode("0603 555 0142")

		expect(screen.getByText(/Enter a Nigerian mobile number/)).toBeVisible()
		expect(phone.server.listRequests("POST /auth/code")).toEqual([])
	})

	it("offers email once the server lists it for the number", async () => {
		phone.server.setAnswer("POST /auth/channels", { channels: ["sms", "email"] })

		await typeText("Mobile number", "8035550142")

		expect(screen.getByRole("radio", { name: "Email" })).toBeVisible()
	})

	it("suggests another channel when delivery fails", async () => {
		phone.server.setAnswer("POST /auth/code", refuseWith(502, "delivery_failed"))

		await requestCode()

		expect(screen.getByText("We couldn't send your code that way. Choose another.")).toBeVisible()
	})

	it("says how long a rate limit lasts", async () => {
		phone.server.setAnswer(
			"POST /auth/code",
			refuseWith(429, "rate_limited", { "retry-after": "850" }),
		)

		await requestCode()

		expect(screen.getByText("Too many tries. Try again in 15 minutes.")).toBeVisible()
	})

	it("disables sending while offline", async () => {
		await phone.setOnline(false)

		expect(queryButton("Send code")).toBeDisabled()
	})
})

describe("Code entry", () => {
	beforeEach(() => requestCode())

	it.each(["048213", "048 213", "Your Otide code is 048213. It expires in 10 minutes."])(
		"submits the code in %j without a tap",
		async (text) => {
			await typeText("6-digit code", text)

			expect(phone.server.listBodies("POST /auth/verify")).toMatchObject([{ code: "048213" }])
		},
	)

	it("leads to the lock set-up on the first run", async () => {
		await typeText("6-digit code", "048213")

		expect(screen.getByText("Keep your children's details private")).toBeVisible()
	})

	it("clears a wrong code and says so", async () => {
		phone.server.setAnswer("POST /auth/verify", refuseWith(400, "code_invalid"))

		await typeText("6-digit code", "000000")

		expect(screen.getByText("That code isn't right. Check it and try again.")).toBeVisible()
		expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("")
	})

	it("keeps the code after a timeout", async () => {
		phone.server.setAnswer("POST /auth/verify", timeOut)

		await typeText("6-digit code", "048213")

		expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
		expect(queryButton("Check code")).toBeEnabled()
	})

	it("allows a resend only after 60 seconds", async () => {
		await advanceTime(18_000)
		expect(queryButton("Resend code in 0:42")).toBeDisabled()

		await advanceTime(42_000)
		expect(queryButton("Resend code")).toBeEnabled()
	})

	it("sends a new code by another channel", async () => {
		await pressButtons("Send it another way", /SMS/)

		expect(screen.getByText(/We sent 6 digits by SMS/)).toBeVisible()
	})

	it("reopens after the app is killed", async () => {
		await phone.launch()

		expect(screen.getByText("Enter your code")).toBeVisible()
	})

	it("does not reopen after the parent went back", async () => {
		await pressButtons("Back")

		await phone.launch()

		expect(queryButton("Send code")).toBeVisible()
	})
})
