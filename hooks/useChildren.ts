import { useMemo } from "react"
import { type Child, clearDailyValues, decorateChildren } from "../helpers/children"
import { getLagosDay } from "../helpers/dates"
import { CHILDREN_PATH } from "../services/api/paths"
import type { ChildResponse } from "../types/api.generated"
import type { Resource } from "../types/resources"
import { useToday } from "./useClock"
import { useResource } from "./useResource"

export function useChildren(): Resource<Child[]> {
	const resource = useResource<ChildResponse[]>(CHILDREN_PATH)
	const today = useToday()
	const { data, fetchedAt = 0 } = resource
	const isFromEarlierDay = getLagosDay(fetchedAt) < today
	const children = useMemo(
		() => data && decorateChildren(isFromEarlierDay ? data.map(clearDailyValues) : data),
		[data, isFromEarlierDay],
	)
	return { ...resource, data: children }
}
