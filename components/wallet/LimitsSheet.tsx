import type { ReactElement } from "react"
import { Controller, useForm } from "react-hook-form"
import { useRuntime } from "../../contexts/runtime"
import { createResolver } from "../../helpers/forms"
import { formatAmountInput, formatNaira, parseNaira } from "../../helpers/money"
import {
	MAX_DAILY_LIMIT_KOBO,
	validateWalletForm,
	type WalletFormValues,
} from "../../helpers/walletForm"
import { useWalletLimitsSubmission } from "../../hooks/useWallet"
import type { WalletResponse } from "../../types/api.generated"
import { SubmitButton } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

const AMOUNT_FIELDS = [
	{
		name: "dailyLimit",
		label: "Daily spending limit",
		hint: `Up to ${formatNaira(MAX_DAILY_LIMIT_KOBO)}. Leave empty for no limit.`,
	},
	{
		name: "lowBalance",
		label: "Alert me when the balance is below",
		hint: "Leave empty for no alert.",
	},
] as const

interface LimitsSheetProps {
	wallet: WalletResponse
	onClose: () => void
}

export function LimitsSheet({ wallet, onClose }: LimitsSheetProps): ReactElement {
	const { SheetTextInput } = useRuntime()
	const submission = useWalletLimitsSubmission(wallet.childId)
	const { control, handleSubmit } = useForm<WalletFormValues>({
		resolver: createResolver(validateWalletForm),
		defaultValues: {
			dailyLimit: formatAmountInput(wallet.dailyLimitKobo),
			lowBalance: formatAmountInput(wallet.lowBalanceKobo),
		},
	})

	async function saveLimits({ dailyLimit, lowBalance }: WalletFormValues): Promise<void> {
		const limits = {
			dailyLimitKobo: parseNaira(dailyLimit),
			lowBalanceKobo: parseNaira(lowBalance),
		}
		if (await submission.submit(limits)) onClose()
	}

	return (
		<Sheet title="Limit and alert" onClose={onClose}>
			{AMOUNT_FIELDS.map(({ name, label, hint }) => (
				<Controller
					key={name}
					control={control}
					name={name}
					render={({ field, fieldState }) => (
						<TextField
							Input={SheetTextInput}
							label={label}
							hint={hint}
							error={fieldState.error?.message}
							prefix="₦"
							keyboardType="decimal-pad"
							value={field.value}
							onChangeText={field.onChange}
						/>
					)}
				/>
			))}
			<Notice variant="danger" message={submission.errorMessage} />
			<SubmitButton
				label="Save"
				busy={submission.isSubmitting}
				onPress={handleSubmit(saveLimits)}
			/>
		</Sheet>
	)
}
