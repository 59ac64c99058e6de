import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { tokens } from "../../helpers/theme"
import { Typography } from "./Typography"

interface FootnoteProps {
	text: string
}

export function Footnote({ text }: FootnoteProps): ReactElement {
	return (
		<Typography variant="secondary" color="textSecondary" style={styles.text}>
			{text}
		</Typography>
	)
}

const styles = StyleSheet.create({
	text: { paddingHorizontal: tokens.spacing.sm, marginTop: -tokens.spacing.xs },
})
