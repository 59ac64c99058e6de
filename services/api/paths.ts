export const CHILDREN_PATH = "/children"
export const INBOX_PATH = "/inbox"
/** In a list of changed paths, stands for every resource. */
export const ANY_PATH = "*"

type ChildSubresource = "events" | "guardians" | "purchases" | "requests" | "wallet"

export function buildChildPath(childId: string, subresource: ChildSubresource): string {
	return `${CHILDREN_PATH}/${childId}/${subresource}`
}

/** Whether the cache `key`, without its query string, is among `changedPaths`. */
export function matchesChangedPaths(key: unknown, changedPaths: string[]): boolean {
	const [path] = String(key).split("?")
	return changedPaths.some((changedPath) => changedPath === ANY_PATH || changedPath === path)
}
