import type Ionicons from "@expo/vector-icons/Ionicons"
import type { ColorVariant } from "./theme"

export type IconName = keyof typeof Ionicons.glyphMap

/** How one value of an enumeration is shown. */
export interface Appearance {
	label: string
	icon: IconName
	variant: ColorVariant
}
