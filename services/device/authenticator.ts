import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"

/** "unavailable" means that the phone has neither biometrics nor a passcode. */
type AuthenticationResult = "authenticated" | "cancelled" | "unavailable"

export interface Authenticator {
	isAvailable: () => Promise<boolean>
	/** Prompts for biometrics, with the phone's passcode as the fallback. */
	authenticate: (promptMessage: string) => Promise<AuthenticationResult>
}

// isEnrolledAsync would be false on a phone that has only a passcode.
async function isAvailable(): Promise<boolean> {
	return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE
}

export const deviceAuthenticator: Authenticator = {
	isAvailable,
	async authenticate(promptMessage) {
		if (!(await isAvailable())) return "unavailable"
		// Android rejects the call when the app has no foreground activity.
		const result = await authenticateAsync({ promptMessage }).catch(() => ({ success: false }))
		return result.success ? "authenticated" : "cancelled"
	},
}
