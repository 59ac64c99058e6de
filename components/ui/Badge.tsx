import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/icons"
import { type ColorVariant, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Icon } from "./Icon"
import { Typography } from "./Typography"

interface BadgeProps {
	label: string
	variant: ColorVariant
	icon?: IconName
}

export function Badge({ label, variant, icon }: BadgeProps): ReactElement {
	const backgroundColor = useColors()[`${variant}Background`]
	return (
		<View style={[styles.badge, { backgroundColor }]}>
			{icon && <Icon name={icon} color={variant} size={14} />}
			<Typography variant="caption" color={variant}>
				{label}
			</Typography>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		flexShrink: 1,
		maxWidth: "100%",
		alignItems: "center",
		gap: tokens.spacing.xs,
		paddingHorizontal: 10,
		paddingVertical: tokens.spacing.xs,
		borderRadius: 12,
	},
})
