/** A response body, and the time of its request in epoch milliseconds. */
export interface Snapshot<Body> {
	body: Body
	fetchedAt: number
}

export interface Resource<Data> {
	data: Data | undefined
	fetchedAt: number | undefined
	/** The failure of the latest request. Older data stays available. */
	error: unknown
	refresh: () => Promise<unknown>
}

export interface PagedResource<Page> extends Resource<Page[]> {
	hasNextPage: boolean
	loadNextPage: () => void
}
