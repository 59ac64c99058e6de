import type { ReactElement } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { PermissionCard } from "../../components/today/PermissionCard"
import { TodayCard } from "../../components/today/TodayCard"
import { StateMessage } from "../../components/ui/StateMessage"
import { formatLongDay } from "../../helpers/dates"
import { useChildren } from "../../hooks/useChildren"
import { useToday } from "../../hooks/useClock"
import { useRatingPrompt } from "../../hooks/useRatingPrompt"

export function TodayScreen(): ReactElement {
	const children = useChildren()
	const today = useToday()
	useRatingPrompt()

	return (
		<Screen
			header={<Header isTab title="Today" detail={formatLongDay(today, today)} />}
			resource={children}
		>
			<ScrollBody onRefresh={children.refresh}>
				{!children.data && (
					<ResourcePlaceholder resource={children} name="Today" skeleton="cards" />
				)}
				{children.data?.length === 0 && (
					<StateMessage
						icon="school"
						variant="brand"
						title="No children on this number"
						message="Your number is no longer on a school record. Contact your child's school to add it again."
					/>
				)}
				{Boolean(children.data?.length) && <PermissionCard />}
				{children.data?.map((child) => (
					<TodayCard key={child.id} child={child} />
				))}
			</ScrollBody>
		</Screen>
	)
}
