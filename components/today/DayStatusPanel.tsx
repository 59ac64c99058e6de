import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { FadeIn, LayoutAnimationConfig } from "react-native-reanimated"
import type { DayStatus } from "../../helpers/attendance"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { IconTile } from "../ui/IconTile"
import { Typography } from "../ui/Typography"

// A longer label takes the smaller size, which usually keeps it on one line.
const MAX_LARGE_LABEL_LENGTH = 27

interface DayStatusPanelProps {
	status: DayStatus
}

/** Fades in when the status changes. Reanimated skips the fade under reduced motion. */
export function DayStatusPanel({ status }: DayStatusPanelProps): ReactElement {
	const { label, detail, icon, variant } = status
	const backgroundColor = useColors()[`${variant}Background`]
	const isEmphasized = variant !== "neutral"
	const emphasizedVariant = label.length > MAX_LARGE_LABEL_LENGTH ? "button" : "subheading"
	return (
		<LayoutAnimationConfig skipEntering>
			<Animated.View key={label} entering={FadeIn} style={[styles.panel, { backgroundColor }]}>
				<IconTile round solid={isEmphasized} icon={icon} variant={variant} size={38} />
				<View style={styles.text}>
					<Typography variant={isEmphasized ? emphasizedVariant : "bodyBold"} color={variant}>
						{label}
					</Typography>
					{detail ? (
						<Typography variant="secondary" color={variant}>
							{detail}
						</Typography>
					) : null}
				</View>
			</Animated.View>
		</LayoutAnimationConfig>
	)
}

const styles = StyleSheet.create({
	panel: {
		flexDirection: "row",
		alignItems: "center",
		gap: tokens.spacing.md,
		paddingHorizontal: tokens.spacing.md,
		paddingVertical: 10,
		borderRadius: tokens.radius.button,
	},
	text: { flex: 1 },
})
