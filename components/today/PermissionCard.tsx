import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useDispatch } from "react-redux"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { permissionCardDismissed } from "../../store/preferences"
import { useStoreSelector } from "../../store/store"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Columns } from "../ui/Columns"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

/** Gives the reason for notifications before the system asks, once. */
export function PermissionCard(): ReactElement | null {
	const { status, requestPermission } = useNotificationPermission()
	const isDismissed = useStoreSelector((state) => state.preferences.permissionCardDismissed)
	const dispatch = useDispatch()
	if (isDismissed || status !== "requestable") return null

	function dismissCard(): void {
		dispatch(permissionCardDismissed())
	}

	return (
		<Card style={styles.card}>
			<ListRow
				leading={<IconTile icon="notifications" variant="brand" size={48} />}
				title="Know the moment they arrive"
				subtitle="Get an alert when your child reaches school or is collected."
			/>
			<Columns minimumWidth={110}>
				<Button small variant="secondary" label="Not now" onPress={dismissCard} />
				<Button
					small
					label="Turn on alerts"
					onPress={() => requestPermission().then(dismissCard)}
				/>
			</Columns>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingTop: 6, gap: 2 },
})
