import { type ReactElement, useState } from "react"
import { useRuntime } from "../../contexts/runtime"
import { FieldError } from "../ui/Field"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

export function RateAppRow(): ReactElement {
	const { storeReview } = useRuntime()
	const [hasStore, setHasStore] = useState(true)

	async function rateApp(): Promise<void> {
		setHasStore((await storeReview.openStorePage()) || (await storeReview.requestPrompt()))
	}

	return (
		<ListRow
			leading={<IconTile icon="star" variant="warning" size={36} />}
			title="Rate the app"
			onPress={rateApp}
		>
			<FieldError message={hasStore ? undefined : "This phone has no app store to open."} />
		</ListRow>
	)
}
