import type { StackTarget } from "../types/navigation"

const ID = "([0-9a-f-]{36})"
const CHILD_LINK_PATTERN = new RegExp(`^otide://children/${ID}(/[a-z]+)?$`)
const REQUEST_LINK_PATTERN = new RegExp(`^otide://children/${ID}/requests/${ID}$`)
const INBOX_LINK_PATTERN = new RegExp(`^otide://inbox/${ID}$`)

const CHILD_SCREENS_BY_PATH = new Map([
	["", "ChildHub" as const],
	["/activity", "Activity" as const],
	["/cards", "ReportCard" as const],
	["/pickup", "Pickup" as const],
	["/requests", "Requests" as const],
	["/wallet", "Wallet" as const],
])

/** A new object each time: navigation ignores a target that it has already opened. */
export function createTodayTarget(): StackTarget {
	return { name: "Tabs", params: { screen: "Today" } }
}

/** Returns the screen that `link` opens. An unknown link opens Today. */
export function resolveDeepLink(link: string): StackTarget {
	if (link === "otide://settings") return { name: "Tabs", params: { screen: "Settings" } }
	if (link === "otide://settings/sessions") return { name: "SignedInPhones", params: undefined }

	const [, itemId] = INBOX_LINK_PATTERN.exec(link) ?? []
	if (itemId) return { name: "InboxItem", params: { itemId } }

	const [, requestChildId, requestId] = REQUEST_LINK_PATTERN.exec(link) ?? []
	if (requestChildId && requestId) {
		return { name: "RequestDetail", params: { childId: requestChildId, requestId } }
	}

	const [, childId, path = ""] = CHILD_LINK_PATTERN.exec(link) ?? []
	const name = CHILD_SCREENS_BY_PATH.get(path)
	return childId && name ? { name, params: { childId } } : createTodayTarget()
}
