import type { PropsWithChildren, ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import type { Resource } from "../../types/resources"
import { ConnectionBanner } from "./ConnectionBanner"

interface ScreenProps extends PropsWithChildren {
	header?: ReactElement
	/** The data whose age or failure the connection banner reports. */
	resource?: Resource<unknown>
	/** Stays above the keyboard and the home bar. */
	footer?: ReactNode
}

export function Screen({ header, resource, footer, children }: ScreenProps): ReactElement {
	const { background } = useColors()
	const insets = useSafeAreaInsets()
	return (
		// An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
		<KeyboardAvoidingView
			behavior="padding"
			style={[styles.screen, { backgroundColor: background }]}
		>
			{header ?? <View style={{ height: insets.top }} />}
			<ConnectionBanner resource={resource} />
			{children}
			{footer ? (
				<View
					style={[styles.footer, { paddingBottom: Math.max(insets.bottom, tokens.spacing.lg) }]}
				>
					{footer}
				</View>
			) : null}
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	footer: {
		gap: tokens.spacing.sm,
		paddingHorizontal: tokens.spacing.lg,
		paddingTop: tokens.spacing.sm,
	},
})
