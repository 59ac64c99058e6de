import type { ReactElement } from "react"
import { formatTimestamp } from "../../helpers/dates"
import { useSessionRevocation } from "../../hooks/useAccount"
import { useToday } from "../../hooks/useClock"
import { useConfirmation } from "../../hooks/useConfirmation"
import type { SessionResponse } from "../../types/api.generated"
import { SubmitButton } from "../ui/Button"
import { FieldError } from "../ui/Field"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

interface OtherPhoneRowProps {
	session: SessionResponse
}

export function OtherPhoneRow({ session }: OtherPhoneRowProps): ReactElement {
	const { submit, isSubmitting, errorMessage } = useSessionRevocation(session.id)
	const confirmAction = useConfirmation()
	const today = useToday()

	async function confirmRevocation(): Promise<void> {
		const isConfirmed = await confirmAction({
			title: `Sign out ${session.deviceName}?`,
			message: "It will stop getting alerts, and will need a new code to sign in.",
			confirmLabel: "Sign out",
			cancelLabel: "Cancel",
		})
		if (isConfirmed) await submit()
	}

	return (
		<ListRow
			leading={<IconTile icon="phone-portrait-outline" variant="neutral" size={44} />}
			title={session.deviceName}
			subtitle={`Last active ${formatTimestamp(session.lastActiveAt, today)}`}
			trailing={
				<SubmitButton
					small
					variant="dangerLink"
					label="Sign out"
					spokenLabel={`Sign out ${session.deviceName}`}
					busy={isSubmitting}
					onPress={confirmRevocation}
				/>
			}
		>
			<FieldError message={errorMessage} />
		</ListRow>
	)
}
