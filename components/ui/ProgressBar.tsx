import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { type ColorVariant, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"

interface ProgressBarProps {
	label: string
	/** From 0 to 1. */
	fraction: number
	variant: ColorVariant
}

export function ProgressBar({ label, fraction, variant }: ProgressBarProps): ReactElement {
	const colors = useColors()
	const percent = Math.round(Math.min(fraction, 1) * 100)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.bar, { backgroundColor: colors.border }]}
		>
			<View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[variant] }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	bar: { height: 10, borderRadius: tokens.radius.pill },
})
