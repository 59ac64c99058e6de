import AsyncStorage from "@react-native-async-storage/async-storage"
import { PersistentCache } from "../../services/api/cache"

function buildState(length = 10) {
	return { data: { body: ["x".repeat(length)], fetchedAt: 1 } }
}

async function listStoredKeys(version = "1") {
	await jest.runAllTimersAsync()
	return [...(await PersistentCache.load(version)).keys()]
}

it("discards the entries of another version", async () => {
	const cache = await PersistentCache.load("1")
	cache.set("/children", buildState())

	expect(await listStoredKeys("2")).toEqual([])
})

it.each(['{"version":', "null", '{"version":"1","data":{"body":[]}}'])(
	"discards the corrupt entry %s",
	async (json) => {
		await AsyncStorage.setItem("account:cache:/children", json)

		expect(await listStoredKeys()).toEqual([])
	},
)

it("evicts the oldest entries but never the children", async () => {
	const cache = await PersistentCache.load("1")

	for (const key of ["/children", "/1", "/2", "/3", "/4"]) cache.set(key, buildState(100_000))

	expect(await listStoredKeys()).toEqual(["/children", "/3", "/4"])
})

it("keeps an oversized response in memory only", async () => {
	const cache = await PersistentCache.load("1")

	cache.set("/inbox", buildState(200_000))

	expect(cache.get("/inbox")).toBeDefined()
	expect(await listStoredKeys()).toEqual([])
})
