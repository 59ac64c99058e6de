import type {
	DeclineReason,
	PurchaseResponse,
	WalletDayResponse,
	WalletResponse,
} from "../types/api.generated"
import { formatLagosTime } from "./dates"
import { joinDetails } from "./text"

const DECLINE_LABELS: Record<DeclineReason, string> = {
	card_blocked: "Declined: card blocked",
	card_unknown: "Declined: unknown card",
	daily_limit_exceeded: "Declined: over the limit",
	insufficient_balance: "Declined: low balance",
}

/** One row of the wallet's history: an item of a purchase, or a top-up. */
export interface LedgerLine {
	id: string
	at: string
	kind: PurchaseResponse["status"] | "topUp"
	title: string
	detail: string
	statusLabel?: string
	amountKobo: number
}

export function isBalanceLow({ balanceKobo, lowBalanceKobo }: WalletResponse): boolean {
	return lowBalanceKobo !== null && balanceKobo < lowBalanceKobo
}

export function sumSpentKobo(day: WalletDayResponse): number {
	return day.purchases
		.filter((purchase) => purchase.status === "approved")
		.reduce((total, purchase) => total + purchase.totalKobo, 0)
}

/** Returns the lines of `day`, newest first. */
export function listLedgerLines(day: WalletDayResponse): LedgerLine[] {
	const topUpLines = day.topUps.map((topUp): LedgerLine => ({
		...topUp,
		kind: "topUp",
		title: "Top-up at school",
		detail: formatLagosTime(topUp.at),
	}))
	const lines = [...day.purchases.flatMap(listPurchaseLines), ...topUpLines]
	return lines.sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
}

function listPurchaseLines(purchase: PurchaseResponse): LedgerLine[] {
	const declineLabel = purchase.reason ? DECLINE_LABELS[purchase.reason] : undefined
	return purchase.items.map((item, index) => ({
		id: `${purchase.id}/${index}`,
		at: purchase.at,
		kind: purchase.status,
		title: item.name,
		detail: joinDetails(`Qty ${item.qty}`, formatLagosTime(purchase.at)),
		statusLabel: purchase.status === "refunded" ? "Refunded" : declineLabel,
		amountKobo: item.amountKobo,
	}))
}
