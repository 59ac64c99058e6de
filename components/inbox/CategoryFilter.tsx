import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { INBOX_FILTERS, type InboxFilter } from "../../helpers/inbox"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"

interface CategoryFilterProps {
	value: InboxFilter
	onChange: (filter: InboxFilter) => void
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactElement {
	const colors = useColors()
	const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary }
	const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border }
	return (
		<View role="radiogroup">
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.chips}
			>
				{INBOX_FILTERS.map((filter) => (
					<Touchable
						key={filter.label}
						role="radio"
						aria-checked={filter === value}
						onPress={() => onChange(filter)}
						style={styles.target}
					>
						<View style={[styles.chip, filter === value ? selectedStyle : unselectedStyle]}>
							<Typography variant="label" color={filter === value ? "onPrimary" : "textPrimary"}>
								{filter.label}
							</Typography>
						</View>
					</Touchable>
				))}
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	chips: {
		gap: tokens.spacing.sm,
		paddingHorizontal: tokens.spacing.lg,
		paddingTop: tokens.spacing.md,
	},
	target: { minHeight: tokens.size.touchTarget, justifyContent: "center" },
	chip: {
		paddingHorizontal: 15,
		paddingVertical: tokens.spacing.sm,
		borderWidth: 1,
		borderRadius: tokens.radius.pill,
	},
})
