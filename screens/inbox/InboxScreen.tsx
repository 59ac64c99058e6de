import { type ReactElement, useState } from "react"
import { CategoryFilter } from "../../components/inbox/CategoryFilter"
import { InboxRow } from "../../components/inbox/InboxRow"
import { GroupedList } from "../../components/layout/GroupedList"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { SubmitButton } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { StateMessage } from "../../components/ui/StateMessage"
import { ALERT_APPEARANCES } from "../../helpers/alerts"
import { getLagosDay } from "../../helpers/dates"
import { resolveDeepLink } from "../../helpers/deepLinks"
import { ALL_ITEMS_FILTER } from "../../helpers/inbox"
import { useToday } from "../../hooks/useClock"
import { useInbox, useMarkAllRead, useMarkItemRead, useUnreadCount } from "../../hooks/useInbox"
import { createNavigationAction, useStackNavigation } from "../../hooks/useStackNavigation"
import type { InboxItemResponse } from "../../types/api.generated"

const ALL_ITEMS_APPEARANCE = { icon: "file-tray", variant: "brand" } as const

export function InboxScreen(): ReactElement {
	const navigation = useStackNavigation()
	const [filter, setFilter] = useState(ALL_ITEMS_FILTER)
	const pages = useInbox(filter.category)
	const unreadCount = useUnreadCount()
	const markItemRead = useMarkItemRead()
	const markAllRead = useMarkAllRead()
	const today = useToday()

	const items = (pages.data ?? []).flatMap((page) => page.items)
	const sections = [
		{ title: "Today", items: items.filter((item) => getLagosDay(item.at) >= today) },
		{ title: "Earlier", items: items.filter((item) => getLagosDay(item.at) < today) },
	]

	function openItem(item: InboxItemResponse): void {
		const target = resolveDeepLink(item.deepLink)
		// These screens show all that the item says.
		if (target.name === "RequestDetail" || target.name === "SignedInPhones") {
			if (!item.read) void markItemRead(item.id)
			navigation.dispatch(createNavigationAction(target))
		} else {
			const listed = { body: item, fetchedAt: pages.fetchedAt ?? 0 }
			navigation.navigate("InboxItem", { itemId: item.id, listed })
		}
	}

	const { icon, variant } = filter.category
		? ALERT_APPEARANCES[filter.category]
		: ALL_ITEMS_APPEARANCE
	return (
		<Screen
			resource={pages}
			footer={
				markAllRead.errorMessage && <Notice variant="danger" message={markAllRead.errorMessage} />
			}
			header={
				<Header isTab title="Inbox">
					{unreadCount > 0 && (
						<SubmitButton
							small
							variant="link"
							label="Mark all read"
							busy={markAllRead.isSubmitting}
							onPress={markAllRead.submit}
						/>
					)}
				</Header>
			}
		>
			<CategoryFilter value={filter} onChange={setFilter} />
			{items.length > 0 ? (
				<GroupedList
					key={filter.label}
					resource={pages}
					sections={sections}
					renderRow={(item) => (
						<InboxRow item={item} today={today} onPress={() => openItem(item)} />
					)}
				/>
			) : (
				<ScrollBody onRefresh={pages.refresh}>
					{pages.data ? (
						<StateMessage
							icon={icon}
							variant={variant}
							title={filter.emptyTitle}
							message={filter.emptyMessage}
						/>
					) : (
						<ResourcePlaceholder resource={pages} name="Your inbox" />
					)}
				</ScrollBody>
			)}
		</Screen>
	)
}
