import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useColors } from "../hooks/useColors"
import { LockScreen } from "../screens/lock/LockScreen"
import { useStoreSelector } from "../store/store"

/** Hides `children` behind the lock without unmounting them, so that typed input survives. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
	const backgroundColor = useColors().background
	const { isLocked, lastBackgroundAt } = useStoreSelector((state) => state.lock)
	// Hiding from the start of the background prevents a frame of content on return.
	const isHidden = isLocked || lastBackgroundAt !== null
	return (
		<View style={[styles.container, { backgroundColor }]}>
			<View
				collapsable={false}
				aria-hidden={isHidden}
				style={[styles.container, isHidden && styles.hidden]}
			>
				{children}
			</View>
			{isLocked && (
				<View style={StyleSheet.absoluteFill}>
					<LockScreen />
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	hidden: { opacity: 0, pointerEvents: "none" },
})
