import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatNaira } from "../../helpers/money"
import { tokens } from "../../helpers/theme"
import { isBalanceLow } from "../../helpers/wallet"
import { useIsCompact } from "../../hooks/useIsCompact"
import type { WalletResponse } from "../../types/api.generated"
import { ArtworkCard } from "../ui/ArtworkCard"
import { Badge } from "../ui/Badge"
import { SubmitButton } from "../ui/Button"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Notice } from "../ui/Notice"
import { ProgressBar } from "../ui/ProgressBar"
import { Typography } from "../ui/Typography"

interface WalletSummaryProps {
	wallet: WalletResponse
	onEdit: () => void
}

export function WalletSummary({ wallet, onEdit }: WalletSummaryProps): ReactElement {
	const { balanceKobo, dailyLimitKobo, lowBalanceKobo, spentTodayKobo } = wallet
	const isCompact = useIsCompact()
	const hasLimit = dailyLimitKobo !== null
	const isLimitReached = hasLimit && spentTodayKobo >= dailyLimitKobo
	const limitVariant = isLimitReached ? "warning" : "success"
	return (
		<>
			<ArtworkCard color="artworkPink" highlight="top">
				<Typography variant="label" color="onArtwork">
					Store balance
				</Typography>
				<Typography
					variant={isCompact ? "title" : "display"}
					color="onArtwork"
					numberOfLines={1}
					adjustsFontSizeToFit
				>
					{formatNaira(balanceKobo)}
				</Typography>
				<View style={styles.note}>
					<Icon name="information-circle" color="onArtwork" size={17} />
					<Typography variant="secondary" color="onArtwork">
						Top-ups are made at the school.
					</Typography>
				</View>
			</ArtworkCard>
			{isBalanceLow(wallet) && (
				<Notice variant="warning" message="The balance is low. Top up at the school." />
			)}
			<Card>
				<View style={styles.spend}>
					<Typography variant="subheading">
						{formatNaira(spentTodayKobo)}
						<Typography variant="secondary" color="textSecondary">
							{hasLimit ? ` of ${formatNaira(dailyLimitKobo)} today` : " spent today"}
						</Typography>
					</Typography>
					{hasLimit ? (
						<Badge
							variant={limitVariant}
							label={
								isLimitReached
									? "Limit reached"
									: `${formatNaira(dailyLimitKobo - spentTodayKobo)} left`
							}
						/>
					) : (
						<Badge variant="neutral" label="No daily limit" />
					)}
				</View>
				{hasLimit && (
					<ProgressBar
						label="Daily limit used"
						variant={limitVariant}
						fraction={isLimitReached ? 1 : spentTodayKobo / dailyLimitKobo}
					/>
				)}
				<View style={styles.note}>
					<Icon name={lowBalanceKobo === null ? "notifications-off" : "notifications"} size={17} />
					<Typography variant="secondary" color="textSecondary">
						{lowBalanceKobo === null
							? "No low-balance alert"
							: `Alert when the balance is below ${formatNaira(lowBalanceKobo)}`}
					</Typography>
				</View>
				<SubmitButton
					variant="secondary"
					icon="options"
					label="Edit limit and alert"
					onPress={onEdit}
				/>
			</Card>
		</>
	)
}

const styles = StyleSheet.create({
	note: { flexDirection: "row", alignItems: "center", gap: 6 },
	spend: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: tokens.spacing.xs,
	},
})
