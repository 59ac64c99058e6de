import { screen } from "@testing-library/react-native"
import { openURL } from "expo-linking"
import * as attendance from "../../helpers/attendance"
import { pressButtons, UNREACHABLE_MESSAGE } from "../support/actions"
import { buildChild, buildEvent, buildRequest } from "../support/factories"
import { createDeferredAnswer, refuseWith } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

async function launchWithChildren(answer: unknown) {
	const phone = new TestPhone()
	phone.server.setAnswer("GET /children", answer)
	await phone.launchSignedIn()
	return phone
}

it.each([
	["No activity yet today.", { todayEvents: [] }],
	["Arrived 7:42 AM", { todayEvents: [buildEvent({ at: "2027-01-14T06:42:00Z" })] }],
	[
		"Dropped off by Emeka Okafor",
		{ todayEvents: [buildEvent({ type: "dropoff", adultName: "Emeka Okafor" }), buildEvent()] },
	],
	[
		"Picked up by Ngozi Eze",
		{ todayEvents: [buildEvent(), buildEvent({ type: "pickup", adultName: "Ngozi Eze" })] },
	],
	["No arrival recorded by 8:30 AM", { todayEvents: [], missedArrivalDeadline: "08:30" }],
	["Absent today", { todayEvents: [], hasApprovedAbsence: true }],
	["₦850.00 spent today", {}],
	["1 request pending", { openRequests: [buildRequest()] }],
])("shows %j", async (expectedText, fields) => {
	await launchWithChildren([buildChild(fields)])

	expect(screen.getByText(expectedText)).toBeVisible()
})

it("calls the school from a missed arrival", async () => {
	await launchWithChildren([buildChild({ todayEvents: [], missedArrivalDeadline: "08:30" })])

	await pressButtons("Call school")

	expect(openURL).toHaveBeenCalledWith("tel:+2342015550100")
})

it("starts an absence for today from a missed arrival", async () => {
	await launchWithChildren([buildChild({ todayEvents: [], missedArrivalDeadline: "08:30" })])

	await pressButtons("Report absence")

	expect(screen.getByRole("radio", { name: "Absence" })).toBeChecked()
	expect(screen.getByRole("button", { name: "Date: Today" })).toBeVisible()
})

it("shows a skeleton during the first load", async () => {
	await launchWithChildren(createDeferredAnswer().answer)

	expect(screen.getByLabelText("Loading")).toBeVisible()
})

it("recovers from a failed first load with Try again", async () => {
	const phone = await launchWithChildren(refuseWith(503, "service_unavailable"))
	expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
	phone.server.setAnswer("GET /children", [buildChild()])

	await pressButtons("Try again")

	expect(screen.getByText("Adaeze Okafor")).toBeVisible()
})

it("says to contact the school when no child is left", async () => {
	await launchWithChildren([])

	expect(screen.getByText(/Contact your child's school/)).toBeVisible()
})

it("renders one of ten cards again for a live event", async () => {
	const children = Array.from({ length: 10 }, (_, index) =>
		buildChild({ id: `child-${index}`, todayEvents: [] }),
	)
	const phone = await launchWithChildren(children)
	const describeDayStatus = jest.spyOn(attendance, "describeDayStatus")
	children[3].todayEvents = [buildEvent()]

	await phone.receiveChange("/children")

	expect(describeDayStatus.mock.calls.map(([child]) => child.id)).toEqual(["child-3"])
})

it("restarts with an empty cache after a rendering failure", async () => {
	const consoleError = jest.spyOn(console, "error").mockReturnValue()
	const phone = await launchWithChildren([buildChild({ school: null })])
	phone.server.setAnswer("GET /children", [buildChild()])

	await pressButtons("Restart")

	expect(screen.getByText("Adaeze Okafor")).toBeVisible()
	consoleError.mockRestore()
})
