import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon } from "../components/ui/Icon"
import { Touchable } from "../components/ui/Touchable"
import { Typography } from "../components/ui/Typography"
import { tokens } from "../helpers/theme"
import { useColors } from "../hooks/useColors"
import { useUnreadCount } from "../hooks/useInbox"

const MAX_BADGE_COUNT = 99

const TABS = [
	{ name: "Today", icon: "sunny" },
	{ name: "Inbox", icon: "file-tray" },
	{ name: "Settings", icon: "settings" },
] as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const colors = useColors()
	const unreadCount = useUnreadCount()
	return (
		<View
			role="tablist"
			style={[
				styles.bar,
				{
					paddingBottom: insets.bottom,
					backgroundColor: colors.surface,
					borderColor: colors.border,
				},
			]}
		>
			{TABS.map(({ name, icon }) => {
				const isActive = state.routeNames[state.index] === name
				const badgeCount = name === "Inbox" ? unreadCount : 0
				return (
					<Touchable
						key={name}
						role="tab"
						aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
						aria-selected={isActive}
						onPress={() => navigation.navigate(name)}
						style={styles.tab}
					>
						<View
							style={[
								styles.circle,
								{ backgroundColor: isActive ? colors.primary : colors.surface },
							]}
						>
							<Icon
								name={isActive ? icon : `${icon}-outline`}
								color={isActive ? "onPrimary" : "textSecondary"}
								size={24}
							/>
							{badgeCount > 0 && (
								<View
									style={[
										styles.badge,
										{ backgroundColor: colors.danger, borderColor: colors.surface },
									]}
								>
									<Typography variant="caption" color="surface" allowFontScaling={false}>
										{Math.min(badgeCount, MAX_BADGE_COUNT)}
									</Typography>
								</View>
							)}
						</View>
						<Typography variant="caption" color={isActive ? "primary" : "textSecondary"}>
							{name}
						</Typography>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", paddingHorizontal: tokens.spacing.lg, borderTopWidth: 1 },
	tab: { flex: 1, alignItems: "center", gap: 1, paddingVertical: 6 },
	circle: {
		width: 42,
		height: 42,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 21,
	},
	badge: {
		position: "absolute",
		top: -3,
		right: -8,
		minWidth: 22,
		height: 22,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: tokens.spacing.xs,
		borderWidth: 2,
		borderRadius: 11,
	},
})
