import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatLongDay, parseDay } from "../../helpers/dates"
import type { Appearance } from "../../helpers/icons"
import { type ColorName, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Touchable } from "./Touchable"
import { Typography } from "./Typography"

interface CalendarDayProps {
	day: string
	today: string
	markers: Appearance[]
	selected: boolean
	disabled: boolean
	onPress: () => void
}

function getNumberColor({ day, today, selected, disabled }: CalendarDayProps): ColorName {
	if (selected) return "onPrimary"
	if (disabled) return "inputBorder"
	return day === today ? "primary" : "textPrimary"
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
	const { day, today, markers, selected, disabled, onPress } = props
	const colors = useColors()
	const label = [formatLongDay(day, today), ...markers.map((marker) => marker.label)].join(", ")
	return (
		<Touchable
			aria-label={label}
			aria-selected={selected}
			disabled={disabled}
			onPress={onPress}
			style={styles.day}
		>
			<View
				style={[
					styles.circle,
					day === today && { borderColor: colors.primary },
					selected && { backgroundColor: colors.primary },
				]}
			>
				<Typography
					variant={disabled ? "body" : "bodyBold"}
					color={getNumberColor(props)}
					maxFontSizeMultiplier={1.4}
				>
					{parseDay(day).date()}
				</Typography>
			</View>
			<View style={styles.markers}>
				{markers.map((marker) => (
					<View
						key={marker.label}
						style={[styles.marker, { backgroundColor: colors[marker.variant] }]}
					/>
				))}
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	day: { height: tokens.size.touchTarget, alignItems: "center", gap: 2 },
	circle: {
		width: 36,
		height: 36,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 2,
		borderColor: "transparent",
		borderRadius: 18,
	},
	markers: { flexDirection: "row", gap: 2 },
	marker: { width: 6, height: 6, borderRadius: 3 },
})
