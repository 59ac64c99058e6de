import { Picker } from "@react-native-picker/picker"
import { type ReactElement, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import { useColors } from "../../hooks/useColors"
import { Button } from "./Button"
import { ButtonField } from "./ButtonField"
import type { FieldProps } from "./Field"
import { Icon } from "./Icon"
import { Sheet } from "./Sheet"

interface SelectFieldProps extends FieldProps {
	options: string[]
	value: string
	onChange: (value: string) => void
}

/** The picker is a wheel in a sheet on iOS. On Android it opens its own dialog when touched. */
export function SelectField({
	options,
	value,
	onChange,
	...field
}: SelectFieldProps): ReactElement {
	const colors = useColors()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const isWheel = Platform.OS === "ios"
	const picker = (
		<Picker
			accessibilityLabel={field.label}
			prompt={field.label}
			selectedValue={value}
			onValueChange={(option) => onChange(option)}
			itemStyle={{ color: colors.textPrimary }}
			style={!isWheel && [StyleSheet.absoluteFill, styles.invisible]}
		>
			<Picker.Item label="Choose" value="" />
			{options.map((option) => (
				<Picker.Item key={option} label={option} value={option} />
			))}
		</Picker>
	)
	return (
		<>
			<ButtonField
				{...field}
				valueText={value}
				trailing={<Icon name="chevron-down" />}
				onPress={() => setIsSheetOpen(isWheel)}
				overlay={isWheel ? undefined : picker}
			/>
			{isSheetOpen && (
				<Sheet title={field.label} onClose={() => setIsSheetOpen(false)}>
					{picker}
					<Button label="Done" onPress={() => setIsSheetOpen(false)} />
				</Sheet>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	invisible: { opacity: 0 },
})
