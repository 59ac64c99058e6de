import type { CardResponse, CardStatus, ChildResponse } from "../types/api.generated"
import type { Appearance } from "./icons"

export const CARD_STATUS_APPEARANCES: Record<CardStatus, Appearance> = {
	active: { label: "Active", icon: "checkmark", variant: "success" },
	blocked: { label: "Blocked", icon: "ban", variant: "danger" },
	replaced: { label: "Replaced", icon: "swap-horizontal", variant: "neutral" },
}

export function describeCard(card: CardResponse): string {
	return `${card.kind === "student" ? "Student" : "Pickup"} card · ending ${card.serialSuffix}`
}

export function getCardHolderName(card: CardResponse, child: ChildResponse): string {
	return card.holderName ?? child.fullName
}
