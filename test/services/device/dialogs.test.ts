import { Alert } from "react-native"
import { nativeDialogs } from "../../../services/device/dialogs"

it("resolves false when Android's dialog is dismissed", async () => {
	jest
		.spyOn(Alert, "alert")
		.mockImplementation((_title, _message, _buttons, options) => options.onDismiss())

	expect(await nativeDialogs.confirm({ title: "Block this card?" })).toBe(false)
})
