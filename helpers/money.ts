const KOBO_PER_NAIRA = 100
const AMOUNT_PATTERN = /^(?:₦|NGN|N|#)?(\d{1,3}(?:,\d{3})+|\d+|(?=\.\d))(?:\.(\d{0,2}))?$/i

/** "₦1,500.00". Intl is avoided because Hermes on Android prints "NGN". */
export function formatNaira(amountKobo: number): string {
	const naira = String(Math.trunc(amountKobo / KOBO_PER_NAIRA)).replace(/\B(?=(\d{3})+$)/g, ",")
	const kobo = String(amountKobo % KOBO_PER_NAIRA).padStart(2, "0")
	return `₦${naira}.${kobo}`
}

/** The text of an amount field: "1,500" or "19.99", and empty for null. */
export function formatAmountInput(amountKobo: number | null): string {
	return amountKobo === null ? "" : formatNaira(amountKobo).replace(/^₦|\.00$/g, "")
}

/** Returns the typed amount in kobo, or null when `text` is not an amount. */
export function parseNaira(text: string): number | null {
	const match = AMOUNT_PATTERN.exec(text.replace(/\s/g, ""))
	if (!match) return null
	const [, naira = "", kobo = ""] = match
	return Number(naira.replace(/,/g, "")) * KOBO_PER_NAIRA + Number(kobo.padEnd(2, "0"))
}
