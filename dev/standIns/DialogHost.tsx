import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { Typography } from "../../components/ui/Typography"
import { createEmitter } from "../../helpers/emitter"
import type { IconName } from "../../helpers/icons"
import { tokens } from "../../helpers/theme"
import type { Confirmation } from "../../services/device/dialogs"

/** A dialog with an icon stands in for a system prompt; one without, for a destructive alert. */
interface DialogContent extends Confirmation {
	icon?: IconName
}

interface OpenDialog extends DialogContent {
	resolve: (isConfirmed: boolean) => void
}

const dialogRequests = createEmitter<OpenDialog>()

export function showDialog(content: DialogContent): Promise<boolean> {
	return new Promise((resolve) => dialogRequests.emit({ ...content, resolve }))
}

export function DialogHost(): ReactElement | null {
	const [dialog, setDialog] = useState<OpenDialog>()
	useEffect(() => dialogRequests.subscribe(setDialog), [])
	if (!dialog) return null

	function closeDialog(isConfirmed: boolean): void {
		setDialog(undefined)
		dialog?.resolve(isConfirmed)
	}

	return (
		<View style={[StyleSheet.absoluteFill, styles.backdrop]}>
			<Card role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
				<View style={styles.content}>
					{dialog.icon && <IconTile round icon={dialog.icon} variant="brand" size={64} />}
					<Typography variant="heading" centered>
						{dialog.title}
					</Typography>
					<Typography color="textSecondary" centered>
						{dialog.message}
					</Typography>
				</View>
				<View>
					<Button
						variant={dialog.icon ? "primary" : "danger"}
						label={dialog.confirmLabel}
						onPress={() => closeDialog(true)}
					/>
					<Button variant="link" label={dialog.cancelLabel} onPress={() => closeDialog(false)} />
				</View>
			</Card>
		</View>
	)
}

const styles = StyleSheet.create({
	backdrop: { justifyContent: "center", padding: tokens.spacing.xxl, backgroundColor: "#00000080" },
	dialog: { padding: tokens.spacing.xl, paddingBottom: tokens.spacing.sm, gap: 20 },
	content: { alignItems: "center", gap: tokens.spacing.sm },
})
