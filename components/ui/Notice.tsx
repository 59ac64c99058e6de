import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useSpokenMessage } from "../../hooks/useSpokenMessage"
import { Icon } from "./Icon"
import { Typography } from "./Typography"

const NOTICE_ICONS = {
	info: "information-circle",
	success: "checkmark-circle",
	warning: "warning",
	danger: "alert-circle",
} as const

interface NoticeProps extends PropsWithChildren {
	variant: keyof typeof NOTICE_ICONS
	/** Nothing is rendered without a message. */
	message: string | undefined
}

export function Notice({ variant, message, children }: NoticeProps): ReactElement | null {
	const backgroundColor = useColors()[`${variant}Background`]
	useSpokenMessage(variant === "info" ? undefined : message)
	if (!message) return null
	return (
		<View style={[styles.notice, { backgroundColor }]}>
			<Icon name={NOTICE_ICONS[variant]} color={variant} />
			<View style={styles.content}>
				<Typography variant="label" color={variant}>
					{message}
				</Typography>
				{children ? <View style={styles.action}>{children}</View> : null}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		gap: 10,
		paddingHorizontal: 14,
		paddingVertical: tokens.spacing.md,
		borderRadius: tokens.radius.input,
	},
	content: { flex: 1 },
	action: {
		alignItems: "flex-start",
		marginTop: -tokens.spacing.xs,
		marginBottom: -tokens.spacing.md,
	},
})
