import { addDays, addMonths, parseDay } from "./dates"

const DAYS_PER_WEEK = 7

export function getMonthStart(day: string): string {
	return `${day.slice(0, 7)}-01`
}

export function getMonthEnd(day: string): string {
	return addDays(addMonths(getMonthStart(day), 1), -1)
}

export function getWeekStart(day: string): string {
	const daysSinceMonday = (parseDay(day).day() + 6) % DAYS_PER_WEEK
	return addDays(day, -daysSinceMonday)
}

/** The days from Monday to Sunday of the week that contains `day`. */
export function listWeekDays(day: string): string[] {
	const monday = getWeekStart(day)
	return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index))
}

/** The whole weeks that cover the month of `day`. */
export function listMonthWeeks(day: string): string[][] {
	const monthStart = getMonthStart(day)
	const weeks = Array.from({ length: 6 }, (_, index) =>
		listWeekDays(addDays(monthStart, index * DAYS_PER_WEEK)),
	)
	return weeks.filter((week) => week.some((weekDay) => getMonthStart(weekDay) === monthStart))
}

export function clampDay(day: string, minimumDay: string, maximumDay: string): string {
	if (day < minimumDay) return minimumDay
	return day > maximumDay ? maximumDay : day
}
