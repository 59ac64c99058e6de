import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import {
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { useLockTimer } from "../hooks/useAppLock"
import { useColors } from "../hooks/useColors"
import { useAccountErasure, useRemovedChildErasure } from "../hooks/useErasure"
import { useLiveUpdates } from "../hooks/useLiveUpdates"
import { usePushRegistration } from "../hooks/usePush"
import { createNavigationAction } from "../hooks/useStackNavigation"
import { selectIsLocked, selectSessionToken, selectStage, useStoreSelector } from "../store/store"
import type { StackRoutes, StackTarget } from "../types/navigation"
import { LockGate } from "./LockGate"
import { RootStack } from "./RootStack"
import { useDeepLinks } from "./useDeepLinks"
import { useDraftRecovery } from "./useDraftRecovery"

export function RootNavigator(): ReactElement {
	const { background } = useColors()
	const navigation = useNavigationContainerRef<StackRoutes>()
	const token = useStoreSelector(selectSessionToken)
	const isHomeVisible = useStoreSelector(
		(state) => selectStage(state) === "home" && !selectIsLocked(state),
	)
	const [isReady, setIsReady] = useState(false)
	const [target, setTarget] = useState<StackTarget>()
	const openedTarget = useRef<StackTarget>(undefined)

	useDeepLinks(setTarget)
	useDraftRecovery(setTarget)
	// A target waits for sign-in and unlocking.
	useEffect(() => {
		if (!isReady || !isHomeVisible || !target || target === openedTarget.current) return
		openedTarget.current = target
		navigation.dispatch(createNavigationAction(target))
	}, [isReady, isHomeVisible, target, navigation])

	return (
		<NavigationContainer
			ref={navigation}
			onReady={() => setIsReady(true)}
			documentTitle={{ enabled: false }}
			theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
		>
			{token ? <SignedInEffects token={token} /> : <SignedOutEffects />}
			<LockGate>
				<BottomSheetModalProvider>
					<RootStack />
				</BottomSheetModalProvider>
			</LockGate>
		</NavigationContainer>
	)
}

interface SignedInEffectsProps {
	token: string
}

function SignedInEffects({ token }: SignedInEffectsProps): null {
	useLiveUpdates(token)
	usePushRegistration()
	useLockTimer()
	useRemovedChildErasure()
	return null
}

function SignedOutEffects(): null {
	useAccountErasure()
	return null
}
