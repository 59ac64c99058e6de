import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { type ColorName, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"

interface ArtworkCardProps extends ViewProps {
	color: ColorName
	highlight: "top" | "bottom"
}

export function ArtworkCard({ color, highlight, style, children }: ArtworkCardProps): ReactElement {
	const colors = useColors()
	return (
		<View style={[styles.card, { backgroundColor: colors[color] }, style]}>
			<View
				style={[styles.highlight, styles[highlight], { backgroundColor: colors.artworkHighlight }]}
			/>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		padding: 20,
		gap: tokens.spacing.xs,
		borderRadius: tokens.radius.card,
		overflow: "hidden",
	},
	highlight: {
		position: "absolute",
		right: -100,
		width: 220,
		height: 220,
		borderRadius: tokens.radius.pill,
	},
	top: { top: -120 },
	bottom: { bottom: -100 },
})
