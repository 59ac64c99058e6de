import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/icons"
import { tokens } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
	icon: IconName
	label: string
	onPress: () => void
	disabled?: boolean
}

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps): ReactElement {
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={styles.button}
		>
			<Icon name={icon} color={disabled ? "border" : "textPrimary"} size={24} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		width: tokens.size.touchTarget,
		height: tokens.size.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
})
