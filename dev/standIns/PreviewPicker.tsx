import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { IconButton } from "../../components/ui/IconButton"
import { MonthCalendar } from "../../components/ui/MonthCalendar"
import { Typography } from "../../components/ui/Typography"
import { formatInstant, getLagosDay, getLagosInstant } from "../../helpers/dates"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import type { DateTimePickerProps } from "../../services/device/dateTimePicker"

const TIME_PARTS = [
	{ name: "hour", template: "h", stepMinutes: 60 },
	{ name: "minutes", template: "mm", stepMinutes: 5 },
	{ name: "half of the day", template: "A", stepMinutes: 12 * 60 },
]

export function PreviewPicker(props: DateTimePickerProps): ReactElement {
	const { mode, value, minimumDate = value, maximumDate = value, onSelect } = props
	const backgroundColor = useColors().brandBackground

	if (mode === "date") {
		return (
			<MonthCalendar
				selectedDay={getLagosDay(value)}
				minimumDay={getLagosDay(minimumDate)}
				maximumDay={getLagosDay(maximumDate)}
				onSelect={(day) => onSelect(getLagosInstant(day, "12:00"))}
			/>
		)
	}

	function addMinutes(minuteCount: number): void {
		onSelect(new Date(value.getTime() + minuteCount * 60_000))
	}

	return (
		<View style={styles.parts}>
			{TIME_PARTS.map(({ name, template, stepMinutes }) => (
				<View key={name} style={styles.part}>
					<IconButton
						icon="chevron-up"
						label={`Later ${name}`}
						onPress={() => addMinutes(stepMinutes)}
					/>
					<Typography
						variant="title"
						color="brand"
						centered
						style={[styles.value, { backgroundColor }]}
					>
						{formatInstant(value, template)}
					</Typography>
					<IconButton
						icon="chevron-down"
						label={`Earlier ${name}`}
						onPress={() => addMinutes(-stepMinutes)}
					/>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	parts: { flexDirection: "row", gap: tokens.spacing.md },
	part: { alignItems: "center" },
	value: { width: 80, paddingVertical: tokens.spacing.lg, borderRadius: tokens.radius.button },
})
