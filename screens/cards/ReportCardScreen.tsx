import type { ReactElement } from "react"
import { OfflineReportNotice } from "../../components/cards/OfflineReportNotice"
import { SchoolContactButton } from "../../components/children/SchoolContactButton"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Badge } from "../../components/ui/Badge"
import { RowCard } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { StateMessage } from "../../components/ui/StateMessage"
import { describeCard, getCardHolderName } from "../../helpers/cards"
import type { ChildScreenProps } from "../child/withChild"
import { BlockCardScreen } from "./BlockCardScreen"

/** Lets the parent choose a card. A child's only card, or a chosen one, opens directly. */
export function ReportCardScreen({
	navigation,
	route,
	child,
	family,
}: ChildScreenProps<"ReportCard">): ReactElement {
	const { cards } = child
	const card = cards.length === 1 ? cards[0] : cards.find(({ id }) => id === route.params.cardId)
	if (card) return <BlockCardScreen key={card.id} child={child} card={card} family={family} />

	return (
		<Screen
			header={<Header title="Report lost card" />}
			resource={family}
			footer={cards.length > 0 && <OfflineReportNotice school={child.school} />}
		>
			<ScrollBody onRefresh={family.refresh}>
				{cards.length === 0 ? (
					<StateMessage
						icon="card"
						variant="info"
						title="No card on record"
						message={`${child.school.name} has not issued ${child.shortName} a card yet.`}
					>
						<SchoolContactButton method="phone" address={child.school.phone} />
					</StateMessage>
				) : (
					<>
						<SectionTitle title={`Which of ${child.shortName}'s cards?`} />
						<RowCard>
							{cards.map((option) => (
								<ListRow
									key={option.id}
									leading={
										<IconTile
											icon="card"
											variant={option.kind === "student" ? "info" : "accent"}
											size={44}
										/>
									}
									title={getCardHolderName(option, child)}
									subtitle={describeCard(option)}
									onPress={() =>
										navigation.push("ReportCard", { childId: child.id, cardId: option.id })
									}
								>
									{option.status === "blocked" && (
										<Badge variant="danger" icon="ban" label="Blocked · Replacement requested" />
									)}
								</ListRow>
							))}
						</RowCard>
					</>
				)}
			</ScrollBody>
		</Screen>
	)
}
