import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit"
import { lockChosen } from "./preferences"
import { signedOut } from "./session"

const LOCK_TIMEOUT_MS = 5 * 60_000

interface LockState {
	isLocked: boolean
	/** Set while the app is in the background with the lock enabled. */
	lastBackgroundAt: number | null
}

const UNLOCKED: LockState = { isLocked: false, lastBackgroundAt: null }

export const lockSlice = createSlice({
	name: "lock",
	initialState: UNLOCKED,
	reducers: {
		appBackgrounded(state, action: PayloadAction<number>) {
			state.lastBackgroundAt ??= action.payload
		},
		appForegrounded(state, action: PayloadAction<number>) {
			const elapsedMs = action.payload - (state.lastBackgroundAt ?? action.payload)
			// A negative interval means that the clock was set back.
			state.isLocked ||= elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS
			state.lastBackgroundAt = null
		},
		appUnlocked: () => UNLOCKED,
	},
	extraReducers: (builder) => builder.addMatcher(isAnyOf(signedOut, lockChosen), () => UNLOCKED),
})

export const { appBackgrounded, appForegrounded, appUnlocked } = lockSlice.actions
