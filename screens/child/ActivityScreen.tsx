import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Card, RowCard } from "../../components/ui/Card"
import { Icon } from "../../components/ui/Icon"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { MonthCalendar } from "../../components/ui/MonthCalendar"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { Timeline, type TimelineStep } from "../../components/ui/Timeline"
import { Typography } from "../../components/ui/Typography"
import {
	EVENT_APPEARANCES,
	EVENT_TYPES,
	getEarliestActivityDay,
	groupEventsByDay,
	isHandover,
} from "../../helpers/attendance"
import { getMonthEnd, getMonthStart } from "../../helpers/calendar"
import { formatLagosTime, formatLongDay } from "../../helpers/dates"
import type { Appearance } from "../../helpers/icons"
import { tokens } from "../../helpers/theme"
import { useToday } from "../../hooks/useClock"
import { useEvents } from "../../hooks/useEvents"
import type { EventResponse } from "../../types/api.generated"
import type { ChildScreenProps } from "./withChild"

function buildEventStep(event: EventResponse): TimelineStep {
	const { icon, variant, pastTense } = EVENT_APPEARANCES[event.type]
	const detail = event.adultName
		? `${isHandover(event) ? "by" : "with"} ${event.adultName}`
		: undefined
	return { icon, variant, label: pastTense, detail, time: formatLagosTime(event.at) }
}

export function ActivityScreen({ route, child }: ChildScreenProps<"Activity">): ReactElement {
	const today = useToday()
	const [selectedDay, setSelectedDay] = useState(route.params.day ?? today)
	const events = useEvents(child.id, getMonthStart(selectedDay), getMonthEnd(selectedDay))
	const eventsByDay = groupEventsByDay(events.data ?? [])
	const selectedEvents = eventsByDay.get(selectedDay)

	function listMarkers(day: string): Appearance[] {
		const types = new Set(eventsByDay.get(day)?.map((event) => event.type))
		return [...types].map((type) => EVENT_APPEARANCES[type])
	}

	return (
		<Screen
			header={
				<Header title="Activity">
					<ChildSwitcher child={child} />
				</Header>
			}
			resource={events}
		>
			<ScrollBody onRefresh={events.refresh}>
				<Card style={styles.calendar}>
					<MonthCalendar
						selectedDay={selectedDay}
						minimumDay={getEarliestActivityDay(today)}
						maximumDay={today}
						onSelect={setSelectedDay}
						listMarkers={listMarkers}
					/>
					<View aria-hidden style={styles.legend}>
						{EVENT_TYPES.map((type) => (
							<View key={type} style={styles.legendItem}>
								<Icon name="ellipse" color={EVENT_APPEARANCES[type].variant} size={8} />
								<Typography variant="caption" color="textSecondary">
									{EVENT_APPEARANCES[type].label}
								</Typography>
							</View>
						))}
					</View>
				</Card>
				<SectionTitle title={formatLongDay(selectedDay, today)} />
				{!events.data && <ResourcePlaceholder inline resource={events} name="This month" />}
				{events.data && !selectedEvents && (
					<RowCard>
						<ListRow
							leading={<IconTile round icon="time" variant="neutral" />}
							titleColor="textSecondary"
							title={selectedDay === today ? "No activity yet today." : "No activity on this day."}
						/>
					</RowCard>
				)}
				{selectedEvents && <Timeline steps={selectedEvents.map(buildEventStep)} />}
			</ScrollBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	calendar: {
		paddingHorizontal: tokens.spacing.sm,
		paddingTop: tokens.spacing.xs,
		gap: tokens.spacing.xs,
	},
	legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 10 },
	legendItem: { flexDirection: "row", alignItems: "center", gap: tokens.spacing.xs },
})
