import { type ReactElement, useState } from "react"
import { RefreshControl, type ViewProps } from "react-native"
import { useColors } from "../../hooks/useColors"

/** On Android, the scroll view adds itself and its style to these props. */
interface PullToRefreshProps extends ViewProps {
	refresh: () => Promise<unknown>
}

export function PullToRefresh({ refresh, ...viewProps }: PullToRefreshProps): ReactElement {
	const { primary, surface } = useColors()
	const [isRefreshing, setIsRefreshing] = useState(false)

	async function handleRefresh(): Promise<void> {
		setIsRefreshing(true)
		await refresh()
		setIsRefreshing(false)
	}

	return (
		<RefreshControl
			{...viewProps}
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={primary}
			colors={[primary]}
			progressBackgroundColor={surface}
		/>
	)
}
