import { useNavigation } from "@react-navigation/native"
import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsCompact } from "../../hooks/useIsCompact"
import { IconButton } from "../ui/IconButton"
import { Typography } from "../ui/Typography"

// The header does not scroll, so it must leave room for the content at the largest text sizes.
const MAX_FONT_SCALE = 1.4

interface HeaderProps extends PropsWithChildren {
	title: string
	detail?: string
	/** A tab's header has a larger title and no back button. */
	isTab?: boolean
}

export function Header({ title, detail, isTab, children }: HeaderProps): ReactElement {
	const colors = useColors()
	const insets = useSafeAreaInsets()
	const navigation = useNavigation()
	const stackVariant = useIsCompact() ? "subheading" : "heading"
	return (
		<View
			style={[
				styles.header,
				{ paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
			]}
		>
			<View style={styles.row}>
				{!isTab && (
					<View style={styles.back}>
						<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
					</View>
				)}
				<Typography
					role="heading"
					variant={isTab ? "title" : stackVariant}
					color={isTab ? "primary" : "textPrimary"}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					style={styles.title}
				>
					{title}
				</Typography>
				<View style={styles.accessory}>
					{detail ? (
						<Typography
							variant="label"
							color="textSecondary"
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							style={styles.detail}
						>
							{detail}
						</Typography>
					) : null}
					{children}
				</View>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	header: { borderBottomWidth: 1 },
	row: {
		minHeight: 64,
		flexDirection: "row",
		alignItems: "center",
		gap: tokens.spacing.sm,
		paddingHorizontal: tokens.spacing.lg,
		paddingVertical: tokens.spacing.sm,
	},
	back: { marginLeft: -tokens.spacing.lg, marginRight: -tokens.spacing.md },
	title: { flex: 1 },
	accessory: { maxWidth: "52%" },
	detail: { textAlign: "right" },
})
