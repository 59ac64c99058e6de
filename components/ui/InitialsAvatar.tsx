import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatInitials } from "../../helpers/text"
import { type ColorVariant, tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Typography } from "./Typography"

interface InitialsAvatarProps {
	fullName: string
	variant: ColorVariant
	size: number
}

export function InitialsAvatar({ fullName, variant, size }: InitialsAvatarProps): ReactElement {
	const backgroundColor = useColors()[`${variant}Background`]
	return (
		<View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
			<Typography
				variant="subheading"
				color={variant}
				allowFontScaling={false}
				style={{ fontSize: size * 0.37, lineHeight: size * 0.55 }}
			>
				{formatInitials(fullName)}
			</Typography>
		</View>
	)
}

const styles = StyleSheet.create({
	avatar: { alignItems: "center", justifyContent: "center", borderRadius: tokens.radius.pill },
})
