import { Picker } from "@react-native-picker/picker"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { openSettings } from "expo-linking"
import { Platform } from "react-native"
import { pressButtons, queryButton, typeText } from "../support/actions"
import { buildGuardian, CHILD_PATH } from "../support/factories"
import { createDeferredAnswer } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

const LIST_ROUTE = `GET ${CHILD_PATH}/guardians`
const UPLOAD_ROUTE = `POST ${CHILD_PATH}/guardians`
let phone: TestPhone

beforeEach(() => {
	phone = new TestPhone()
})

describe("Pickup", () => {
	it("loads a thumbnail with the session's token", async () => {
		phone.server.setAnswer(LIST_ROUTE, [
			buildGuardian({ photoUrl: "/guardians/1/photo?version=a" }),
		])

		await phone.openChildScreen(/^Pickup/)

		expect(screen.getByLabelText("Photo of Ngozi Eze").props.source).toMatchObject([
			{
				uri: "https://otide.test/guardians/1/photo?version=a&size=thumbnail",
				headers: { Authorization: "Bearer token-1" },
			},
		])
	})

	it("shows the school's note on a rejection", async () => {
		phone.server.setAnswer(LIST_ROUTE, [buildGuardian({ status: "rejected", note: "Too dark." })])

		await phone.openChildScreen(/^Pickup/)

		expect(screen.getByText("Too dark.")).toBeVisible()
	})

	it("says how to remove a guardian whom someone else added", async () => {
		phone.server.setAnswer(LIST_ROUTE, [buildGuardian({ canRemove: false })])
		await phone.openChildScreen(/^Pickup/)

		await pressButtons(/Ngozi Eze/)

		expect(screen.getByText(/To remove them, ask the office at Palmcrest College/)).toBeVisible()
		expect(queryButton("Remove guardian")).toBeNull()
	})
})

describe("Add guardian", () => {
	beforeEach(async () => {
		await phone.openChildScreen(/^Pickup/)
		await pressButtons("Add guardian")
	})

	async function fillDetails() {
		await typeText("Full name", "Musa Ibrahim")
		if (Platform.OS === "ios") await pressButtons(/^Relation/)
		fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Driver")
		if (Platform.OS === "ios") await pressButtons("Done")
		await typeText("Phone number", "08095550177")
	}

	it("requires a photo", async () => {
		await fillDetails()

		await pressButtons("Send for approval")

		expect(screen.getByText("Add a photo of their face.")).toBeVisible()
		expect(phone.server.listRequests(UPLOAD_ROUTE)).toEqual([])
	})

	it("shows the progress of the upload", async () => {
		phone.server.setAnswer(UPLOAD_ROUTE, createDeferredAnswer().answer)
		await fillDetails()
		await pressButtons("Camera", "Send for approval")

		act(() => phone.server.listRequests(UPLOAD_ROUTE)[0].onUploadProgress({ progress: 0.4 }))

		expect(
			screen.getByRole("progressbar", { name: "Uploading the photo" }),
		).toHaveAccessibilityValue({ now: 40 })
	})

	it("links to the phone's settings when the camera is denied", async () => {
		phone.services.photoPicker.pickPhoto.mockResolvedValue({ status: "denied" })

		await pressButtons("Camera", "Open phone settings")

		expect(openSettings).toHaveBeenCalled()
	})

	it("restores the draft and the photo after the app is killed behind the camera", async () => {
		phone.services.photoPicker.pickPhoto.mockReturnValue(createDeferredAnswer().answer)
		phone.services.photoPicker.recoverPhoto.mockResolvedValue("file:///recovered.jpg")
		await typeText("Full name", "Musa Ibrahim")
		await pressButtons("Camera")

		await phone.launch()

		expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Musa Ibrahim")
		expect(screen.getByLabelText("Chosen photo").props.source).toMatchObject([
			{ uri: "file:///recovered.jpg" },
		])
	})
})
