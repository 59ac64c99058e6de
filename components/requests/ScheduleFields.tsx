import type { ReactElement } from "react"
import { type Control, useController, useWatch } from "react-hook-form"
import { clampDay } from "../../helpers/calendar"
import {
	addDays,
	formatRelativeDay,
	formatTimeOfDay,
	getLagosDay,
	getLagosInstant,
	getLagosTimeOfDay,
} from "../../helpers/dates"
import { getLatestEndDate, MAX_DAYS_AHEAD, type RequestFormValues } from "../../helpers/requestForm"
import { useToday } from "../../hooks/useClock"
import { Columns } from "../ui/Columns"
import { DateTimeField } from "../ui/DateTimeField"

const SUGGESTED_TIMES = { late_arrival: "09:00", early_pickup: "12:00" }

interface ScheduleFieldsProps {
	control: Control<RequestFormValues>
}

function buildDayPickerRange(
	day: string,
	minimumDay: string,
	maximumDay: string,
): Record<"initialValue" | "minimumDate" | "maximumDate", Date> {
	return {
		initialValue: getLagosInstant(clampDay(day, minimumDay, maximumDay), "12:00"),
		minimumDate: getLagosInstant(minimumDay, "00:00"),
		maximumDate: getLagosInstant(maximumDay, "23:59"),
	}
}

/** The date, and then the last day of an absence or the time of any other request. */
export function ScheduleFields({ control }: ScheduleFieldsProps): ReactElement {
	const today = useToday()
	const type = useWatch({ control, name: "type" })
	const date = useController({ control, name: "date", rules: { deps: ["endDate", "time"] } })
	const endDate = useController({ control, name: "endDate" })
	const time = useController({ control, name: "time" })
	const firstDay = date.field.value
	const lastDay = endDate.field.value
	const timeOfDay = time.field.value

	return (
		<Columns minimumWidth={136}>
			<DateTimeField
				mode="date"
				label="Date"
				error={date.fieldState.error?.message}
				valueText={formatRelativeDay(firstDay, today)}
				{...buildDayPickerRange(firstDay, today, addDays(today, MAX_DAYS_AHEAD))}
				onChange={(value) => date.field.onChange(getLagosDay(value))}
			/>
			{type === "absence" ? (
				<DateTimeField
					mode="date"
					label="Until"
					placeholder="Same day"
					error={endDate.fieldState.error?.message}
					valueText={lastDay && formatRelativeDay(lastDay, today)}
					{...buildDayPickerRange(lastDay, firstDay, getLatestEndDate(firstDay))}
					onChange={(value) =>
						endDate.field.onChange(getLagosDay(value) === firstDay ? "" : getLagosDay(value))
					}
				/>
			) : (
				<DateTimeField
					mode="time"
					label="Time"
					error={time.fieldState.error?.message}
					valueText={timeOfDay && formatTimeOfDay(timeOfDay)}
					initialValue={getLagosInstant(firstDay, timeOfDay || SUGGESTED_TIMES[type])}
					onChange={(value) => time.field.onChange(getLagosTimeOfDay(value))}
				/>
			)}
		</Columns>
	)
}
