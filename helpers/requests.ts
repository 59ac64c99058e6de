import type { RequestResponse, RequestStatus, RequestType } from "../types/api.generated"
import { formatRelativeDay, formatTimeOfDay } from "./dates"
import type { Appearance } from "./icons"
import { joinDetails } from "./text"

export const REQUEST_TYPE_APPEARANCES: Record<RequestType, Appearance> = {
	absence: { label: "Absence", icon: "home", variant: "info" },
	late_arrival: { label: "Late arrival", icon: "alarm", variant: "warning" },
	early_pickup: { label: "Early pickup", icon: "exit", variant: "accent" },
}

export const REQUEST_STATUS_APPEARANCES: Record<RequestStatus, Appearance> = {
	pending: { label: "Pending", icon: "time", variant: "warning" },
	approved: { label: "Approved", icon: "checkmark", variant: "success" },
	declined: { label: "Declined", icon: "close", variant: "danger" },
	cancelled: { label: "Cancelled", icon: "remove", variant: "neutral" },
}

export function formatRequestSchedule(request: RequestResponse, today: string): string {
	const firstDay = formatRelativeDay(request.date, today)
	if (request.endDate) return `${firstDay} to ${formatRelativeDay(request.endDate, today)}`
	return joinDetails(firstDay, request.time && formatTimeOfDay(request.time))
}

export function isUpcomingRequest(request: RequestResponse, today: string): boolean {
	return (request.endDate ?? request.date) >= today
}

export function needsAnotherGuardian(request: RequestResponse, today: string): boolean {
	const isOpen = request.status === "pending" || request.status === "approved"
	return request.guardianRemoved && isOpen && isUpcomingRequest(request, today)
}
