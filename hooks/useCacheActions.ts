import { useMemo } from "react"
import { useSWRConfig } from "swr"
import { useRuntime } from "../contexts/runtime"
import { CHILDREN_PATH, matchesChangedPaths } from "../services/api/paths"
import type { ChildResponse } from "../types/api.generated"
import type { Snapshot } from "../types/resources"

interface CacheActions {
	/** Reloads the resources at `paths` that are on screen. Others reload when they next mount. */
	revalidatePaths: (paths: string[]) => void
	/** Applies the result of a write at once, so that it shows even if the reload fails. */
	updateResource: <Body>(path: string, update: (body: Body) => Body) => void
	updateChild: (childId: string, update: (child: ChildResponse) => ChildResponse) => void
}

export function useCacheActions(): CacheActions {
	const { changedPaths } = useRuntime()
	const { mutate } = useSWRConfig()

	return useMemo(() => {
		function updateResource<Body>(path: string, update: (body: Body) => Body): void {
			void mutate<Snapshot<Body>>(
				path,
				(snapshot) => snapshot && { ...snapshot, body: update(snapshot.body) },
			)
		}

		return {
			updateResource,
			revalidatePaths(paths) {
				void mutate((key) => matchesChangedPaths(key, paths))
				changedPaths.emit(paths)
			},
			updateChild: (childId, update) =>
				updateResource<ChildResponse[]>(CHILDREN_PATH, (children) =>
					children.map((child) => (child.id === childId ? update(child) : child)),
				),
		}
	}, [changedPaths, mutate])
}
