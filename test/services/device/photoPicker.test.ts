import { ImageManipulator } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import { devicePhotoPicker } from "../../../services/device/photoPicker"

jest.mock("expo-image-picker")
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}))

/** The fake's JPEG has a million bytes times the quality. */
function prepareLibraryPhoto(width: number, height: number) {
	const saveAsync = async ({ format, compress }) => ({
		uri: `${compress}.${format}`,
		base64: Buffer.alloc(compress * 1_000_000).toString("base64"),
	})
	const context = {
		resize: jest.fn().mockReturnThis(),
		renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
		release: jest.fn(),
	}
	jest.mocked(ImageManipulator.manipulate).mockReturnValue(context)
	jest
		.mocked(ImagePicker.launchImageLibraryAsync)
		.mockResolvedValue({ canceled: false, assets: [{ uri: "photo.heic" }] })
	return context
}

it.each([
	[4000, 3000, [[{ width: 1024 }]]],
	[3000, 4000, [[{ height: 1024 }]]],
	[800, 600, []],
])("limits the longer side of %i x %i", async (width, height, expectedCalls) => {
	const { resize } = prepareLibraryPhoto(width, height)

	await devicePhotoPicker.pickPhoto("library")

	expect(resize.mock.calls).toEqual(expectedCalls)
})

it("saves a HEIC as the best JPEG within 500 KB", async () => {
	prepareLibraryPhoto(4000, 3000)

	expect(await devicePhotoPicker.pickPhoto("library")).toEqual({
		status: "picked",
		uri: "0.4.jpeg",
	})
})

it("reports a cancelled picker", async () => {
	jest
		.mocked(ImagePicker.launchImageLibraryAsync)
		.mockResolvedValue({ canceled: true, assets: null })

	expect(await devicePhotoPicker.pickPhoto("library")).toEqual({ status: "cancelled" })
})

it("reports a denied camera", async () => {
	jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false })

	expect(await devicePhotoPicker.pickPhoto("camera")).toEqual({ status: "denied" })
})

it.each([null, { code: "ERR_FAILED", message: "Failed" }])(
	"recovers no photo from the pending result %j",
	async (result) => {
		jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result)

		expect(await devicePhotoPicker.recoverPhoto()).toBeNull()
	},
)
