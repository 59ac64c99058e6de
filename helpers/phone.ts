// Whitespace, punctuation, dashes and the invisible marks that contact apps add on copy.
const SEPARATOR_PATTERN = /[\s()\-\u200b-\u2015\u202a-\u202e\u2060-\u2069]/g
const PHONE_PATTERN = /^(?:(?:\+|00|009)?234)?0?([789]\d{9})$/

export const COUNTRY_CODE = "+234"
export const INVALID_PHONE_MESSAGE = "Enter a Nigerian mobile number, like 803 123 4567."

/** Returns `text` in E.164 form, or null when it is not one Nigerian mobile number. */
export function normalizePhone(text: string): string | null {
	const match = PHONE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ""))
	return match ? `${COUNTRY_CODE}${match[1]}` : null
}

/** "803 555 0142" for any spelling of a complete number. Other text is returned unchanged. */
export function formatNationalPhone(text: string): string {
	return normalizePhone(text)?.replace(/^\+234(\d{3})(\d{3})/, "$1 $2 ") ?? text
}

/** "+234 803 555 0142", with spaces that do not break across lines. */
export function formatInternationalPhone(phone: string): string {
	return `${COUNTRY_CODE} ${formatNationalPhone(phone)}`.replace(/ /g, "\u00a0")
}
