export type Unsubscribe = () => void

export interface Emitter<Value> {
	emit: (value: Value) => void
	subscribe: (listener: (value: Value) => void) => Unsubscribe
}

export function createEmitter<Value>(): Emitter<Value> {
	const listeners = new Set<(value: Value) => void>()
	return {
		emit: (value) => listeners.forEach((listener) => listener(value)),
		subscribe(listener) {
			listeners.add(listener)
			return () => {
				listeners.delete(listener)
			}
		},
	}
}

/** An emitter that keeps the values emitted before its first listener, and replays them to it. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
	const emitter = createEmitter<Value>()
	const buffer: Value[] = []
	const stopBuffering = emitter.subscribe((value) => buffer.push(value))
	return {
		emit: emitter.emit,
		subscribe(listener) {
			stopBuffering()
			buffer.splice(0).forEach((value) => listener(value))
			return emitter.subscribe(listener)
		},
	}
}
