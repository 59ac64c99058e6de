import { Image } from "expo-image"
import { type ReactElement, useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react"
import { BackHandler, Keyboard, StyleSheet, View } from "react-native"
import { useDispatch } from "react-redux"
import logo from "../../assets/logo.svg"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Button, SubmitButton } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { Typography } from "../../components/ui/Typography"
import { useRuntime } from "../../contexts/runtime"
import { tokens } from "../../helpers/theme"
import { useSignOut } from "../../hooks/useAccount"
import { useIsLockAvailable } from "../../hooks/useAppLock"
import { useBackButton } from "../../hooks/useBackButton"
import { isAppActive, subscribeToAppState } from "../../services/device/appState"
import { appUnlocked } from "../../store/lock"
import { lockChosen } from "../../store/preferences"

export function LockScreen(): ReactElement {
	const { authenticator } = useRuntime()
	const isAvailable = useIsLockAvailable()
	const isActive = useSyncExternalStore(subscribeToAppState, isAppActive)
	const signOut = useSignOut()
	const dispatch = useDispatch()
	const hasPrompted = useRef(false)

	async function unlockApp(): Promise<void> {
		if ((await authenticator.authenticate("Unlock Otide")) === "authenticated")
			dispatch(appUnlocked())
	}

	async function submitSignOut(): Promise<void> {
		// Without a passcode, the lock would shut the parent out again after the next sign-in.
		if ((await signOut.submit()) && !isAvailable) dispatch(lockChosen(false))
	}

	// The prompt itself changes the app state, so it opens automatically only once per lock.
	const promptOnce = useEffectEvent(() => {
		if (hasPrompted.current) return
		hasPrompted.current = true
		void unlockApp()
	})
	useEffect(() => {
		Keyboard.dismiss()
		if (isActive) promptOnce()
	}, [isActive])
	useBackButton(() => BackHandler.exitApp())

	return (
		<Screen
			footer={
				<>
					<Notice variant="danger" message={signOut.errorMessage} />
					{isAvailable && <Button icon="finger-print" label="Unlock" onPress={unlockApp} />}
					<SubmitButton
						variant={isAvailable ? "link" : "primary"}
						label="Sign out"
						busy={signOut.isSubmitting}
						onPress={submitSignOut}
					/>
				</>
			}
		>
			<ScrollBody>
				<View style={styles.content}>
					<Image source={logo} style={styles.logo} />
					<Typography role="heading" variant="heading" centered>
						Otide is locked
					</Typography>
					<Typography color="textSecondary" centered>
						{isAvailable
							? "Use your fingerprint, face or phone passcode to continue."
							: "This phone no longer has a passcode. Sign out, then sign in again with a new code."}
					</Typography>
				</View>
			</ScrollBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	content: {
		marginVertical: "auto",
		alignItems: "center",
		gap: tokens.spacing.sm,
		padding: tokens.spacing.lg,
	},
	logo: { width: 96, height: 96, marginBottom: tokens.spacing.lg },
})
