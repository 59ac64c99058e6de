import type { FieldMessages } from "./forms"
import { formatNaira, parseNaira } from "./money"

export const MAX_DAILY_LIMIT_KOBO = 5_000_000
const MAX_LOW_BALANCE_KOBO = 1_000_000_000

export interface WalletFormValues {
	dailyLimit: string
	lowBalance: string
}

export function validateWalletForm(values: WalletFormValues): FieldMessages<WalletFormValues> {
	return {
		dailyLimit: validateOptionalAmount(values.dailyLimit, MAX_DAILY_LIMIT_KOBO),
		lowBalance: validateOptionalAmount(values.lowBalance, MAX_LOW_BALANCE_KOBO),
	}
}

function validateOptionalAmount(text: string, maximumKobo: number): string | undefined {
	if (text.trim() === "") return undefined
	const amountKobo = parseNaira(text)
	if (amountKobo === null) return "Enter an amount, like 1,500 or 19.99."
	return amountKobo > maximumKobo ? `Enter ${formatNaira(maximumKobo)} or less.` : undefined
}
