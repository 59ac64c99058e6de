import { notificationAsync, NotificationFeedbackType } from "expo-haptics"

const FEEDBACK_TYPES = {
	success: NotificationFeedbackType.Success,
	warning: NotificationFeedbackType.Warning,
	error: NotificationFeedbackType.Error,
}

export async function playHaptic(type: keyof typeof FEEDBACK_TYPES): Promise<void> {
	try {
		await notificationAsync(FEEDBACK_TYPES[type])
	} catch {
		// The phone has no vibrator. The screen shows the same outcome.
	}
}
