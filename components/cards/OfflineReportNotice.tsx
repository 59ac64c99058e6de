import type { ReactElement } from "react"
import { useIsOnline } from "../../hooks/useIsOnline"
import type { SchoolResponse } from "../../types/api.generated"
import { SchoolContactButton } from "../children/SchoolContactButton"
import { Notice } from "../ui/Notice"

interface OfflineReportNoticeProps {
	school: SchoolResponse
}

export function OfflineReportNotice({ school }: OfflineReportNoticeProps): ReactElement | null {
	const isOnline = useIsOnline()
	if (isOnline) return null
	return (
		<>
			<Notice variant="danger" message="Connect to report a lost card" />
			<SchoolContactButton method="phone" address={school.phone} variant="primary" />
		</>
	)
}
