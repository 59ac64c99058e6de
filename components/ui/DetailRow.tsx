import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Typography } from "./Typography"

interface DetailRowProps {
	label: string
	value: string | ReactElement | null
	/** Puts the value on its own line, for a sentence or more. */
	stacked?: boolean
}

export function DetailRow({ label, value, stacked }: DetailRowProps): ReactElement {
	return (
		<View accessible style={[styles.row, !stacked && styles.inline]}>
			<Typography color="textSecondary">{label}</Typography>
			{value === null && <Typography color="textSecondary">Not recorded</Typography>}
			{typeof value === "string" ? (
				<Typography selectable variant={stacked ? "body" : "bodyBold"}>
					{value}
				</Typography>
			) : (
				value
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { paddingVertical: 13, rowGap: 2 },
	inline: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: tokens.spacing.lg,
	},
})
