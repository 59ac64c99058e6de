import { type ReactElement, useState } from "react"
import { BlockEffects } from "../../components/cards/BlockEffects"
import { BlockTimeline } from "../../components/cards/BlockTimeline"
import { CardArtwork } from "../../components/cards/CardArtwork"
import { OfflineReportNotice } from "../../components/cards/OfflineReportNotice"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Button, SubmitButton } from "../../components/ui/Button"
import { ChoiceTiles } from "../../components/ui/ChoiceTiles"
import { Field } from "../../components/ui/Field"
import { Notice } from "../../components/ui/Notice"
import type { Child } from "../../helpers/children"
import { useCardBlocking } from "../../hooks/useCardBlocking"
import { useConfirmation } from "../../hooks/useConfirmation"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import type { BlockedReason, CardResponse } from "../../types/api.generated"
import type { Resource } from "../../types/resources"

const REASON_APPEARANCES = {
	lost: { label: "Lost", icon: "search" },
	stolen: { label: "Stolen", icon: "alert-circle" },
	damaged: { label: "Damaged", icon: "flash-off" },
} as const

interface BlockCardScreenProps {
	child: Child
	card: CardResponse
	family: Resource<Child[]>
}

export function BlockCardScreen({ child, card, family }: BlockCardScreenProps): ReactElement {
	const navigation = useStackNavigation()
	const blocking = useCardBlocking(card)
	const confirmAction = useConfirmation()
	const [reason, setReason] = useState<BlockedReason>()
	const [wasSubmitted, setWasSubmitted] = useState(false)
	const header = (
		<Header
			title="Report lost card"
			detail={card.kind === "pickup" ? `for ${child.shortName}` : undefined}
		/>
	)

	async function confirmBlock(): Promise<void> {
		setWasSubmitted(true)
		if (!reason) return
		const isConfirmed = await confirmAction({
			title: "Block this card?",
			message: "It stops working at once, and you can't undo this in the app.",
			confirmLabel: "Block card",
			cancelLabel: "Cancel",
		})
		if (isConfirmed) await blocking.submit({ reason })
	}

	if (card.status !== "active") {
		return (
			<Screen
				header={header}
				resource={family}
				footer={<Button label="Done" onPress={navigation.goBack} />}
			>
				<ScrollBody key="blocked">
					{wasSubmitted && (
						<Notice
							variant="success"
							message="Card blocked. The school has been asked to issue a new one."
						/>
					)}
					<CardArtwork child={child} card={card} />
					<BlockTimeline card={card} />
				</ScrollBody>
			</Screen>
		)
	}
	return (
		<Screen
			header={header}
			resource={family}
			footer={
				<>
					<Notice variant="danger" message={blocking.errorMessage} />
					<SubmitButton
						variant="danger"
						icon="ban"
						label="Block card"
						busy={blocking.isSubmitting}
						onPress={confirmBlock}
					/>
				</>
			}
		>
			<ScrollBody>
				<OfflineReportNotice school={child.school} />
				<CardArtwork child={child} card={card} />
				<Field
					label="What happened?"
					error={wasSubmitted && !reason ? "Choose what happened." : undefined}
				>
					<ChoiceTiles
						options={["lost", "stolen", "damaged"]}
						appearances={REASON_APPEARANCES}
						value={reason}
						onChange={setReason}
					/>
				</Field>
				<BlockEffects child={child} card={card} />
			</ScrollBody>
		</Screen>
	)
}
