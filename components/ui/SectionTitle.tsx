import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Typography } from "./Typography"

interface SectionTitleProps {
	title: string
	detail?: string
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactElement {
	return (
		<View style={styles.row}>
			<Typography role="heading" variant="label" color="textSecondary">
				{title}
			</Typography>
			{detail ? (
				<Typography variant="label" color="textSecondary">
					{detail}
				</Typography>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		justifyContent: "space-between",
		gap: tokens.spacing.md,
		paddingHorizontal: tokens.spacing.sm,
		paddingTop: tokens.spacing.xs,
		marginBottom: -tokens.spacing.xs,
	},
})
