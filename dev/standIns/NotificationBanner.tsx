import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet } from "react-native"
import { initialWindowMetrics } from "react-native-safe-area-context"
import logo from "../../assets/logo.svg"
import { Card } from "../../components/ui/Card"
import { ListRow } from "../../components/ui/ListRow"
import { tokens } from "../../helpers/theme"
import type { AlertEvent } from "../../types/api.generated"
import { shownAlerts, tappedAlerts } from "./notifications"

const DISPLAY_DURATION_MS = 6000

export function NotificationBanner(): ReactElement | null {
	const [alert, setAlert] = useState<AlertEvent>()

	useEffect(() => shownAlerts.subscribe(setAlert), [])
	useEffect(() => tappedAlerts.subscribe(() => setAlert(undefined)), [])
	useEffect(() => {
		const timer = setTimeout(() => setAlert(undefined), DISPLAY_DURATION_MS)
		return () => clearTimeout(timer)
	}, [alert])

	if (!alert) return null
	return (
		<Card role="status" aria-label="Notification" style={styles.banner}>
			<ListRow
				leading={<Image source={logo} style={styles.logo} />}
				title={alert.title}
				subtitle={alert.body}
				onPress={() => tappedAlerts.emit(alert)}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	banner: {
		position: "absolute",
		top: (initialWindowMetrics?.insets.top ?? 0) + tokens.spacing.sm,
		left: tokens.spacing.sm,
		right: tokens.spacing.sm,
		paddingVertical: 0,
		boxShadow: "0 8px 32px #00000040",
	},
	logo: { width: 40, height: 40 },
})
