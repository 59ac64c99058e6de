import isDeepEqual from "fast-deep-equal"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { describeDayStatus } from "../../helpers/attendance"
import type { Child } from "../../helpers/children"
import { formatNaira } from "../../helpers/money"
import { formatCount, joinDetails } from "../../helpers/text"
import { tokens } from "../../helpers/theme"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import { ChildAvatar } from "../children/ChildAvatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"
import { DayStatusPanel } from "./DayStatusPanel"
import { MissedArrivalActions } from "./MissedArrivalActions"

interface TodayCardProps {
	child: Child
}

// Each response has new objects for every child, so only a deep comparison skips the unchanged.
export const TodayCard = memo(function TodayCard({ child }: TodayCardProps): ReactElement {
	const navigation = useStackNavigation()
	const status = describeDayStatus(child)
	const requestCount = child.openRequests.length
	return (
		<Card>
			<Touchable
				onPress={() => navigation.navigate("ChildHub", { childId: child.id })}
				style={styles.summary}
			>
				<View style={styles.identity}>
					<ChildAvatar child={child} size={48} />
					<View style={styles.names}>
						<Typography variant="subheading">{child.fullName}</Typography>
						<Typography variant="secondary" color="textSecondary">
							{joinDetails(child.className, child.school.name)}
						</Typography>
					</View>
					<Icon name="chevron-forward" />
				</View>
				<DayStatusPanel status={status} />
				{(child.wallet || requestCount > 0) && (
					<View style={styles.footer}>
						{child.wallet && (
							<View style={styles.spend}>
								<Icon name="wallet" size={18} />
								<Typography variant="secondary" color="textSecondary">
									<Typography variant="label">
										{formatNaira(child.wallet.spentTodayKobo)}
									</Typography>{" "}
									spent today
								</Typography>
							</View>
						)}
						{requestCount > 0 && (
							<Badge
								variant="warning"
								icon="time"
								label={`${formatCount(requestCount, "request")} pending`}
							/>
						)}
					</View>
				)}
			</Touchable>
			{status.isArrivalMissed && <MissedArrivalActions child={child} />}
		</Card>
	)
}, isDeepEqual)

const styles = StyleSheet.create({
	summary: { gap: tokens.spacing.md },
	identity: { flexDirection: "row", alignItems: "center", gap: tokens.spacing.md },
	names: { flex: 1 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: tokens.spacing.sm,
	},
	spend: {
		flexDirection: "row",
		flexShrink: 1,
		alignItems: "center",
		gap: 6,
		paddingLeft: tokens.spacing.xs,
	},
})
