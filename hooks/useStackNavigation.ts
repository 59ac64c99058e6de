import { CommonActions, type NavigationAction, useNavigation } from "@react-navigation/native"
import type { StackNavigation, StackTarget } from "../types/navigation"

export function useStackNavigation(): StackNavigation {
	return useNavigation<StackNavigation>()
}

/** Opens the target above the current screen. A tab is reached by closing the screens above it. */
export function createNavigationAction({ name, params }: StackTarget): NavigationAction {
	return CommonActions.navigate(name, params, { pop: name === "Tabs" })
}
