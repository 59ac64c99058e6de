import type { ReactElement, ReactNode } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Field, type FieldProps, InputFrame } from "./Field"
import { Touchable } from "./Touchable"
import { Typography } from "./Typography"

interface ButtonFieldProps extends FieldProps {
	valueText: string | undefined
	placeholder?: string
	leading?: ReactNode
	trailing?: ReactNode
	onPress: () => void
	/** An invisible native control that takes the field's touches and its accessibility role. */
	overlay?: ReactElement
}

/** A field whose value is chosen in a picker. */
export function ButtonField(props: ButtonFieldProps): ReactElement {
	const {
		label,
		error,
		valueText,
		placeholder = "Choose",
		leading,
		trailing,
		onPress,
		overlay,
	} = props

	function openPicker(): void {
		Keyboard.dismiss()
		onPress()
	}

	return (
		<Field label={label} error={error}>
			<View>
				<Touchable
					aria-hidden={Boolean(overlay)}
					aria-label={`${label}: ${valueText || placeholder}`}
					onPress={openPicker}
				>
					<InputFrame invalid={Boolean(error)}>
						<View style={styles.content}>
							{leading}
							<Typography color={valueText ? "textPrimary" : "textSecondary"} style={styles.value}>
								{valueText || placeholder}
							</Typography>
							{trailing}
						</View>
					</InputFrame>
				</Touchable>
				{overlay}
			</View>
		</Field>
	)
}

const styles = StyleSheet.create({
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 14,
		paddingVertical: tokens.spacing.sm,
	},
	value: { flex: 1 },
})
