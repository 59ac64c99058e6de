import { type ReactElement, useMemo } from "react"
import { useRuntime } from "../../contexts/runtime"
import { buildAuthorizationHeader } from "../../services/api/httpClient"
import { selectSessionToken, useStoreSelector } from "../../store/store"
import type { GuardianResponse, PhotoSize } from "../../types/api.generated"
import { Portrait } from "./Portrait"

const MAX_THUMBNAIL_SIZE = 64

interface GuardianPhotoProps {
	guardian: GuardianResponse
	size: number
}

export function GuardianPhoto({
	guardian: { photoUrl, fullName },
	size,
}: GuardianPhotoProps): ReactElement {
	const { serverUrl } = useRuntime()
	const token = useStoreSelector(selectSessionToken)
	const source = useMemo(() => {
		if (!photoUrl || !token) return undefined
		const photoSize: PhotoSize = size <= MAX_THUMBNAIL_SIZE ? "thumbnail" : "full"
		return {
			uri: `${serverUrl}${photoUrl}&size=${photoSize}`,
			headers: buildAuthorizationHeader(token),
		}
	}, [serverUrl, photoUrl, size, token])
	return <Portrait source={source} label={`Photo of ${fullName}`} size={size} />
}
