import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

/** The preferences of this installation. They outlive a sign-out. */
export const DEFAULT_PREFERENCES = {
	lockEnabled: false,
	lockSetupDone: false,
	permissionCardDismissed: false,
	launchCount: 0,
	hasSubmittedRequest: false,
	ratingPromptShown: false,
}

export type LocalPreferences = typeof DEFAULT_PREFERENCES

export const preferencesSlice = createSlice({
	name: "preferences",
	initialState: DEFAULT_PREFERENCES,
	reducers: {
		appLaunched(state) {
			state.launchCount += 1
		},
		lockChosen(state, action: PayloadAction<boolean>) {
			state.lockEnabled = action.payload
			state.lockSetupDone = true
		},
		permissionCardDismissed(state) {
			state.permissionCardDismissed = true
		},
		requestSubmitted(state) {
			state.hasSubmittedRequest = true
		},
		ratingPrompted(state) {
			state.ratingPromptShown = true
		},
	},
})

export const {
	appLaunched,
	lockChosen,
	permissionCardDismissed,
	requestSubmitted,
	ratingPrompted,
} = preferencesSlice.actions
