import useSWR from "swr"
import type { Resource, Snapshot } from "../types/resources"

/** Reads `path` through the cache. `fallback` is shown while the cache has nothing newer. */
export function useResource<Body>(path: string, fallback?: Snapshot<Body>): Resource<Body> {
	const { data: cached, error, mutate } = useSWR<Snapshot<Body>>(path)
	const snapshot = fallback && fallback.fetchedAt > (cached?.fetchedAt ?? 0) ? fallback : cached
	return { data: snapshot?.body, fetchedAt: snapshot?.fetchedAt, error, refresh: () => mutate() }
}
