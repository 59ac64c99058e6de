import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useEffect, useEffectEvent } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsOnline } from "../../hooks/useIsOnline"
import type { PagedResource } from "../../types/resources"
import { SectionTitle } from "../ui/SectionTitle"
import { PullToRefresh } from "./PullToRefresh"

interface ListSection<Item> {
	title: string
	detail?: string
	items: Item[]
}

type ListEntry<Item> =
	| { type: "title"; key: string; title: string; detail?: string }
	| { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean }

interface GroupedListProps<Item> {
	resource: PagedResource<unknown>
	/** A section without items is left out. */
	sections: ListSection<Item>[]
	renderRow: (item: Item) => ReactElement
	header?: ReactElement
}

function flattenSection<Item extends { id: string }>({
	title,
	detail,
	items,
}: ListSection<Item>): ListEntry<Item>[] {
	const rows = items.map((item, index): ListEntry<Item> => ({
		type: "row",
		key: item.id,
		item,
		isFirst: index === 0,
		isLast: index === items.length - 1,
	}))
	return rows.length === 0 ? [] : [{ type: "title", key: title, title, detail }, ...rows]
}

/** A virtualised, paged list that draws each section as a card. */
export function GroupedList<Item extends { id: string }>({
	resource,
	sections,
	renderRow,
	header,
}: GroupedListProps<Item>): ReactElement {
	const colors = useColors()
	const isOnline = useIsOnline()
	const paddingBottom = useSafeAreaInsets().bottom + tokens.spacing.xs
	const rowColors = { backgroundColor: colors.surface, borderColor: colors.border }

	const entries = sections.flatMap(flattenSection)
	const needsFirstRows = entries.length === 0 && resource.hasNextPage
	const loadNextPage = useEffectEvent(resource.loadNextPage)
	// FlashList does not report the end of an empty list.
	useEffect(() => {
		if (needsFirstRows) loadNextPage()
	}, [needsFirstRows])

	function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
		if (entry.type === "title") {
			return (
				<View style={styles.title}>
					<SectionTitle title={entry.title} detail={entry.detail} />
				</View>
			)
		}
		return (
			<View
				style={[
					styles.row,
					rowColors,
					entry.isFirst && styles.firstRow,
					entry.isLast && styles.lastRow,
				]}
			>
				<View style={!entry.isFirst && [styles.divider, rowColors]}>{renderRow(entry.item)}</View>
			</View>
		)
	}

	const isLoadingMore = resource.hasNextPage && isOnline && !resource.error
	return (
		<FlashList
			data={entries}
			renderItem={renderEntry}
			keyExtractor={(entry) => entry.key}
			getItemType={(entry) => entry.type}
			// By default a new first item would be inserted above the viewport, out of sight.
			maintainVisibleContentPosition={{ disabled: true }}
			onEndReached={resource.loadNextPage}
			onEndReachedThreshold={1}
			refreshControl={<PullToRefresh refresh={resource.refresh} />}
			ListHeaderComponent={header}
			ListFooterComponent={
				isLoadingMore ? (
					<ActivityIndicator
						aria-label="Loading more"
						color={colors.primary}
						style={styles.title}
					/>
				) : null
			}
			contentContainerStyle={{ ...styles.content, paddingBottom }}
		/>
	)
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: tokens.spacing.lg, paddingTop: tokens.spacing.md },
	title: { paddingBottom: tokens.spacing.md },
	row: { paddingHorizontal: tokens.spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
	firstRow: {
		borderTopWidth: 1,
		borderTopLeftRadius: tokens.radius.card,
		borderTopRightRadius: tokens.radius.card,
	},
	lastRow: {
		marginBottom: tokens.spacing.md,
		borderBottomWidth: 1,
		borderBottomLeftRadius: tokens.radius.card,
		borderBottomRightRadius: tokens.radius.card,
	},
	divider: { borderTopWidth: 1 },
})
