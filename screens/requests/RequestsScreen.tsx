import type { ReactElement } from "react"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { GroupedList } from "../../components/layout/GroupedList"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { RequestRow } from "../../components/requests/RequestRow"
import { SubmitButton } from "../../components/ui/Button"
import { StateMessage } from "../../components/ui/StateMessage"
import { isUpcomingRequest } from "../../helpers/requests"
import { useToday } from "../../hooks/useClock"
import { useRequests } from "../../hooks/useRequests"
import type { RequestResponse } from "../../types/api.generated"
import type { ChildScreenProps } from "../child/withChild"

export function RequestsScreen({ navigation, child }: ChildScreenProps<"Requests">): ReactElement {
	const pages = useRequests(child.id)
	const today = useToday()
	const requests = (pages.data ?? [])
		.flatMap((page) => page.items)
		.sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
	const sections = [
		{
			title: "Upcoming",
			items: requests.filter((request) => isUpcomingRequest(request, today)).reverse(),
		},
		{ title: "Past", items: requests.filter((request) => !isUpcomingRequest(request, today)) },
	]

	function openRequest(request: RequestResponse): void {
		const listed = { body: request, fetchedAt: pages.fetchedAt ?? 0 }
		navigation.navigate("RequestDetail", { childId: child.id, requestId: request.id, listed })
	}

	return (
		<Screen
			header={
				<Header title="Requests">
					<ChildSwitcher child={child} />
				</Header>
			}
			resource={pages}
			footer={
				<SubmitButton
					icon="add"
					label="New request"
					onPress={() => navigation.navigate("NewRequest", { childId: child.id })}
				/>
			}
		>
			{requests.length > 0 ? (
				<GroupedList
					resource={pages}
					sections={sections}
					renderRow={(request) => (
						<RequestRow request={request} today={today} onPress={() => openRequest(request)} />
					)}
				/>
			) : (
				<ScrollBody onRefresh={pages.refresh}>
					{pages.data ? (
						<StateMessage
							icon="paper-plane"
							variant="warning"
							title="No requests yet"
							message="Tell the school about an absence, a late arrival or an early pickup."
						/>
					) : (
						<ResourcePlaceholder resource={pages} name="Requests" />
					)}
				</ScrollBody>
			)}
		</Screen>
	)
}
