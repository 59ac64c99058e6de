import type { ReactElement } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"
import { type ColorName, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"

interface TypographyProps extends TextProps {
	variant?: keyof typeof tokens.text
	color?: ColorName
	centered?: boolean
}

export function Typography({
	variant = "body",
	color = "textPrimary",
	centered,
	style,
	...props
}: TypographyProps): ReactElement {
	const colors = useColors()
	return (
		<Text
			{...props}
			style={[
				styles.text,
				tokens.text[variant],
				{ color: colors[color] },
				centered && styles.centered,
				style,
			]}
		/>
	)
}

const styles = StyleSheet.create({
	text: { flexShrink: 1 },
	centered: { textAlign: "center" },
})
