import type { ReactElement } from "react"
import {
	formatRequestSchedule,
	needsAnotherGuardian,
	REQUEST_STATUS_APPEARANCES,
	REQUEST_TYPE_APPEARANCES,
} from "../../helpers/requests"
import type { RequestResponse } from "../../types/api.generated"
import { Badge } from "../ui/Badge"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { Typography } from "../ui/Typography"

interface RequestRowProps {
	request: RequestResponse
	today: string
	onPress: () => void
}

export function RequestRow({ request, today, onPress }: RequestRowProps): ReactElement {
	const appearance = REQUEST_TYPE_APPEARANCES[request.type]
	return (
		<ListRow
			leading={<IconTile {...appearance} />}
			title={appearance.label}
			subtitle={formatRequestSchedule(request, today)}
			value={<Badge {...REQUEST_STATUS_APPEARANCES[request.status]} />}
			onPress={onPress}
		>
			{needsAnotherGuardian(request, today) && (
				<Typography variant="caption" color="danger">
					Needs another adult
				</Typography>
			)}
		</ListRow>
	)
}
