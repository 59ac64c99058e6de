import { combineSlices, configureStore, type Store } from "@reduxjs/toolkit"
import { useSelector } from "react-redux"
import { lockSlice } from "./lock"
import { preferencesSlice } from "./preferences"
import { sessionSlice } from "./session"

const rootReducer = combineSlices(sessionSlice, preferencesSlice, lockSlice)

export type RootState = ReturnType<typeof rootReducer>

export function createStore(preloadedState: RootState): Store<RootState> {
	return configureStore({ reducer: rootReducer, preloadedState, devTools: __DEV__ })
}

export const useStoreSelector = useSelector.withTypes<RootState>()

export function selectSessionToken(state: RootState): string | undefined {
	return state.session.credentials?.token
}

export function selectIsLocked(state: RootState): boolean {
	return state.lock.isLocked
}

/** Which set of screens the app shows. */
export function selectStage(state: RootState): "signIn" | "lockSetup" | "home" {
	if (!state.session.credentials) return "signIn"
	return state.preferences.lockSetupDone ? "home" : "lockSetup"
}
