import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Typography } from "../ui/Typography"

interface ProfileHeadingProps extends PropsWithChildren {
	name: string
	detail: string
}

/** A person's name under their picture, which is `children`. */
export function ProfileHeading({ name, detail, children }: ProfileHeadingProps): ReactElement {
	return (
		<View style={styles.heading}>
			{children}
			<View>
				<Typography variant="heading" centered>
					{name}
				</Typography>
				<Typography variant="secondary" color="textSecondary" centered>
					{detail}
				</Typography>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", gap: tokens.spacing.sm, paddingVertical: tokens.spacing.xs },
})
