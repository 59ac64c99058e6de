import { nanoid } from "@reduxjs/toolkit"
import { useState } from "react"

/** One key for the life of a form, so that a retry after a timeout creates nothing twice. */
export function useIdempotencyHeader(): Record<string, string> {
	const [key] = useState(nanoid)
	return { "Idempotency-Key": key }
}
