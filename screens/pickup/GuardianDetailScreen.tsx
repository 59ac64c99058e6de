import type { ReactElement } from "react"
import { ProfileHeading } from "../../components/children/ProfileHeading"
import { SchoolContactButton } from "../../components/children/SchoolContactButton"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { GuardianPhoto } from "../../components/pickup/GuardianPhoto"
import { Badge } from "../../components/ui/Badge"
import { Button, SubmitButton } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { DetailRow } from "../../components/ui/DetailRow"
import { Notice } from "../../components/ui/Notice"
import { StateMessage } from "../../components/ui/StateMessage"
import { canCollect, GUARDIAN_STATUS_APPEARANCES } from "../../helpers/guardians"
import { formatInternationalPhone } from "../../helpers/phone"
import { useConfirmation } from "../../hooks/useConfirmation"
import { useGuardianRemoval, useGuardians } from "../../hooks/useGuardians"
import type { Confirmation } from "../../services/device/dialogs"
import type { ChildScreenProps } from "../child/withChild"

const REMOVAL: Confirmation = {
	title: "Remove this guardian?",
	message: "Their pickup card stops at once. Adding them again needs the school's approval.",
	confirmLabel: "Remove guardian",
	cancelLabel: "Cancel",
}
const WITHDRAWAL: Confirmation = {
	title: "Withdraw this application?",
	message: "It leaves the pickup list. You can send a new one later.",
	confirmLabel: "Withdraw application",
	cancelLabel: "Cancel",
}

export function GuardianDetailScreen({
	navigation,
	route,
	child,
}: ChildScreenProps<"GuardianDetail">): ReactElement {
	const { guardianId } = route.params
	const guardians = useGuardians(child.id)
	const removal = useGuardianRemoval(child.id, guardianId)
	const confirmAction = useConfirmation()
	const guardian = guardians.data?.find(({ id }) => id === guardianId)
	const header = <Header title="Guardian" detail={`for ${child.shortName}`} />

	if (!guardian) {
		return (
			<Screen
				header={header}
				resource={guardians}
				footer={<Button label="Done" onPress={navigation.goBack} />}
			>
				<ScrollBody>
					{guardians.data ? (
						<StateMessage
							icon="person-remove"
							variant="success"
							title="Removed from the list"
							message={`This person cannot collect ${child.shortName}.`}
						/>
					) : (
						<ResourcePlaceholder resource={guardians} name="This guardian" />
					)}
				</ScrollBody>
			</Screen>
		)
	}

	const confirmation = canCollect(guardian) ? REMOVAL : WITHDRAWAL
	async function confirmRemoval(): Promise<void> {
		if (await confirmAction(confirmation)) await removal.submit()
	}

	return (
		<Screen
			header={header}
			resource={guardians}
			footer={
				guardian.canRemove && (
					<>
						<Notice variant="danger" message={removal.errorMessage} />
						<SubmitButton
							variant="danger"
							label={confirmation.confirmLabel}
							busy={removal.isSubmitting}
							onPress={confirmRemoval}
						/>
					</>
				)
			}
		>
			<ScrollBody onRefresh={guardians.refresh}>
				<ProfileHeading name={guardian.fullName} detail={guardian.relation}>
					<GuardianPhoto guardian={guardian} size={148} />
				</ProfileHeading>
				<RowCard>
					<DetailRow
						label="Status"
						value={<Badge {...GUARDIAN_STATUS_APPEARANCES[guardian.status]} />}
					/>
					<DetailRow label="Phone" value={formatInternationalPhone(guardian.phone)} />
					{guardian.note !== null && (
						<DetailRow stacked label="School's note" value={guardian.note} />
					)}
				</RowCard>
				{!guardian.canRemove && (
					<>
						<Notice
							variant="info"
							message={`The school or another parent added this person. To remove them, ask the office at ${child.school.name}.`}
						/>
						<SchoolContactButton method="phone" address={child.school.phone} />
						<SchoolContactButton method="email" address={child.school.email} />
					</>
				)}
			</ScrollBody>
		</Screen>
	)
}
