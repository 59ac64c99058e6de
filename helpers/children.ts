import type { ChildResponse } from "../types/api.generated"
import { splitWords } from "./text"
import type { ColorVariant } from "./theme"

const AVATAR_VARIANTS: ColorVariant[] = [
	"accent",
	"info",
	"warning",
	"success",
	"brand",
	"danger",
	"neutral",
]

export interface Child extends ChildResponse {
	shortName: string
	avatarVariant: ColorVariant
}

/** Adds each child's avatar colour, and the shortest name that tells the siblings apart. */
export function decorateChildren(children: ChildResponse[]): Child[] {
	const firstWords = children.map((child) => splitWords(child.fullName)[0])
	return children.map((child, index) => {
		const firstWord = firstWords[index]
		// Some schools record the surname first.
		const isUnique = firstWords.filter((word) => word === firstWord).length === 1
		return {
			...child,
			shortName: firstWord && isUnique ? firstWord : child.fullName,
			avatarVariant: AVATAR_VARIANTS[index % AVATAR_VARIANTS.length] ?? "neutral",
		}
	})
}

/** Drops the values that held only on the day of the response. */
export function clearDailyValues(child: ChildResponse): ChildResponse {
	return {
		...child,
		todayEvents: [],
		hasApprovedAbsence: false,
		missedArrivalDeadline: null,
		wallet: child.wallet && { ...child.wallet, spentTodayKobo: 0 },
	}
}
