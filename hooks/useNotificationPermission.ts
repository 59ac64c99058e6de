import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useRuntime } from "../contexts/runtime"
import type { PermissionStatus } from "../services/device/notificationPermission"
import { useIsForeground } from "./useIsForeground"

interface PermissionState {
	status: PermissionStatus | undefined
	requestPermission: () => Promise<void>
}

/** Reads the status again whenever the screen returns, such as from the phone's settings. */
export function useNotificationPermission(): PermissionState {
	const { notificationPermission } = useRuntime()
	const [status, setStatus] = useState<PermissionStatus>()
	const isForeground = useIsForeground()
	const isFocused = useIsFocused()

	useEffect(() => {
		if (isForeground && isFocused) void notificationPermission.getStatus().then(setStatus)
	}, [notificationPermission, isForeground, isFocused])

	return { status, requestPermission: () => notificationPermission.request().then(setStatus) }
}
