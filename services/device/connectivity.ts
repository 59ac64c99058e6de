import { addEventListener, configure } from "@react-native-community/netinfo"
import { createEmitter, type Unsubscribe } from "../../helpers/emitter"

export interface Connectivity {
	isOnline: () => boolean
	subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}

export function createConnectivity(): Connectivity {
	const changes = createEmitter<boolean>()
	let isOnline = true
	// NetInfo would otherwise poll a third-party address.
	configure({ reachabilityShouldRun: () => false })
	addEventListener((state) => {
		// isConnected is null until the first reading.
		const isConnected = state.isConnected !== false
		if (isConnected === isOnline) return
		isOnline = isConnected
		changes.emit(isOnline)
	})
	return { isOnline: () => isOnline, subscribe: changes.subscribe }
}
