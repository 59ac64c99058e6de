/** Turns the URI of a local JPEG into a value that FormData uploads as a file. */
export type CreateFilePart = (uri: string) => Promise<Blob>

// React Native's FormData reads a file from this descriptor, which the DOM types do not describe.
export const createNativeFilePart: CreateFilePart = async (uri) =>
	({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob
