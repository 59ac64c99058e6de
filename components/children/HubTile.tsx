import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Appearance } from "../../helpers/icons"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"

interface HubTileProps extends Appearance {
	summary: string
	onPress: () => void
}

export function HubTile({ label, icon, variant, summary, onPress }: HubTileProps): ReactElement {
	return (
		<Touchable aria-label={`${label}, ${summary}`} onPress={onPress} style={styles.tile}>
			<Card style={styles.tile}>
				<IconTile icon={icon} variant={variant} size={46} />
				<View>
					<Typography variant="subheading">{label}</Typography>
					<Typography variant="secondary" color="textSecondary">
						{summary}
					</Typography>
				</View>
			</Card>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	tile: { flexGrow: 1 },
})
