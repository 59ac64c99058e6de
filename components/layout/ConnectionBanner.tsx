import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatTimestamp } from "../../helpers/dates"
import { joinDetails } from "../../helpers/text"
import { tokens } from "../../helpers/theme"
import { useToday } from "../../hooks/useClock"
import { useColors } from "../../hooks/useColors"
import { useIsOnline } from "../../hooks/useIsOnline"
import { describeError } from "../../services/api/errorMessages"
import type { Resource } from "../../types/resources"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"

interface ConnectionBannerProps {
	resource: Resource<unknown> | undefined
}

/** Says that the phone is offline, or that the data on screen could not be refreshed. */
export function ConnectionBanner({ resource }: ConnectionBannerProps): ReactElement | null {
	const isOnline = useIsOnline()
	const today = useToday()
	const style = [styles.banner, { backgroundColor: useColors().warningBackground }]

	if (!isOnline) {
		const age = resource?.fetchedAt ? `updated ${formatTimestamp(resource.fetchedAt, today)}` : null
		return (
			<View aria-live="polite" style={style}>
				<Icon name="cloud-offline" color="warning" size={18} />
				<Typography variant="label" color="warning">
					{joinDetails("Offline", age)}
				</Typography>
			</View>
		)
	}
	if (!resource?.error || resource.data === undefined) return null
	return (
		<Touchable aria-live="polite" onPress={resource.refresh} style={[style, styles.retry]}>
			<Icon name="refresh" color="warning" size={18} />
			<Typography variant="label" color="warning">
				{describeError(resource.error)}
			</Typography>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: tokens.spacing.sm,
		paddingHorizontal: tokens.spacing.lg,
		paddingVertical: tokens.spacing.sm,
	},
	retry: { minHeight: tokens.size.touchTarget },
})
