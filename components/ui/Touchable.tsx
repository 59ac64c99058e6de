import type { ReactElement } from "react"
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native"
import { tokens } from "../../helpers/theme"

interface TouchableProps extends PressableProps {
	style?: StyleProp<ViewStyle>
}

/** A Pressable that is a button by default, and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
	return (
		<Pressable
			role="button"
			{...props}
			style={({ pressed }) => [style, pressed && styles.pressed]}
		/>
	)
}

const styles = StyleSheet.create({
	pressed: { opacity: tokens.pressedOpacity },
})
