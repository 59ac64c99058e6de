import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import type { IconName } from "../../helpers/icons"
import { type ColorName, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsOnline } from "../../hooks/useIsOnline"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"
import { Typography } from "./Typography"

export type ButtonVariant = "primary" | "secondary" | "danger" | "link" | "dangerLink"

const BUTTON_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
	primary: { text: "onPrimary", fill: "primary" },
	secondary: { text: "brand", fill: "brandBackground" },
	danger: { text: "surface", fill: "danger" },
	link: { text: "primary" },
	dangerLink: { text: "danger" },
}

interface ButtonProps {
	label: string
	onPress: () => void
	variant?: ButtonVariant
	icon?: IconName
	/** Replaces `label` for screen readers, where the label alone is ambiguous. */
	spokenLabel?: string
	small?: boolean
	disabled?: boolean
	busy?: boolean
}

export function Button(props: ButtonProps): ReactElement {
	const { label, onPress, variant = "primary", icon, spokenLabel, small, disabled, busy } = props
	const colors = useColors()
	const { text, fill } = BUTTON_COLORS[variant]
	const textColor = disabled ? "textSecondary" : text
	const backgroundColor = fill && colors[disabled ? "border" : fill]
	return (
		<Touchable
			aria-label={spokenLabel ?? label}
			aria-busy={busy}
			disabled={disabled || busy}
			onPress={() => onPress()}
			style={[styles.button, small && styles.small, fill && styles.filled, { backgroundColor }]}
		>
			{busy && <ActivityIndicator color={colors[textColor]} />}
			{icon && !busy && <Icon name={icon} color={textColor} size={small ? 18 : 20} />}
			<Typography variant={small ? "label" : "button"} color={textColor} centered>
				{label}
			</Typography>
		</Touchable>
	)
}

/** A button that writes to the server, and is therefore disabled while offline. */
export function SubmitButton(props: ButtonProps): ReactElement {
	const isOnline = useIsOnline()
	return <Button {...props} disabled={props.disabled || !isOnline} />
}

const styles = StyleSheet.create({
	button: {
		minHeight: tokens.size.control,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: tokens.spacing.sm,
		paddingVertical: tokens.spacing.sm,
		borderRadius: tokens.radius.button,
	},
	small: { minHeight: tokens.size.touchTarget },
	filled: { paddingHorizontal: tokens.spacing.md },
})
