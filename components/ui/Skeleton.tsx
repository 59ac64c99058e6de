import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { Card } from "./Card"

interface SkeletonProps {
	layout: "cards" | "rows"
}

export function Skeleton({ layout }: SkeletonProps): ReactElement {
	const fill = { backgroundColor: useColors().neutralBackground }
	const row = (
		<View style={styles.row}>
			<View style={[styles.avatar, fill]} />
			<View style={styles.lines}>
				<View style={[styles.line, styles.shortLine, fill]} />
				<View style={[styles.line, fill]} />
			</View>
		</View>
	)
	const card = (
		<Card>
			{row}
			<View style={[styles.panel, fill]} />
		</Card>
	)
	return (
		<View accessible aria-busy aria-label="Loading" role="progressbar" style={styles.container}>
			{layout === "cards" ? (
				<>
					{card}
					{card}
					{card}
				</>
			) : (
				<Card>
					{row}
					{row}
					{row}
				</Card>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { gap: tokens.spacing.md },
	row: { flexDirection: "row", alignItems: "center", gap: tokens.spacing.md },
	avatar: { width: 48, height: 48, borderRadius: tokens.radius.pill },
	lines: { flex: 1, gap: tokens.spacing.sm },
	line: { width: "80%", height: 12, borderRadius: tokens.radius.pill },
	shortLine: { width: "55%", height: 16 },
	panel: { height: 64, borderRadius: tokens.radius.button },
})
