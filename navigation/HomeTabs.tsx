import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { InboxScreen } from "../screens/inbox/InboxScreen"
import { SettingsScreen } from "../screens/settings/SettingsScreen"
import { TodayScreen } from "../screens/today/TodayScreen"
import type { TabRoutes } from "../types/navigation"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabRoutes>()

export function HomeTabs(): ReactElement {
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tabs.Screen name="Today" component={TodayScreen} />
			<Tabs.Screen name="Inbox" component={InboxScreen} />
			<Tabs.Screen name="Settings" component={SettingsScreen} />
		</Tabs.Navigator>
	)
}
