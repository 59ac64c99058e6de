import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ALERT_APPEARANCES } from "../../helpers/alerts"
import { formatListTimestamp } from "../../helpers/dates"
import { joinDetails } from "../../helpers/text"
import { tokens } from "../../helpers/theme"
import type { InboxItemResponse } from "../../types/api.generated"
import { Icon } from "../ui/Icon"
import { IconTile } from "../ui/IconTile"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"

interface InboxRowProps {
	item: InboxItemResponse
	today: string
	onPress: () => void
}

export function InboxRow({ item, today, onPress }: InboxRowProps): ReactElement {
	const timestamp = formatListTimestamp(item.at, today)
	const source = joinDetails(item.childName, item.schoolName)
	const label = [!item.read && "Unread", item.title, source, timestamp].filter(Boolean).join(", ")
	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.row}>
			<IconTile {...ALERT_APPEARANCES[item.category]} />
			<View style={styles.text}>
				<View style={styles.heading}>
					<Typography variant={item.read ? "body" : "bodyBold"} style={styles.title}>
						{item.title}
					</Typography>
					<Typography variant="caption" color={item.read ? "textSecondary" : "primary"}>
						{timestamp}
					</Typography>
					{!item.read && <Icon name="ellipse" color="primary" size={10} />}
				</View>
				<Typography variant="secondary" color="textSecondary" numberOfLines={2}>
					{item.body.replace(/\s+/g, " ")}
				</Typography>
				{source ? (
					<Typography variant="caption" color="textSecondary">
						{source}
					</Typography>
				) : null}
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: tokens.spacing.md, paddingVertical: tokens.spacing.md },
	text: { flex: 1, gap: 2 },
	heading: { flexDirection: "row", alignItems: "center", gap: 6 },
	title: { flex: 1 },
})
