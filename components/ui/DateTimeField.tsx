import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useRuntime } from "../../contexts/runtime"
import { useColors } from "../../hooks/useColors"
import type { DateTimePickerProps } from "../../services/device/dateTimePicker"
import { selectIsLocked, useStoreSelector } from "../../store/store"
import { Button } from "./Button"
import { ButtonField } from "./ButtonField"
import type { FieldProps } from "./Field"
import { Icon } from "./Icon"
import { Sheet } from "./Sheet"

interface DateTimeFieldProps
	extends FieldProps, Pick<DateTimePickerProps, "mode" | "minimumDate" | "maximumDate"> {
	valueText: string | undefined
	placeholder?: string
	/** Where the picker opens. */
	initialValue: Date
	onChange: (value: Date) => void
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
	const { mode, minimumDate, maximumDate, initialValue, onChange, ...field } = props
	const { presentation, Picker } = useRuntime().dateTimePicker
	// Set while the picker is open.
	const [draft, setDraft] = useState<Date>()
	// A native dialog would stay above the lock screen.
	const isLocked = useStoreSelector(selectIsLocked)

	function closePicker(): void {
		setDraft(undefined)
	}

	function commitValue(value: Date): void {
		closePicker()
		onChange(value)
	}

	const options = {
		mode,
		minimumDate,
		maximumDate,
		accentColor: useColors().primary,
		onDismiss: closePicker,
	}
	return (
		<>
			<ButtonField
				{...field}
				leading={<Icon name={mode === "date" ? "calendar" : "time"} />}
				onPress={() => setDraft(initialValue)}
			/>
			{draft && presentation === "dialog" && !isLocked && (
				<Picker {...options} value={draft} onSelect={commitValue} />
			)}
			{draft && presentation === "inline" && (
				<Sheet title={field.label} onClose={closePicker}>
					<View style={styles.picker}>
						<Picker {...options} value={draft} onSelect={setDraft} />
					</View>
					<Button label="Done" onPress={() => commitValue(draft)} />
				</Sheet>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	picker: { alignItems: "center" },
})
