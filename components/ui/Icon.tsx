import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"
import type { IconName } from "../../helpers/icons"
import type { ColorName } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"

interface IconProps {
	name: IconName
	color?: ColorName
	size?: number
}

export function Icon({ name, color = "textSecondary", size = 20 }: IconProps): ReactElement {
	return <Ionicons aria-hidden name={name} color={useColors()[color]} size={size} />
}
