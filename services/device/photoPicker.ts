import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"

const MAX_SIDE_PIXELS = 1024
const MAX_PHOTO_BYTES = 500_000
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2]

export type PhotoSource = "camera" | "library"
export type PhotoResult = { status: "picked"; uri: string } | { status: "cancelled" | "denied" }

/** Every returned URI is an upright JPEG within the upload limits. */
export interface PhotoPicker {
	pickPhoto: (source: PhotoSource) => Promise<PhotoResult>
	/** Returns the photo that was taken while Android had killed the app, if any. */
	recoverPhoto: () => Promise<string | null>
}

async function renderImage(
	uri: string,
	size?: { width?: number; height?: number },
): Promise<ImageRef> {
	const context = ImageManipulator.manipulate(uri)
	try {
		return await (size ? context.resize(size) : context).renderAsync()
	} finally {
		context.release()
	}
}

async function renderWithinSizeLimit(uri: string): Promise<ImageRef> {
	// The picker's dimensions can ignore the EXIF rotation, so the decoded image is measured.
	const original = await renderImage(uri)
	const longSide = original.width >= original.height ? "width" : "height"
	if (original[longSide] <= MAX_SIDE_PIXELS) return original
	original.release()
	return renderImage(uri, { [longSide]: MAX_SIDE_PIXELS })
}

async function shrinkPhoto(uri: string): Promise<string> {
	const image = await renderWithinSizeLimit(uri)
	try {
		for (const compress of JPEG_QUALITIES) {
			const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
			const byteCount = ((saved.base64?.length ?? 0) * 3) / 4
			if (byteCount <= MAX_PHOTO_BYTES) return saved.uri
		}
		throw new Error(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`)
	} finally {
		image.release()
	}
}

export const devicePhotoPicker: PhotoPicker = {
	async pickPhoto(source) {
		if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
			return { status: "denied" }
		}
		const launchPicker =
			source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
		const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0]
		return asset ? { status: "picked", uri: await shrinkPhoto(asset.uri) } : { status: "cancelled" }
	},
	async recoverPhoto() {
		const result = await ImagePicker.getPendingResultAsync()
		const asset = result && "assets" in result ? result.assets?.[0] : undefined
		return asset ? shrinkPhoto(asset.uri) : null
	},
}
