import { openUpdateStream } from "../../services/api/updateStream"
import { buildAlert } from "../support/factories"
import { FakeServer } from "../support/fakeServer"

let server: FakeServer
let closeStream: () => void
const handlers = { onAlert: jest.fn(), onResourcesChanged: jest.fn(), onUnauthorized: jest.fn() }

function openStream(fetchStream = server.fetchStream) {
	closeStream = openUpdateStream({ fetchStream, serverUrl: "", token: "token-1", ...handlers })
}

beforeEach(() => {
	server = new FakeServer()
})
afterEach(() => closeStream())

it("reads an event that arrives one byte at a time", async () => {
	openStream()

	for (const byte of Buffer.from(`event: alert\ndata: ${JSON.stringify(buildAlert())}\n\n`)) {
		server.streams[0].controller.enqueue(Uint8Array.of(byte))
	}
	await jest.advanceTimersByTimeAsync(1)

	expect(handlers.onAlert).toHaveBeenCalledWith(buildAlert())
})

it("reconnects after the server closes the stream", async () => {
	openStream()

	server.streams[0].controller.close()
	await jest.advanceTimersByTimeAsync(1500)

	expect(server.streams).toHaveLength(2)
})

it("reconnects when the pings stop", async () => {
	openStream()

	await jest.advanceTimersByTimeAsync(52_000)

	expect(server.streams.map(({ signal }) => signal.aborted)).toEqual([true, false])
})

it("does not reconnect once closed", async () => {
	openStream()

	closeStream()
	await jest.advanceTimersByTimeAsync(60_000)

	expect(server.streams).toHaveLength(1)
})

it("reports a 401", async () => {
	openStream(async () => ({ status: 401, body: null }))
	await jest.advanceTimersByTimeAsync(1)

	expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1)
})
