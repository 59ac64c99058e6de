import { buildChildPath } from "../services/api/paths"
import type { EventResponse } from "../types/api.generated"
import type { Resource } from "../types/resources"
import { useResource } from "./useResource"

export function useEvents(
	childId: string,
	firstDay: string,
	lastDay: string,
): Resource<EventResponse[]> {
	return useResource(`${buildChildPath(childId, "events")}?from=${firstDay}&to=${lastDay}`)
}
