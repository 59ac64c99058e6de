import type { PropsWithChildren, ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { PullToRefresh } from "./PullToRefresh"

interface ScrollBodyProps extends PropsWithChildren {
	onRefresh?: () => Promise<unknown>
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactElement {
	const paddingBottom = useSafeAreaInsets().bottom + tokens.spacing.lg
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			refreshControl={onRefresh && <PullToRefresh refresh={onRefresh} />}
			contentContainerStyle={[styles.content, { paddingBottom }]}
		>
			{children}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: tokens.spacing.md, padding: tokens.spacing.lg },
})
