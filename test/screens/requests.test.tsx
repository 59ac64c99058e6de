import { screen } from "@testing-library/react-native"
import {
	answerDialog,
	chooseOption,
	pickDateTime,
	pressButtons,
	queryButton,
	typeText,
	UNREACHABLE_MESSAGE,
} from "../support/actions"
import { buildGuardian, buildRequest, CHILD_PATH, REQUEST_ID } from "../support/factories"
import { refuseWith, timeOut } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

const SUBMIT_ROUTE = `POST ${CHILD_PATH}/requests`
const DETAIL_ROUTE = `GET /requests/${REQUEST_ID}`
let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
	phone.server.setAnswer(SUBMIT_ROUTE, buildRequest())
	phone.server.setAnswer(DETAIL_ROUTE, buildRequest())
})

describe("New request", () => {
	async function startRequest(type: string, reason = "Clinic visit") {
		await phone.openChildScreen(/^Requests/)
		await pressButtons("New request")
		await chooseOption(type)
		await typeText("Reason", reason)
	}

	it("sends an early pickup with its Lagos date, time and guardian", async () => {
		await startRequest("Early pickup")
		await pickDateTime(/^Date/, "2027-01-14T23:30:00Z")
		await pickDateTime(/^Time/, "2027-01-15T11:30:00Z")
		await pressButtons(/^Who will collect/)
		await chooseOption(/Ngozi Eze/)

		await pressButtons("Send to school")

		expect(phone.server.listBodies(SUBMIT_ROUTE)).toEqual([
			{
				type: "early_pickup",
				date: "2027-01-15",
				time: "12:30",
				guardianId: "guardian-1",
				reason: "Clinic visit",
			},
		])
	})

	it("leaves out the fields of a type that is no longer chosen", async () => {
		await startRequest("Late arrival")
		await pickDateTime(/^Time/, "2027-01-14T15:00:00Z")
		await chooseOption("Absence")

		await pressButtons("Send to school")

		expect(phone.server.listBodies(SUBMIT_ROUTE)).toEqual([
			{ type: "absence", date: "2027-01-14", reason: "Clinic visit" },
		])
	})

	it("says what to do when nobody is approved to collect", async () => {
		phone.server.setAnswer(`GET ${CHILD_PATH}/guardians`, [buildGuardian({ status: "pending" })])

		await startRequest("Early pickup")

		expect(
			screen.getByText(/Nobody is approved to collect Adaeze yet. Add a guardian/),
		).toBeVisible()
	})

	it("keeps the input after a timeout", async () => {
		phone.server.setAnswer(SUBMIT_ROUTE, timeOut)
		await startRequest("Absence")

		await pressButtons("Send to school")

		expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
		expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Clinic visit")
	})

	it("retries with the same idempotency key", async () => {
		phone.server.setAnswer(SUBMIT_ROUTE, timeOut)
		await startRequest("Absence")

		await pressButtons("Send to school", "Send to school")

		const [firstKey, secondKey] = phone.server
			.listRequests(SUBMIT_ROUTE)
			.map(({ headers }) => headers["Idempotency-Key"])
		expect(firstKey).toHaveLength(21)
		expect(secondKey).toBe(firstKey)
	})

	it("shows the pending request after sending", async () => {
		await startRequest("Absence")

		await pressButtons("Send to school")

		expect(screen.getByText("Sent to the school.")).toBeVisible()
		expect(screen.getByText("Waiting for the school")).toBeVisible()
	})

	it("asks before discarding typed text", async () => {
		await startRequest("Absence")

		await pressButtons("Back")
		await answerDialog("Keep editing")

		expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Clinic visit")
	})
})

describe("Request detail", () => {
	async function openRequest(fields = {}) {
		phone.server.setAnswer(`GET ${CHILD_PATH}/requests`, {
			items: [buildRequest(fields)],
			nextCursor: null,
		})
		phone.server.setAnswer(DETAIL_ROUTE, buildRequest(fields))
		await phone.openChildScreen(/^Requests/)
		await pressButtons(/Tomorrow/)
	}

	it("offers no cancellation to a parent who is not the author", async () => {
		await openRequest({ canCancel: false })

		expect(queryButton("Cancel request")).toBeNull()
	})

	it("shows the school's reply when it beat the cancellation", async () => {
		await openRequest()
		phone.server.setAnswer(
			`POST /requests/${REQUEST_ID}/cancel`,
			refuseWith(409, "request_not_pending"),
		)
		phone.server.setAnswer(
			DETAIL_ROUTE,
			buildRequest({ status: "approved", reply: "Get well soon.", canCancel: false }),
		)

		await pressButtons("Cancel request")
		await answerDialog("Cancel request")

		expect(screen.getByText("Get well soon.")).toBeVisible()
		expect(screen.getByText(/no longer pending/)).toBeVisible()
	})

	it("flags an early pickup whose guardian was removed", async () => {
		await openRequest({
			type: "early_pickup",
			time: "12:30",
			guardianName: "Ngozi Eze",
			guardianRemoved: true,
		})

		expect(screen.getByText(/Ngozi Eze can no longer collect Adaeze/)).toBeVisible()
	})
})
