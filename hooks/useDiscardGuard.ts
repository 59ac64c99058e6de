import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useConfirmation } from "./useConfirmation"

/** Asks before a form with unsent input closes. A sent form leaves by REPLACE or POP_TO. */
export function useDiscardGuard(hasInput: boolean): void {
	const navigation = useNavigation()
	const confirmAction = useConfirmation()

	usePreventRemove(hasInput, async ({ data: { action } }) => {
		const canLeave =
			["REPLACE", "POP_TO"].includes(action.type) ||
			(await confirmAction({
				title: "Discard what you entered?",
				message: "It has not been sent to the school.",
				confirmLabel: "Discard",
				cancelLabel: "Keep editing",
			}))
		if (canLeave) navigation.dispatch(action)
	})
}
