import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { CodeField } from "react-native-confirmation-code-field"
import { tokens } from "../../helpers/theme"
import { InputFrame } from "../ui/Field"
import { Typography } from "../ui/Typography"

export const CODE_LENGTH = 6
// Long enough for a whole pasted message.
const MAX_PASTE_LENGTH = 300

interface CodeInputProps {
	value: string
	invalid: boolean
	onChange: (code: string) => void
}

function extractCode(text: string): string {
	return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH)
}

export function CodeInput({ value, invalid, onChange }: CodeInputProps): ReactElement {
	return (
		<CodeField
			aria-label="6-digit code"
			autoFocus
			cellCount={CODE_LENGTH}
			maxLength={MAX_PASTE_LENGTH}
			keyboardType="number-pad"
			textContentType="oneTimeCode"
			// A hidden caret also hides the paste menu.
			caretHidden={value !== ""}
			value={value}
			onChangeText={(text) => onChange(extractCode(text))}
			rootStyle={styles.cells}
			renderCell={({ index, symbol, isFocused }) => (
				<View key={index} aria-hidden style={styles.cell}>
					<InputFrame focused={isFocused} invalid={invalid}>
						<Typography variant="title" centered maxFontSizeMultiplier={1.4} style={styles.digit}>
							{symbol || " "}
						</Typography>
					</InputFrame>
				</View>
			)}
		/>
	)
}

const styles = StyleSheet.create({
	cells: { gap: tokens.spacing.sm, marginTop: tokens.spacing.md },
	cell: { flex: 1 },
	digit: { flex: 1, paddingVertical: 13 },
})
