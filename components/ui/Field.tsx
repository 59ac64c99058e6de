import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useSpokenMessage } from "../../hooks/useSpokenMessage"
import { Typography } from "./Typography"

export interface FieldProps {
	label: string
	hint?: string
	error?: string
}

/** A control with its label above, and its error or hint below. */
export function Field({
	label,
	hint,
	error,
	children,
}: PropsWithChildren<FieldProps>): ReactElement {
	return (
		<View style={styles.field}>
			<Typography variant="label" style={styles.text}>
				{label}
			</Typography>
			{children}
			{error ? (
				<View style={styles.text}>
					<FieldError message={error} />
				</View>
			) : null}
			{hint && !error ? (
				<Typography variant="secondary" color="textSecondary" style={styles.text}>
					{hint}
				</Typography>
			) : null}
		</View>
	)
}

interface FieldErrorProps {
	message: string | undefined
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
	useSpokenMessage(message)
	if (!message) return null
	return (
		<Typography variant="label" color="danger">
			{message}
		</Typography>
	)
}

interface InputFrameProps extends PropsWithChildren {
	focused?: boolean
	invalid?: boolean
}

export function InputFrame({ focused, invalid, children }: InputFrameProps): ReactElement {
	const colors = useColors()
	const validColor = focused ? colors.info : colors.inputBorder
	const borderColor = invalid ? colors.danger : validColor
	return (
		<View
			style={[
				styles.frame,
				(focused || invalid) && styles.emphasized,
				{ borderColor, backgroundColor: colors.surface },
			]}
		>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	text: { paddingHorizontal: tokens.spacing.xs },
	frame: {
		minHeight: tokens.size.control,
		flexDirection: "row",
		alignItems: "center",
		padding: 1,
		borderWidth: 1,
		borderRadius: tokens.radius.input,
	},
	// The padding gives way to the thicker border, so that the content does not move.
	emphasized: { padding: 0, borderWidth: 2 },
})
