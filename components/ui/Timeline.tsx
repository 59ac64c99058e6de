import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Appearance } from "../../helpers/icons"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Card } from "./Card"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"
import { Typography } from "./Typography"

const MARKER_SIZE = 36

export interface TimelineStep extends Appearance {
	detail?: string
	time?: string
}

interface TimelineProps {
	steps: TimelineStep[]
}

export function Timeline({ steps }: TimelineProps): ReactElement {
	const connectorStyle = [styles.connector, { backgroundColor: useColors().border }]
	return (
		<Card style={styles.card}>
			{steps.map(({ icon, variant, label, detail, time }, index) => (
				<View accessible key={index}>
					{index > 0 && <View style={[connectorStyle, styles.above]} />}
					{index < steps.length - 1 && <View style={[connectorStyle, styles.below]} />}
					<ListRow
						leading={<IconTile round icon={icon} variant={variant} size={MARKER_SIZE} />}
						title={label}
						subtitle={detail}
						trailing={
							time ? (
								<Typography variant="label" color="textSecondary">
									{time}
								</Typography>
							) : null
						}
					/>
				</View>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: tokens.spacing.xs },
	connector: { position: "absolute", left: MARKER_SIZE / 2 - 1, width: 2, height: "50%" },
	above: { top: 0 },
	below: { bottom: 0 },
})
