import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { ReportCardScreen } from "../screens/cards/ReportCardScreen"
import { ActivityScreen } from "../screens/child/ActivityScreen"
import { ChildHubScreen } from "../screens/child/ChildHubScreen"
import { ChildProfileScreen } from "../screens/child/ChildProfileScreen"
import { withChild } from "../screens/child/withChild"
import { InboxItemScreen } from "../screens/inbox/InboxItemScreen"
import { LockSetupScreen } from "../screens/lock/LockSetupScreen"
import { AddGuardianScreen } from "../screens/pickup/AddGuardianScreen"
import { GuardianDetailScreen } from "../screens/pickup/GuardianDetailScreen"
import { PickupScreen } from "../screens/pickup/PickupScreen"
import { NewRequestScreen } from "../screens/requests/NewRequestScreen"
import { RequestDetailScreen } from "../screens/requests/RequestDetailScreen"
import { RequestsScreen } from "../screens/requests/RequestsScreen"
import { DeleteAccountScreen } from "../screens/settings/DeleteAccountScreen"
import { SignedInPhonesScreen } from "../screens/settings/SignedInPhonesScreen"
import { CodeEntryScreen } from "../screens/signIn/CodeEntryScreen"
import { PhoneEntryScreen } from "../screens/signIn/PhoneEntryScreen"
import { WalletScreen } from "../screens/wallet/WalletScreen"
import { selectStage, useStoreSelector } from "../store/store"
import type { StackRoutes } from "../types/navigation"
import { HomeTabs } from "./HomeTabs"

const Stack = createNativeStackNavigator<StackRoutes>()

const SCREENS_BY_STAGE = {
	signIn: (
		<>
			<Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
			<Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
		</>
	),
	lockSetup: <Stack.Screen name="LockSetup" component={LockSetupScreen} />,
	home: (
		<>
			<Stack.Screen name="Tabs" component={HomeTabs} />
			<Stack.Screen name="ChildHub" component={withChild(ChildHubScreen)} />
			<Stack.Screen name="Activity" component={withChild(ActivityScreen)} />
			<Stack.Screen name="Requests" component={withChild(RequestsScreen)} />
			<Stack.Screen name="NewRequest" component={withChild(NewRequestScreen)} />
			<Stack.Screen name="RequestDetail" component={withChild(RequestDetailScreen)} />
			<Stack.Screen name="Pickup" component={withChild(PickupScreen)} />
			<Stack.Screen name="AddGuardian" component={withChild(AddGuardianScreen)} />
			<Stack.Screen name="GuardianDetail" component={withChild(GuardianDetailScreen)} />
			<Stack.Screen name="ReportCard" component={withChild(ReportCardScreen)} />
			<Stack.Screen name="Wallet" component={withChild(WalletScreen)} />
			<Stack.Screen name="Profile" component={withChild(ChildProfileScreen)} />
			<Stack.Screen name="InboxItem" component={InboxItemScreen} />
			<Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
			<Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
		</>
	),
}

export function RootStack(): ReactElement {
	const stage = useStoreSelector(selectStage)
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			{SCREENS_BY_STAGE[stage]}
		</Stack.Navigator>
	)
}
