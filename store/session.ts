import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { SessionEndReason } from "../services/api/httpClient"
import type { SignInResponse } from "../types/api.generated"
import type { PendingSignIn } from "../types/navigation"

export interface Credentials extends SignInResponse {
	phone: string
}

interface SessionState {
	credentials: Credentials | null
	/** Set from the sending of a code until its verification. */
	pendingSignIn: PendingSignIn | null
	/** Why the server ended the last session; null after the parent's own sign-out. */
	endReason: SessionEndReason | null
}

const SIGNED_OUT: SessionState = { credentials: null, pendingSignIn: null, endReason: null }

export const sessionSlice = createSlice({
	name: "session",
	initialState: SIGNED_OUT,
	reducers: {
		codeSent: (_state, action: PayloadAction<PendingSignIn>) => ({
			...SIGNED_OUT,
			pendingSignIn: action.payload,
		}),
		codeEntryClosed(state) {
			state.pendingSignIn = null
		},
		signedIn: (_state, action: PayloadAction<Credentials>) => ({
			...SIGNED_OUT,
			credentials: action.payload,
		}),
		signedOut: (_state, action: PayloadAction<SessionEndReason | null>) => ({
			...SIGNED_OUT,
			endReason: action.payload,
		}),
	},
})

export const { codeSent, codeEntryClosed, signedIn, signedOut } = sessionSlice.actions
