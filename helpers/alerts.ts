import type { AlertKind } from "../types/api.generated"
import { EVENT_APPEARANCES } from "./attendance"
import type { Appearance } from "./icons"

/** The labels name both the Settings toggles and the Android notification channels. */
export const ALERT_APPEARANCES: Record<AlertKind, Appearance> = {
	...EVENT_APPEARANCES,
	no_arrival: { label: "No arrival", icon: "alarm", variant: "danger" },
	reply: { label: "Request replies", icon: "chatbubble-ellipses", variant: "success" },
	wallet: { label: "Wallet", icon: "wallet", variant: "warning" },
	announcement: { label: "Announcements", icon: "megaphone", variant: "info" },
	security: { label: "Security", icon: "alert-circle", variant: "danger" },
}

export function isAlertKind(value: unknown): value is AlertKind {
	return Object.keys(ALERT_APPEARANCES).some((kind) => kind === value)
}
