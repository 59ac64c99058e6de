import { type PropsWithChildren, type ReactElement, useRef } from "react"
import {
	type LayoutChangeEvent,
	Platform,
	ScrollView,
	StyleSheet,
	TextInput,
	View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { PullToRefresh } from "./PullToRefresh"

interface ScrollBodyProps extends PropsWithChildren {
	onRefresh?: () => Promise<unknown>
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
	const paddingBottom = useSafeAreaInsets().bottom + tokens.spacing.lg
	const scrollView = useRef<ScrollView>(null)
	const content = useRef<View>(null)

	/** The keyboard shrinks this view. Android then scrolls to the focused field; iOS does not. */
	function revealFocusedInput(event: LayoutChangeEvent): void {
		if (Platform.OS !== "ios" || !content.current) return
		const viewportHeight = event.nativeEvent.layout.height
		TextInput.State.currentlyFocusedInput()?.measureLayout(
			content.current,
			(_left, top, _width, height) => {
				const offset = top + height + tokens.spacing.xxl - viewportHeight
				if (offset > 0) scrollView.current?.scrollTo({ y: offset })
			},
		)
	}

	return (
		<ScrollView
			ref={scrollView}
			onLayout={revealFocusedInput}
			keyboardShouldPersistTaps="handled"
			refreshControl={onRefresh && <PullToRefresh refresh={onRefresh} />}
			contentContainerStyle={styles.container}
		>
			<View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
				{children}
			</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	content: { flexGrow: 1, gap: tokens.spacing.md, padding: tokens.spacing.lg },
})
