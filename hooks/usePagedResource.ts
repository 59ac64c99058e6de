import { useEffect } from "react"
import useSWRInfinite from "swr/infinite"
import { useRuntime } from "../contexts/runtime"
import { matchesChangedPaths } from "../services/api/paths"
import type { PagedResource, Snapshot } from "../types/resources"

/** Reads `firstPath`, then on demand each path that `getNextPath` derives from the last page. */
export function usePagedResource<Page>(
	firstPath: string,
	getNextPath: (lastPage: Page) => string | null,
): PagedResource<Page> {
	const { cache, changedPaths, connectivity } = useRuntime()
	const { data, error, mutate, size, setSize } = useSWRInfinite<Snapshot<Page>>(
		(_index, previous: Snapshot<Page> | null) =>
			previous ? getNextPath(previous.body) : firstPath,
		{ revalidateOnMount: true },
	)

	// SWR's key filters skip paged resources, so each one watches the changes itself.
	useEffect(
		() =>
			changedPaths.subscribe((paths) => {
				if (matchesChangedPaths(firstPath, paths)) void mutate()
			}),
		[changedPaths, firstPath, mutate],
	)

	// Another screen may have cached the first page as a plain resource.
	const cachedFirstPage: Snapshot<Page> | undefined = cache.get(firstPath)?.data
	const snapshots = data ?? (cachedFirstPage && [cachedFirstPage])
	const pages = snapshots?.map((snapshot) => snapshot.body)
	const lastPage = pages?.at(-1)
	const nextPath = lastPage === undefined ? null : getNextPath(lastPage)
	return {
		data: pages,
		fetchedAt: snapshots?.[0]?.fetchedAt,
		error,
		refresh: () => mutate(),
		hasNextPage: nextPath !== null,
		loadNextPage() {
			if (nextPath === null || !pages || size > pages.length) return
			// SWR would append a cached page without checking it, however old it is.
			if (connectivity.isOnline() && !error) cache.delete(nextPath)
			void setSize(pages.length + 1)
		},
	}
}
