import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/icons"
import type { ColorVariant } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Icon } from "./Icon"

interface IconTileProps {
	icon: IconName
	variant: ColorVariant
	size?: number
	round?: boolean
	solid?: boolean
}

export function IconTile({ icon, variant, size = 40, round, solid }: IconTileProps): ReactElement {
	const colors = useColors()
	const backgroundColor = solid ? colors[variant] : colors[`${variant}Background`]
	const borderRadius = round ? size / 2 : size / 3
	return (
		<View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
			<Icon name={icon} color={solid ? "surface" : variant} size={Math.round(size * 0.52)} />
		</View>
	)
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
})
