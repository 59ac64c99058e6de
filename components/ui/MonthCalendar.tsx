import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { clampDay, getMonthEnd, getMonthStart, listMonthWeeks } from "../../helpers/calendar"
import { addMonths, parseDay } from "../../helpers/dates"
import type { Appearance } from "../../helpers/icons"
import { useToday } from "../../hooks/useClock"
import { CalendarDay } from "./CalendarDay"
import { IconButton } from "./IconButton"
import { Typography } from "./Typography"

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"]

interface MonthCalendarProps {
	selectedDay: string
	minimumDay: string
	maximumDay: string
	onSelect: (day: string) => void
	listMarkers?: (day: string) => Appearance[]
}

/** Shows the month of `selectedDay`. Changing the month selects a day in the new one. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
	const { selectedDay, minimumDay, maximumDay, onSelect, listMarkers } = props
	const today = useToday()
	const monthStart = getMonthStart(selectedDay)

	function shiftMonth(monthCount: number): void {
		onSelect(clampDay(addMonths(selectedDay, monthCount), minimumDay, maximumDay))
	}

	return (
		<View style={styles.calendar}>
			<View style={styles.row}>
				<IconButton
					icon="chevron-back"
					label="Previous month"
					disabled={monthStart <= minimumDay}
					onPress={() => shiftMonth(-1)}
				/>
				<Typography role="heading" variant="subheading" centered style={styles.cell}>
					{parseDay(monthStart).format("MMMM YYYY")}
				</Typography>
				<IconButton
					icon="chevron-forward"
					label="Next month"
					disabled={getMonthEnd(monthStart) >= maximumDay}
					onPress={() => shiftMonth(1)}
				/>
			</View>
			<View aria-hidden style={[styles.row, styles.weekdays]}>
				{WEEKDAY_INITIALS.map((initial, index) => (
					<Typography
						key={index}
						variant="caption"
						color="textSecondary"
						centered
						style={styles.cell}
					>
						{initial}
					</Typography>
				))}
			</View>
			{listMonthWeeks(monthStart).map((week) => (
				<View key={week[0]} style={styles.row}>
					{week.map((day) => (
						<View key={day} style={styles.cell}>
							{getMonthStart(day) === monthStart && (
								<CalendarDay
									day={day}
									today={today}
									markers={listMarkers?.(day) ?? []}
									selected={day === selectedDay}
									disabled={day < minimumDay || day > maximumDay}
									onPress={() => onSelect(day)}
								/>
							)}
						</View>
					))}
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	calendar: { alignSelf: "stretch" },
	row: { flexDirection: "row", alignItems: "center" },
	weekdays: { marginBottom: 6 },
	cell: { flex: 1 },
})
