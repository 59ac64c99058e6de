import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"
import { LAGOS_TIME_ZONE } from "../../helpers/dates"

export interface DateTimePickerProps {
	mode: "date" | "time"
	value: Date
	minimumDate?: Date
	maximumDate?: Date
	accentColor: string
	onSelect: (value: Date) => void
	onDismiss: () => void
}

export interface DateTimePicker {
	/** A "dialog" picker has its own window and buttons. An "inline" one needs a container. */
	presentation: "dialog" | "inline"
	Picker: ComponentType<DateTimePickerProps>
}

function AndroidDialogPicker(props: DateTimePickerProps): null {
	const { mode, value, minimumDate, maximumDate, onSelect, onDismiss } = props
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			value,
			minimumDate,
			maximumDate,
			timeZoneName: LAGOS_TIME_ZONE,
			onValueChange: (_event, selectedValue) => onSelect(selectedValue),
			onDismiss,
			onError: onDismiss,
		}),
	)
	useEffect(() => {
		openDialog()
		return () => void DateTimePickerAndroid.dismiss(mode)
	}, [mode])
	return null
}

function IosInlinePicker({ onSelect, ...props }: DateTimePickerProps): ReactElement {
	return (
		<NativePicker
			{...props}
			display={props.mode === "date" ? "inline" : "spinner"}
			timeZoneName={LAGOS_TIME_ZONE}
			onValueChange={(_event, selectedValue) => onSelect(selectedValue)}
		/>
	)
}

export const nativeDateTimePicker: DateTimePicker =
	Platform.OS === "android"
		? { presentation: "dialog", Picker: AndroidDialogPicker }
		: { presentation: "inline", Picker: IosInlinePicker }
