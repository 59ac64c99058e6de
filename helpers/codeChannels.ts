import type { CodeChannel } from "../types/api.generated"
import type { Appearance } from "./icons"

export const CHANNEL_APPEARANCES: Record<CodeChannel, Appearance> = {
	whatsapp: { label: "WhatsApp", icon: "logo-whatsapp", variant: "success" },
	sms: { label: "SMS", icon: "chatbox-ellipses", variant: "info" },
	email: { label: "Email", icon: "mail", variant: "accent" },
}
