import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { useNavigation } from "@react-navigation/native"
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from "react"
import { Keyboard, StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { useBackButton } from "../../hooks/useBackButton"
import { useColors } from "../../hooks/useColors"
import { Typography } from "./Typography"

interface SheetProps extends PropsWithChildren {
	title: string
	onClose: () => void
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
	const colors = useColors()
	const insets = useSafeAreaInsets()
	const navigation = useNavigation()
	const modal = useRef<BottomSheetModal>(null)

	useEffect(() => {
		Keyboard.dismiss()
		modal.current?.present()
	}, [])
	// A tapped alert can open another screen beneath the sheet.
	useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose])
	useBackButton(onClose)

	return (
		<BottomSheetModal
			ref={modal}
			onDismiss={onClose}
			accessible={false}
			topInset={insets.top}
			keyboardBlurBehavior="restore"
			// The gesture would take the drags of a picker wheel.
			enableContentPanningGesture={false}
			backdropComponent={Backdrop}
			backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
			handleIndicatorStyle={[styles.handle, { backgroundColor: colors.inputBorder }]}
		>
			<BottomSheetScrollView
				aria-modal
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[
					styles.content,
					{ paddingBottom: insets.bottom + tokens.spacing.lg },
				]}
			>
				<Typography role="heading" variant="heading">
					{title}
				</Typography>
				{children}
			</BottomSheetScrollView>
		</BottomSheetModal>
	)
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
	return (
		<BottomSheetBackdrop
			{...props}
			accessibilityLabel="Close"
			appearsOnIndex={0}
			disappearsOnIndex={-1}
		/>
	)
}

const styles = StyleSheet.create({
	background: { borderRadius: tokens.radius.sheet },
	handle: { width: 40 },
	content: {
		paddingHorizontal: tokens.spacing.lg,
		paddingTop: tokens.spacing.xs,
		gap: tokens.spacing.md,
	},
})
