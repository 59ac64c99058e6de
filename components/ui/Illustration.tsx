import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/icons"
import { type ColorVariant, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsCompact } from "../../hooks/useIsCompact"
import { Icon } from "./Icon"

export interface IllustrationProps {
	icon: IconName
	variant: ColorVariant
}

export function Illustration({ icon, variant }: IllustrationProps): ReactElement {
	const colors = useColors()
	const padding = useIsCompact() ? 18 : 30
	return (
		<View style={[styles.circle, { padding, backgroundColor: colors[`${variant}Background`] }]}>
			<View style={[styles.dot, styles.leftDot, { backgroundColor: colors.artworkYellow }]} />
			<View style={[styles.dot, styles.topDot, { backgroundColor: colors.artworkMint }]} />
			<View style={[styles.dot, styles.bottomDot, { backgroundColor: colors.artworkSky }]} />
			<View style={[styles.tile, { backgroundColor: colors.surface }]}>
				<Icon name={icon} color={variant} size={44} />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	circle: { borderRadius: tokens.radius.pill },
	tile: {
		width: 88,
		height: 88,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 28,
		boxShadow: tokens.shadow.raised,
	},
	dot: { position: "absolute", borderRadius: tokens.radius.pill },
	leftDot: { left: 0, top: 14, width: 16, height: 16 },
	topDot: { right: 4, top: 34, width: 10, height: 10 },
	bottomDot: { right: 2, bottom: 4, width: 18, height: 18 },
})
