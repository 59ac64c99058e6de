import { nanoid } from "@reduxjs/toolkit"
import { createBufferedEmitter, createEmitter } from "../../helpers/emitter"
import type { OpenedAlert, PushChannel } from "../../services/device/pushChannel"
import type { AlertEvent } from "../../types/api.generated"

interface FakePushChannel extends PushChannel {
	registeredTokens: Set<string>
	receivePush: (
		payload: Pick<AlertEvent, "title" | "body" | "deepLink"> & Partial<AlertEvent>,
	) => void
	openPush: (alert: OpenedAlert) => void
}

export function createFakePushChannel(token: string): FakePushChannel {
	const registeredTokens = new Set<string>()
	const receivedAlerts = createEmitter<AlertEvent>()
	const openedAlerts = createBufferedEmitter<OpenedAlert>()
	return {
		registeredTokens,
		async register() {
			registeredTokens.add(token)
			return token
		},
		onReceive: receivedAlerts.subscribe,
		onOpen: openedAlerts.subscribe,
		// This channel displays nothing.
		dismissAll: async () => undefined,
		receivePush: (payload) =>
			receivedAlerts.emit({ id: nanoid(), kind: "announcement", ...payload }),
		openPush: openedAlerts.emit,
	}
}
