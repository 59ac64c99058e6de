import type { ReactElement } from "react"
import { useSignOut } from "../../hooks/useAccount"
import { useIsOnline } from "../../hooks/useIsOnline"
import { FieldError } from "../ui/Field"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

export function SignOutRow(): ReactElement {
	const { submit, isSubmitting, errorMessage } = useSignOut()
	const isOnline = useIsOnline()
	return (
		<ListRow
			leading={<IconTile icon="log-out" variant="neutral" size={36} />}
			title="Sign out"
			subtitle={isOnline ? undefined : "Connect to sign out"}
			disabled={!isOnline || isSubmitting}
			onPress={submit}
		>
			<FieldError message={errorMessage} />
		</ListRow>
	)
}
