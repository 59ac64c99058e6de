import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { CARD_STATUS_APPEARANCES, describeCard, getCardHolderName } from "../../helpers/cards"
import type { Child } from "../../helpers/children"
import { tokens } from "../../helpers/theme"
import { useIsCompact } from "../../hooks/useIsCompact"
import type { CardResponse } from "../../types/api.generated"
import { ArtworkCard } from "../ui/ArtworkCard"
import { Badge } from "../ui/Badge"
import { Icon } from "../ui/Icon"
import { Typography } from "../ui/Typography"

interface CardArtworkProps {
	child: Child
	card: CardResponse
}

export function CardArtwork({ child, card }: CardArtworkProps): ReactElement {
	const isCompact = useIsCompact()
	return (
		<ArtworkCard
			color={card.status === "active" ? "artworkNavy" : "artworkSlate"}
			highlight="bottom"
			style={styles.card}
		>
			<View style={styles.row}>
				<Icon name="school" color="onArtwork" />
				<Typography
					variant={isCompact ? "caption" : "bodyBold"}
					color="onArtwork"
					style={styles.text}
				>
					{child.school.name}
				</Typography>
				<Badge {...CARD_STATUS_APPEARANCES[card.status]} />
			</View>
			<View style={styles.row}>
				<View style={styles.text}>
					<Typography variant={isCompact ? "subheading" : "heading"} color="onArtwork">
						{getCardHolderName(card, child)}
					</Typography>
					<Typography variant="secondary" color="onArtwork">
						{describeCard(card)}
					</Typography>
				</View>
				<Icon name="card" color="onArtwork" size={28} />
			</View>
		</ArtworkCard>
	)
}

const styles = StyleSheet.create({
	card: { minHeight: 176, justifyContent: "space-between", gap: tokens.spacing.lg },
	row: { flexDirection: "row", alignItems: "center", gap: tokens.spacing.sm },
	text: { flex: 1 },
})
