import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { EVENT_APPEARANCES, groupEventsByDay } from "../../helpers/attendance"
import { listWeekDays } from "../../helpers/calendar"
import { formatInstant, formatLagosTime, parseDay } from "../../helpers/dates"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import type { EventResponse } from "../../types/api.generated"
import { IconTile } from "../ui/IconTile"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"

const WEEKDAY_COUNT = 5
const MARKER_SIZE = 26

interface WeekStripProps {
	today: string
	/** Undefined until loaded, so that no day is shown as empty by mistake. */
	events: EventResponse[] | undefined
	onSelect: (day: string) => void
}

/** Monday to Friday, and any weekend day with an event. */
export function WeekStrip({ today, events, onSelect }: WeekStripProps): ReactElement {
	const colors = useColors()
	const eventsByDay = groupEventsByDay(events ?? [])
	const emptySummary = events ? "No activity" : "Not loaded"
	const emptyStyle = events
		? [styles.dashed, { borderColor: colors.inputBorder }]
		: { backgroundColor: colors.border }
	const days = listWeekDays(today).filter(
		(day, index) => index < WEEKDAY_COUNT || eventsByDay.has(day),
	)
	return (
		<View style={styles.strip}>
			{days.map((day) => {
				const dayEvents = eventsByDay.get(day) ?? []
				const event = dayEvents.find(({ type }) => type === "arrival") ?? dayEvents[0]
				const summary = event
					? `${EVENT_APPEARANCES[event.type].pastTense} ${formatLagosTime(event.at)}`
					: emptySummary
				const color = day === today ? "brand" : "textSecondary"
				return (
					<Touchable
						key={day}
						aria-label={`${parseDay(day).format("dddd")}: ${summary}`}
						disabled={day > today}
						onPress={() => onSelect(day)}
						style={[styles.day, day === today && { backgroundColor: colors.brandBackground }]}
					>
						<Typography variant="caption" color={color} centered maxFontSizeMultiplier={1.4}>
							{parseDay(day).format("ddd[\n]D")}
						</Typography>
						{event ? (
							<IconTile round solid {...EVENT_APPEARANCES[event.type]} size={MARKER_SIZE} />
						) : (
							<View style={[styles.emptyMarker, emptyStyle]} />
						)}
						{event && (
							<Typography variant="caption" maxFontSizeMultiplier={1.4}>
								{formatInstant(event.at, "h:mm")}
							</Typography>
						)}
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	strip: { flexDirection: "row" },
	day: {
		flex: 1,
		minHeight: 98,
		alignItems: "center",
		gap: tokens.spacing.xs,
		paddingVertical: tokens.spacing.sm,
		borderRadius: tokens.radius.input,
	},
	emptyMarker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
	dashed: { borderWidth: 1.5, borderStyle: "dashed", opacity: 0.6 },
})
