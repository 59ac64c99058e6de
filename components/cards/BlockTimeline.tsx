import type { ReactElement } from "react"
import { formatLagosTime, formatRelativeDay, getLagosDay } from "../../helpers/dates"
import { useToday } from "../../hooks/useClock"
import type { CardResponse } from "../../types/api.generated"
import { Timeline } from "../ui/Timeline"

interface BlockTimelineProps {
	card: CardResponse
}

export function BlockTimeline({
	card: { blockedAt, blockedReason },
}: BlockTimelineProps): ReactElement | null {
	const today = useToday()
	if (!blockedAt) return null
	return (
		<Timeline
			steps={[
				{
					icon: "ban",
					variant: "danger",
					label: `Reported ${blockedReason}`,
					detail: formatRelativeDay(getLagosDay(blockedAt), today),
					time: formatLagosTime(blockedAt),
				},
				{
					icon: "time",
					variant: "warning",
					label: "Replacement requested",
					detail: "We'll tell you when it is issued.",
				},
			]}
		/>
	)
}
