import { Fragment, type ReactElement, useState } from "react"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { SubmitButton } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { TextField } from "../../components/ui/TextField"
import { useAccountDeletion } from "../../hooks/useAccount"

const CONFIRMATION_WORD = "DELETE"

const CONSEQUENCES = [
	{
		title: "Deleted for good",
		variant: "danger",
		rows: [
			{ icon: "phone-portrait-outline", label: "Your account, on every phone" },
			{ icon: "notifications", label: "Your alert settings" },
			{ icon: "file-tray", label: "Your inbox" },
		],
	},
	{
		title: "Kept by the school",
		variant: "neutral",
		rows: [
			{ icon: "school", label: "School records and wallet balances" },
			{ icon: "paper-plane", label: "Requests you sent" },
			{ icon: "people", label: "Pickup guardians" },
		],
	},
] as const

export function DeleteAccountScreen(): ReactElement {
	const [text, setText] = useState("")
	const deletion = useAccountDeletion()
	const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD

	return (
		<Screen
			header={<Header title="Delete account" />}
			footer={
				<>
					<TextField
						label={`Type ${CONFIRMATION_WORD} to confirm`}
						autoCapitalize="characters"
						autoCorrect={false}
						value={text}
						onChangeText={setText}
					/>
					<Notice variant="danger" message={deletion.errorMessage} />
					<SubmitButton
						variant="danger"
						label="Delete my account"
						disabled={!isConfirmed}
						busy={deletion.isSubmitting}
						onPress={deletion.submit}
					/>
				</>
			}
		>
			<ScrollBody>
				{CONSEQUENCES.map(({ title, variant, rows }) => (
					<Fragment key={title}>
						<SectionTitle title={title} />
						<RowCard>
							{rows.map(({ icon, label }) => (
								<ListRow
									key={label}
									leading={<IconTile icon={icon} variant={variant} size={34} />}
									title={label}
								/>
							))}
						</RowCard>
					</Fragment>
				))}
			</ScrollBody>
		</Screen>
	)
}
