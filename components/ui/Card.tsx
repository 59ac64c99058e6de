import { Children, type PropsWithChildren, type ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"

export function Card({ style, ...props }: ViewProps): ReactElement {
	const { surface, border } = useColors()
	return (
		<View
			{...props}
			style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}
		/>
	)
}

/** A card of rows with a divider between each pair. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
	const { border } = useColors()
	return (
		<Card style={styles.rowCard}>
			{Children.map(Children.toArray(children), (row, index) => (
				<View style={index > 0 && [styles.divider, { borderColor: border }]}>{row}</View>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: {
		padding: tokens.spacing.lg,
		gap: tokens.spacing.md,
		borderWidth: 1,
		borderRadius: tokens.radius.card,
		boxShadow: tokens.shadow.card,
	},
	rowCard: { paddingVertical: 0, gap: 0 },
	divider: { borderTopWidth: 1 },
})
