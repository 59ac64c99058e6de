import type { InboxCategory } from "../types/api.generated"

export interface InboxFilter {
	label: string
	category?: InboxCategory
	emptyTitle: string
	emptyMessage: string
}

export const ALL_ITEMS_FILTER: InboxFilter = {
	label: "All",
	emptyTitle: "Nothing here yet",
	emptyMessage: "Announcements, replies and wallet alerts from your schools will appear here.",
}

export const INBOX_FILTERS: InboxFilter[] = [
	ALL_ITEMS_FILTER,
	{
		label: "Announcements",
		category: "announcement",
		emptyTitle: "No announcements",
		emptyMessage: "News from your children's schools will appear here.",
	},
	{
		label: "Replies",
		category: "reply",
		emptyTitle: "No replies yet",
		emptyMessage: "When the school answers a request, you'll find it here.",
	},
	{
		label: "Wallet",
		category: "wallet",
		emptyTitle: "No wallet alerts",
		emptyMessage: "Top-ups, low balances and declined purchases will appear here.",
	},
	{
		label: "Security",
		category: "security",
		emptyTitle: "No security alerts",
		emptyMessage: "We'll tell you here about new sign-ins and blocked cards.",
	},
]
