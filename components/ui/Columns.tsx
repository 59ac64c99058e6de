import { Children, type PropsWithChildren, type ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { tokens } from "../../helpers/theme"

interface ColumnsProps extends PropsWithChildren {
	/** At the default text size. Columns that would be narrower wrap onto further lines. */
	minimumWidth: number
}

export function Columns({ minimumWidth, children }: ColumnsProps): ReactElement {
	const { fontScale } = useWindowDimensions()
	return (
		<View style={styles.columns}>
			{Children.map(Children.toArray(children), (column) => (
				<View style={[styles.column, { flexBasis: minimumWidth * fontScale }]}>{column}</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", flexWrap: "wrap", gap: tokens.spacing.md },
	column: { flexGrow: 1, flexShrink: 1 },
})
