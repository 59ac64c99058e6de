import type { NavigatorScreenParams } from "@react-navigation/native"
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from "@react-navigation/native-stack"
import type { InboxItemResponse, RequestResponse, SendCodeBody } from "./api.generated"
import type { GuardianFormValues } from "./guardians"
import type { Snapshot } from "./resources"

export interface PendingSignIn extends SendCodeBody {
	sentAt: number
}

export interface ChildParams {
	childId: string
}

export type TabRoutes = {
	Today: undefined
	Inbox: undefined
	Settings: undefined
}

/** A `listed` parameter is the list's copy of the item, shown until the item itself loads. */
export type StackRoutes = {
	PhoneEntry: undefined
	CodeEntry: PendingSignIn
	LockSetup: undefined
	Tabs: NavigatorScreenParams<TabRoutes> | undefined
	ChildHub: ChildParams
	Activity: ChildParams & { day?: string }
	Requests: ChildParams
	NewRequest: ChildParams
	RequestDetail: ChildParams & {
		requestId: string
		listed?: Snapshot<RequestResponse>
		isNew?: boolean
	}
	Pickup: ChildParams
	AddGuardian: ChildParams & { values?: GuardianFormValues }
	GuardianDetail: ChildParams & { guardianId: string }
	ReportCard: ChildParams & { cardId?: string }
	Wallet: ChildParams
	Profile: ChildParams
	InboxItem: { itemId: string; listed?: Snapshot<InboxItemResponse> }
	SignedInPhones: undefined
	DeleteAccount: undefined
}

export type StackNavigation = NativeStackNavigationProp<StackRoutes>

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
	StackRoutes,
	Name
>

export type StackTarget = {
	[Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] }
}[keyof StackRoutes]
