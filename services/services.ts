import type { ComponentType } from "react"
import type { TextInputProps } from "react-native"
import type { HttpAdapter } from "./api/httpClient"
import type { FetchStream } from "./api/updateStream"
import type { Authenticator } from "./device/authenticator"
import type { Connectivity } from "./device/connectivity"
import type { DateTimePicker } from "./device/dateTimePicker"
import type { DeviceInfo } from "./device/deviceInfo"
import type { Dialogs } from "./device/dialogs"
import type { CreateFilePart } from "./device/filePart"
import type { LocalNotifications } from "./device/localNotifications"
import type { NotificationPermission } from "./device/notificationPermission"
import type { PhotoPicker } from "./device/photoPicker"
import type { PushChannel } from "./device/pushChannel"
import type { ScreenPrivacy } from "./device/screenPrivacy"
import type { SecureStorage } from "./device/secureStorage"
import type { StoreReview } from "./device/storeReview"

/** Everything that depends on where the app runs. The entry point supplies it. */
export interface Services {
	serverUrl: string
	httpAdapter: HttpAdapter
	fetchStream: FetchStream
	authenticator: Authenticator
	connectivity: Connectivity
	createFilePart: CreateFilePart
	dateTimePicker: DateTimePicker
	deviceInfo: DeviceInfo
	dialogs: Dialogs
	localNotifications: LocalNotifications
	notificationPermission: NotificationPermission
	photoPicker: PhotoPicker
	pushChannel: PushChannel
	screenPrivacy: ScreenPrivacy
	secureStorage: SecureStorage
	/** A text input that keeps its bottom sheet above the keyboard. */
	SheetTextInput: ComponentType<TextInputProps>
	storeReview: StoreReview
}
