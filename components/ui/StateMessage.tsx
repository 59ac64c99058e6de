import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Illustration, type IllustrationProps } from "./Illustration"
import { Typography } from "./Typography"

interface StateMessageProps extends IllustrationProps, PropsWithChildren {
	title: string
	message: string
}

/** An empty, error or offline state. `children` is its action. */
export function StateMessage({
	icon,
	variant,
	title,
	message,
	children,
}: StateMessageProps): ReactElement {
	return (
		<View style={styles.container}>
			<Illustration icon={icon} variant={variant} />
			<View style={styles.text}>
				<Typography role="heading" variant="heading" centered>
					{title}
				</Typography>
				<Typography color="textSecondary" centered>
					{message}
				</Typography>
			</View>
			{children ? <View style={styles.action}>{children}</View> : null}
		</View>
	)
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 20,
		padding: tokens.spacing.lg,
	},
	text: { maxWidth: 320, gap: tokens.spacing.sm },
	action: { minWidth: 180 },
})
