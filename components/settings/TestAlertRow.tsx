import { type ReactElement, useState } from "react"
import { useIsOnline } from "../../hooks/useIsOnline"
import { useTestAlert } from "../../hooks/usePush"
import { FieldError } from "../ui/Field"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

export function TestAlertRow(): ReactElement {
	const { submit, isSubmitting, errorMessage } = useTestAlert()
	const [wasSent, setWasSent] = useState(false)
	const isOnline = useIsOnline()
	return (
		<ListRow
			leading={<IconTile icon="notifications" variant="brand" size={36} />}
			title="Send a test alert"
			subtitle={
				wasSent
					? "Sent. If nothing arrives in a minute, check this phone's notification and battery settings."
					: undefined
			}
			disabled={!isOnline || isSubmitting}
			onPress={() => submit().then(setWasSent)}
		>
			<FieldError message={errorMessage} />
		</ListRow>
	)
}
