import { type ReactElement, useEffect, useEffectEvent } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Button } from "../../components/ui/Button"
import { Card, RowCard } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { Typography } from "../../components/ui/Typography"
import { ALERT_APPEARANCES } from "../../helpers/alerts"
import { formatLagosTime, formatRelativeDay, getLagosDay } from "../../helpers/dates"
import { createTodayTarget, resolveDeepLink } from "../../helpers/deepLinks"
import { joinDetails } from "../../helpers/text"
import { useToday } from "../../hooks/useClock"
import { useInboxItem, useMarkItemRead } from "../../hooks/useInbox"
import { createNavigationAction } from "../../hooks/useStackNavigation"
import { hasErrorCode } from "../../services/api/errors"
import type { InboxCategory } from "../../types/api.generated"
import type { StackRoutes, StackScreenProps } from "../../types/navigation"

const TITLES: Record<InboxCategory, string> = {
	announcement: "Announcement",
	reply: "School's reply",
	wallet: "Wallet alert",
	security: "Security alert",
}

const LINK_LABELS: Partial<Record<keyof StackRoutes, string>> = {
	Pickup: "Open Pickup",
	ReportCard: "See cards",
	RequestDetail: "See request",
	SignedInPhones: "See signed-in phones",
	Wallet: "Open Wallet",
}

export function InboxItemScreen({
	navigation,
	route,
}: StackScreenProps<"InboxItem">): ReactElement {
	const { itemId, listed } = route.params
	const resource = useInboxItem(itemId, listed)
	const markItemRead = useEffectEvent(useMarkItemRead())
	const today = useToday()
	const item = resource.data
	const isUnread = item?.read === false
	const isGone = hasErrorCode(resource.error, "not_found")

	useEffect(() => {
		if (isUnread) void markItemRead(itemId)
	}, [isUnread, itemId])
	useEffect(() => {
		if (isGone) navigation.dispatch(createNavigationAction(createTodayTarget()))
	}, [isGone, navigation])

	if (!item) {
		return (
			<Screen header={<Header title="Inbox" />}>
				<ScrollBody>
					<ResourcePlaceholder resource={resource} name="This message" />
				</ScrollBody>
			</Screen>
		)
	}

	const target = resolveDeepLink(item.deepLink)
	const linkLabel = LINK_LABELS[target.name]
	const sentAt = `${formatRelativeDay(getLagosDay(item.at), today)}, ${formatLagosTime(item.at)}`
	return (
		<Screen
			header={<Header title={TITLES[item.category]} />}
			resource={resource}
			footer={
				linkLabel && (
					<Button
						label={linkLabel}
						onPress={() => navigation.dispatch(createNavigationAction(target))}
					/>
				)
			}
		>
			<ScrollBody>
				<RowCard>
					<ListRow
						leading={<IconTile {...ALERT_APPEARANCES[item.category]} size={44} />}
						title={item.schoolName ?? "Otide"}
						subtitle={joinDetails(item.childName, sentAt)}
					/>
				</RowCard>
				<Card>
					<Typography role="heading" variant="heading">
						{item.title}
					</Typography>
					<Typography selectable>{item.body}</Typography>
				</Card>
			</ScrollBody>
		</Screen>
	)
}
