import { type ComponentType, type ReactElement, useState } from "react"
import { StyleSheet, TextInput, type TextInputProps } from "react-native"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Field, type FieldProps, InputFrame } from "./Field"
import { Typography } from "./Typography"

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onFocus" | "onBlur"> {
	prefix?: string
	/** A sheet needs its own input component to stay above the keyboard. */
	Input?: ComponentType<TextInputProps>
}

export function TextField({
	label,
	hint,
	error,
	prefix,
	Input = TextInput,
	...inputProps
}: TextFieldProps): ReactElement {
	const colors = useColors()
	const [isFocused, setIsFocused] = useState(false)
	return (
		<Field label={label} hint={hint} error={error}>
			<InputFrame focused={isFocused} invalid={Boolean(error)}>
				{prefix ? (
					<Typography variant="subheading" style={[styles.prefix, { borderColor: colors.border }]}>
						{prefix}
					</Typography>
				) : null}
				<Input
					{...inputProps}
					aria-label={label}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					placeholderTextColor={colors.textSecondary}
					cursorColor={colors.primary}
					style={[
						styles.input,
						Boolean(prefix) && styles.number,
						inputProps.multiline && styles.multiline,
						{ color: colors.textPrimary },
					]}
				/>
			</InputFrame>
		</Field>
	)
}

const styles = StyleSheet.create({
	prefix: { flexShrink: 0, paddingLeft: 14, paddingRight: tokens.spacing.md, borderRightWidth: 1 },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		paddingHorizontal: 14,
		paddingVertical: tokens.spacing.md,
		fontFamily: tokens.fonts.regular,
		fontSize: tokens.text.body.fontSize,
	},
	number: { fontFamily: tokens.fonts.bold, fontSize: tokens.text.subheading.fontSize },
	multiline: { minHeight: 112, maxHeight: 180, textAlignVertical: "top" },
})
