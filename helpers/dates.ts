import type { Dayjs } from "dayjs"
import { dayjs } from "../lib/dayjs"

// A "day" is a Lagos date as YYYY-MM-DD, and a "time of day" is a Lagos time as HH:mm.

type Instant = string | number | Date

export const LAGOS_TIME_ZONE = "Africa/Lagos"
// Lagos has no daylight saving time.
const LAGOS_OFFSET_HOURS = 1
const DAY_FORMAT = "YYYY-MM-DD"

/** Formats `instant` as a clock in Lagos shows it, whatever the phone's time zone. */
export function formatInstant(instant: Instant, template: string): string {
	return dayjs.utc(instant).add(LAGOS_OFFSET_HOURS, "hour").format(template)
}

export function getLagosDay(instant: Instant): string {
	return formatInstant(instant, DAY_FORMAT)
}

export function getLagosTimeOfDay(instant: Instant): string {
	return formatInstant(instant, "HH:mm")
}

export function getLagosInstant(day: string, timeOfDay: string): Date {
	return dayjs.utc(`${day}T${timeOfDay}`).subtract(LAGOS_OFFSET_HOURS, "hour").toDate()
}

export function formatLagosTime(instant: Instant): string {
	return formatInstant(instant, "h:mm A")
}

export function formatTimeOfDay(timeOfDay: string): string {
	return formatLagosTime(getLagosInstant("2000-01-01", timeOfDay))
}

export function parseDay(day: string): Dayjs {
	return dayjs.utc(day)
}

export function addDays(day: string, dayCount: number): string {
	return parseDay(day).add(dayCount, "day").format(DAY_FORMAT)
}

export function addMonths(day: string, monthCount: number): string {
	return parseDay(day).add(monthCount, "month").format(DAY_FORMAT)
}

function isSameYear(day: string, today: string): boolean {
	return parseDay(day).year() === parseDay(today).year()
}

/** "Thursday, 14 January", with the year when it is not the year of `today`. */
export function formatLongDay(day: string, today: string): string {
	return parseDay(day).format(isSameYear(day, today) ? "dddd, D MMMM" : "dddd, D MMMM YYYY")
}

/** "Today", "Tomorrow", "Yesterday", "Fri 8 Jan" or "9 Dec 2026". */
export function formatRelativeDay(day: string, today: string): string {
	if (day === today) return "Today"
	if (day === addDays(today, 1)) return "Tomorrow"
	if (day === addDays(today, -1)) return "Yesterday"
	return parseDay(day).format(isSameYear(day, today) ? "ddd D MMM" : "D MMM YYYY")
}

function formatDayAndMonth(day: string, today: string): string {
	return parseDay(day).format(isSameYear(day, today) ? "D MMM" : "D MMM YYYY")
}

/** "1:52 PM" today, otherwise "13 Jan, 1:52 PM". */
export function formatTimestamp(instant: Instant, today: string): string {
	const day = getLagosDay(instant)
	const time = formatLagosTime(instant)
	return day === today ? time : `${formatDayAndMonth(day, today)}, ${time}`
}

/** "1:05 PM" today, "Mon" within a week, otherwise "4 Jan". */
export function formatListTimestamp(instant: Instant, today: string): string {
	const day = getLagosDay(instant)
	if (day === today) return formatLagosTime(instant)
	return day > addDays(today, -7) ? parseDay(day).format("ddd") : formatDayAndMonth(day, today)
}

/** "0:42" */
export function formatCountdown(secondCount: number): string {
	return dayjs.utc(secondCount * 1000).format("m:ss")
}
