import { Image, type ImageSource } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { IconTile } from "../ui/IconTile"

interface PortraitProps {
	source: ImageSource | undefined
	label: string
	size: number
}

/** A photo over a silhouette, which shows while the photo is loading or missing. */
export function Portrait({ source, label, size }: PortraitProps): ReactElement {
	return (
		<View>
			<IconTile icon="person" variant="accent" size={size} />
			{source && (
				<Image
					source={source}
					accessibilityLabel={label}
					style={[StyleSheet.absoluteFill, { borderRadius: size / 4 }]}
				/>
			)}
		</View>
	)
}
