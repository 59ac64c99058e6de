import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { Alert, Platform } from "react-native"

export const UNREACHABLE_MESSAGE = "Couldn't reach the school system. Try again."

const showAlert = jest.spyOn(Alert, "alert")
export const openAndroidPicker = jest.mocked(DateTimePickerAndroid.open)
export const dismissAndroidPicker = jest.mocked(DateTimePickerAndroid.dismiss)

/** Runs timers, then the few rounds of effects and requests that follow from them. */
export async function advanceTime(milliseconds = 0) {
	for (const stepMs of [milliseconds, 20, 20, 20]) {
		await act(() => jest.advanceTimersByTimeAsync(stepMs))
	}
}

export function queryButton(name: string | RegExp) {
	return screen.queryByRole("button", { name })
}

async function pressByRole(role: string, name: string | RegExp) {
	fireEvent.press(screen.getByRole(role, { name }))
	await advanceTime()
}

export async function pressButtons(...names: (string | RegExp)[]) {
	for (const name of names) await pressByRole("button", name)
}

export function chooseOption(name: string | RegExp) {
	return pressByRole("radio", name)
}

export function openTab(name: string) {
	return pressByRole("tab", new RegExp(name))
}

export async function typeText(label: string, text: string) {
	fireEvent.changeText(screen.getByLabelText(label), text)
	await advanceTime()
}

/** Testing Library does not recognise Android's native switch, whose value is the `on` prop. */
export function isToggleOn(name: string) {
	const { props } = screen.getByLabelText(name)
	return props.on ?? props.value
}

export async function setToggle(name: string, value: boolean) {
	fireEvent(screen.getByLabelText(name), "valueChange", value)
	await advanceTime()
}

export async function answerDialog(label: string) {
	const [, , buttons] = showAlert.mock.lastCall
	buttons.find((button) => button.text === label).onPress()
	await advanceTime()
}

/** Picks `instant` in Android's dialog, or in the inline iOS picker and its Done button. */
export async function pickDateTime(field: RegExp, instant: string) {
	await pressButtons(field)
	const isAndroid = Platform.OS === "android"
	const picker = isAndroid
		? openAndroidPicker.mock.lastCall[0]
		: screen.UNSAFE_getByType(NativePicker).props
	await act(async () => picker.onValueChange({}, new Date(instant)))
	if (!isAndroid) await pressButtons("Done")
}
