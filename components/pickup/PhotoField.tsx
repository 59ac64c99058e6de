import { openSettings } from "expo-linking"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import type { PhotoResult, PhotoSource } from "../../services/device/photoPicker"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Columns } from "../ui/Columns"
import { FieldError } from "../ui/Field"
import { ListRow } from "../ui/ListRow"
import { Notice } from "../ui/Notice"
import { Portrait } from "./Portrait"

interface PhotoFieldProps {
	uri: string
	error: string | undefined
	pickPhoto: (source: PhotoSource) => Promise<PhotoResult>
	onChange: (uri: string) => void
}

export function PhotoField({ uri, error, pickPhoto, onChange }: PhotoFieldProps): ReactElement {
	const [openSource, setOpenSource] = useState<PhotoSource>()
	const [outcome, setOutcome] = useState<PhotoResult["status"] | "failed">()

	async function choosePhoto(source: PhotoSource): Promise<void> {
		setOpenSource(source)
		const result = await pickPhoto(source).catch(() => ({ status: "failed" }) as const)
		setOpenSource(undefined)
		setOutcome(result.status)
		if (result.status === "picked") onChange(result.uri)
	}

	return (
		<Card style={styles.card}>
			<ListRow
				leading={<Portrait source={uri ? { uri } : undefined} label="Chosen photo" size={76} />}
				title="Photo"
				subtitle="A clear face photo, so the gate can recognise them."
			>
				<FieldError
					message={outcome === "failed" ? "That photo couldn't be used. Try another." : error}
				/>
			</ListRow>
			{outcome === "denied" && (
				<Notice
					variant="warning"
					message="Otide isn't allowed to use the camera. Allow it in your phone's settings, or choose from the library."
				>
					<Button small variant="link" label="Open phone settings" onPress={openSettings} />
				</Notice>
			)}
			<Columns minimumWidth={115}>
				<Button
					small
					variant="secondary"
					icon="camera"
					label="Camera"
					busy={openSource === "camera"}
					onPress={() => choosePhoto("camera")}
				/>
				<Button
					small
					variant="secondary"
					icon="image"
					label="Library"
					busy={openSource === "library"}
					onPress={() => choosePhoto("library")}
				/>
			</Columns>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingTop: 6, gap: 6 },
})
