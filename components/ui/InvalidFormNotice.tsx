import type { ReactElement } from "react"
import type { FieldErrors } from "react-hook-form"
import { useIsCompact } from "../../hooks/useIsCompact"
import { Notice } from "./Notice"

interface InvalidFormNoticeProps {
	errors: FieldErrors
}

/** On a compact screen the invalid field may be scrolled out of view, so the footer says so. */
export function InvalidFormNotice({ errors }: InvalidFormNoticeProps): ReactElement | null {
	const isCompact = useIsCompact()
	if (!isCompact || Object.keys(errors).length === 0) return null
	return <Notice variant="danger" message="Check the marked details." />
}
