/** Counts as the server does: an emoji outside the BMP is one, not two. */
export function countCodePoints(text: string): number {
	return Array.from(text).length
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${count} ${count === 1 ? singular : plural}`
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" · ")
}

export function splitWords(text: string): string[] {
	return text.trim().split(/[\s,]+/)
}

export function formatInitials(fullName: string): string {
	const [firstLetter = "", ...otherLetters] = splitWords(fullName).map(([letter]) => letter)
	return `${firstLetter}${otherLetters.pop() ?? ""}`.toUpperCase()
}
