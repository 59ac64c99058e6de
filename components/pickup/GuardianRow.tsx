import type { ReactElement } from "react"
import { canCollect, GUARDIAN_STATUS_APPEARANCES } from "../../helpers/guardians"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import type { GuardianResponse } from "../../types/api.generated"
import { Badge } from "../ui/Badge"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { Typography } from "../ui/Typography"
import { GuardianPhoto } from "./GuardianPhoto"

interface GuardianRowProps {
	guardian: GuardianResponse
}

export function GuardianRow({ guardian }: GuardianRowProps): ReactElement {
	const navigation = useStackNavigation()
	const isApproved = canCollect(guardian)
	return (
		<ListRow
			leading={<GuardianPhoto guardian={guardian} size={56} />}
			title={guardian.fullName}
			subtitle={guardian.relation}
			trailing={isApproved && <Icon name="checkmark-circle" color="success" size={24} />}
			onPress={() =>
				navigation.navigate("GuardianDetail", {
					childId: guardian.childId,
					guardianId: guardian.id,
				})
			}
		>
			{!isApproved && <Badge {...GUARDIAN_STATUS_APPEARANCES[guardian.status]} />}
			{!isApproved && guardian.note !== null && (
				<Typography variant="secondary" color="textSecondary">
					{guardian.note}
				</Typography>
			)}
		</ListRow>
	)
}
