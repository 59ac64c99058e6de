import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import { useDispatch } from "react-redux"
import { useRuntime } from "../contexts/runtime"
import { ratingPrompted } from "../store/preferences"
import { type RootState, useStoreSelector } from "../store/store"

const MIN_LAUNCH_COUNT = 10

function selectIsRatingDue({ preferences, lock }: RootState): boolean {
	const { launchCount, hasSubmittedRequest, ratingPromptShown } = preferences
	return (
		launchCount >= MIN_LAUNCH_COUNT && hasSubmittedRequest && !ratingPromptShown && !lock.isLocked
	)
}

/** Asks for a rating once, when it is due and the calling screen is in front. */
export function useRatingPrompt(): void {
	const { storeReview } = useRuntime()
	const isDue = useStoreSelector(selectIsRatingDue)
	const isFocused = useIsFocused()
	const dispatch = useDispatch()

	useEffect(() => {
		if (!isDue || !isFocused) return
		dispatch(ratingPrompted())
		void storeReview.requestPrompt()
	}, [isDue, isFocused, storeReview, dispatch])
}
