import type { ChildResponse, EventResponse, EventType } from "../types/api.generated"
import { addMonths, formatLagosTime, formatTimeOfDay, getLagosDay } from "./dates"
import type { Appearance } from "./icons"
import { joinDetails } from "./text"

export const EVENT_TYPES: EventType[] = ["dropoff", "arrival", "departure", "pickup"]

export const EVENT_APPEARANCES: Record<EventType, Appearance & { pastTense: string }> = {
	dropoff: { label: "Drop-off", pastTense: "Dropped off", icon: "car", variant: "info" },
	arrival: { label: "Arrival", pastTense: "Arrived", icon: "checkmark", variant: "success" },
	departure: { label: "Departure", pastTense: "Left school", icon: "walk", variant: "warning" },
	pickup: { label: "Pickup", pastTense: "Picked up", icon: "people", variant: "accent" },
}

export interface DayStatus extends Appearance {
	detail?: string
	isArrivalMissed?: boolean
}

export function getEarliestActivityDay(today: string): string {
	return addMonths(today, -12)
}

export function groupEventsByDay(events: EventResponse[]): Map<string, EventResponse[]> {
	const eventsByDay = new Map<string, EventResponse[]>()
	for (const event of events) {
		const day = getLagosDay(event.at)
		eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event])
	}
	return eventsByDay
}

export function describeDayStatus(child: ChildResponse): DayStatus {
	const latestEvent = child.todayEvents.at(-1)
	if (latestEvent) return describeLatestEvent(latestEvent, child.todayEvents.at(-2))
	if (child.missedArrivalDeadline) {
		return {
			label: `No arrival recorded by ${formatTimeOfDay(child.missedArrivalDeadline)}`,
			icon: "alert",
			variant: "danger",
			isArrivalMissed: true,
		}
	}
	if (child.hasApprovedAbsence) {
		return {
			label: "Absent today",
			detail: "Approved by the school",
			icon: "home",
			variant: "info",
		}
	}
	return { label: "No activity yet today.", icon: "time", variant: "neutral" }
}

export function isHandover(event: EventResponse): boolean {
	return event.type === "dropoff" || event.type === "pickup"
}

function describeAdult(event: EventResponse): string | undefined {
	if (!isHandover(event) || !event.adultName) return undefined
	return `${EVENT_APPEARANCES[event.type].pastTense} by ${event.adultName}`
}

function describeLatestEvent(event: EventResponse, previousEvent?: EventResponse): DayStatus {
	const { icon, variant, pastTense } = EVENT_APPEARANCES[event.type]
	const time = formatLagosTime(event.at)
	const adultLabel = describeAdult(event)
	if (adultLabel) {
		return { icon, variant, label: adultLabel, detail: joinDetails(time, event.adultRelation) }
	}
	const handoverType = event.type === "arrival" ? "dropoff" : "pickup"
	const detail = previousEvent?.type === handoverType ? describeAdult(previousEvent) : undefined
	return { icon, variant, label: `${pastTense} ${time}`, detail }
}
