import { addEventListener } from "@react-native-community/netinfo"
import { createConnectivity } from "../../../services/device/connectivity"

it("reports each change once, and counts an unknown state as online", () => {
	const listener = jest.fn()
	createConnectivity().subscribe(listener)
	const [emitState] = jest.mocked(addEventListener).mock.lastCall

	for (const isConnected of [null, false, false, true]) emitState({ isConnected })

	expect(listener.mock.calls).toEqual([[false], [true]])
})
