import type { ReactElement } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { RequestSummary } from "../../components/requests/RequestSummary"
import { Badge } from "../../components/ui/Badge"
import { SubmitButton } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import {
	needsAnotherGuardian,
	REQUEST_STATUS_APPEARANCES,
	REQUEST_TYPE_APPEARANCES,
} from "../../helpers/requests"
import { useToday } from "../../hooks/useClock"
import { useConfirmation } from "../../hooks/useConfirmation"
import { useRequest, useRequestCancellation } from "../../hooks/useRequests"
import type { ChildScreenProps } from "../child/withChild"

export function RequestDetailScreen({
	route,
	child,
}: ChildScreenProps<"RequestDetail">): ReactElement {
	const { requestId, listed, isNew } = route.params
	const resource = useRequest(requestId, listed)
	const cancellation = useRequestCancellation(child.id, requestId)
	const confirmAction = useConfirmation()
	const today = useToday()
	const request = resource.data

	async function confirmCancellation(): Promise<void> {
		const isConfirmed = await confirmAction({
			title: "Cancel this request?",
			message: "The school will see that you withdrew it.",
			confirmLabel: "Cancel request",
			cancelLabel: "Keep it",
		})
		if (isConfirmed) await cancellation.submit()
	}

	if (!request) {
		return (
			<Screen header={<Header title="Request" detail={`for ${child.shortName}`} />}>
				<ScrollBody>
					<ResourcePlaceholder resource={resource} name="This request" />
				</ScrollBody>
			</Screen>
		)
	}
	return (
		<Screen
			header={
				<Header title={REQUEST_TYPE_APPEARANCES[request.type].label}>
					<Badge {...REQUEST_STATUS_APPEARANCES[request.status]} />
				</Header>
			}
			resource={resource}
			footer={
				(request.canCancel || cancellation.errorMessage) && (
					<>
						<Notice variant="danger" message={cancellation.errorMessage} />
						{request.canCancel && (
							<SubmitButton
								variant="secondary"
								label="Cancel request"
								busy={cancellation.isSubmitting}
								onPress={confirmCancellation}
							/>
						)}
					</>
				)
			}
		>
			<ScrollBody onRefresh={resource.refresh}>
				{isNew && request.status === "pending" && (
					<Notice variant="success" message="Sent to the school." />
				)}
				{needsAnotherGuardian(request, today) && (
					<Notice
						variant="danger"
						message={`${request.guardianName} can no longer collect ${child.shortName}. Send a new request with another adult.`}
					/>
				)}
				<RequestSummary child={child} request={request} today={today} />
			</ScrollBody>
		</Screen>
	)
}
