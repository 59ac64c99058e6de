import { screen } from "@testing-library/react-native"
import { answerDialog, chooseOption, pressButtons, UNREACHABLE_MESSAGE } from "../support/actions"
import { buildCard, buildChild, NOW } from "../support/factories"
import { timeOut } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

const BLOCK_ROUTE = "POST /cards/card-1/block"
const BLOCKED_CARD = buildCard({
	status: "blocked",
	blockedReason: "stolen",
	blockedAt: NOW.toISOString(),
})
let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
})

async function openConfirmation() {
	await phone.openChildScreen(/Report lost card/)
	await chooseOption("Stolen")
	await pressButtons("Block card")
}

it("lets the parent choose a pickup card by its holder", async () => {
	const pickupCard = buildCard({
		id: "card-2",
		kind: "pickup",
		holderName: "Ngozi Eze",
		serialSuffix: "9035",
	})
	phone.server.setAnswer("GET /children", [buildChild({ cards: [buildCard(), pickupCard] })])
	await phone.openChildScreen(/Report lost card/)

	await pressButtons(/Ngozi Eze/)

	expect(screen.getByText("Pickup card · ending 9035")).toBeVisible()
	expect(screen.getByText("What happened?")).toBeVisible()
})

it("requires a reason", async () => {
	await phone.openChildScreen(/Report lost card/)

	await pressButtons("Block card")

	expect(screen.getByText("Choose what happened.")).toBeVisible()
})

it("blocks nothing when the dialog is cancelled", async () => {
	await openConfirmation()

	await answerDialog("Cancel")

	expect(phone.server.listRequests(BLOCK_ROUTE)).toEqual([])
})

it("shows the block from the server's answer, even if the reload fails", async () => {
	await openConfirmation()
	phone.server.setAnswer(BLOCK_ROUTE, BLOCKED_CARD)
	phone.server.setAnswer("GET /children", timeOut)

	await answerDialog("Block card")

	expect(
		screen.getByText("Card blocked. The school has been asked to issue a new one."),
	).toBeVisible()
})

it("does not claim a block after a timeout", async () => {
	await openConfirmation()
	phone.server.setAnswer(BLOCK_ROUTE, timeOut)

	await answerDialog("Block card")

	expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible()
	expect(screen.queryByText(/Card blocked/)).toBeNull()
})

it("rereads the card after a timeout", async () => {
	await openConfirmation()
	phone.server.setAnswer(BLOCK_ROUTE, timeOut)
	phone.server.setAnswer("GET /children", [buildChild({ cards: [BLOCKED_CARD] })])

	await answerDialog("Block card")

	expect(screen.getByText("Replacement requested")).toBeVisible()
})
