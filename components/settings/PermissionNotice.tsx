import { openSettings } from "expo-linking"
import type { ReactElement } from "react"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

export function PermissionNotice(): ReactElement | null {
	const { status, requestPermission } = useNotificationPermission()
	if (status === undefined || status === "granted") return null
	return (
		<Notice
			variant="warning"
			message="Notifications are off on this phone, so you won't get alerts."
		>
			{status === "blocked" ? (
				<Button small variant="link" label="Open phone settings" onPress={openSettings} />
			) : (
				<Button small variant="link" label="Allow notifications" onPress={requestPermission} />
			)}
		</Notice>
	)
}
