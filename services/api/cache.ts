import type { Cache, State } from "swr"
import type { Snapshot } from "../../types/resources"
import { ACCOUNT_KEY_PREFIX, readItemsByPrefix, removeItem, writeItem } from "../storage"
import { CHILDREN_PATH } from "./paths"

const KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}cache:`
// Bounds on the JSON length, which keep hydration quick on a slow phone.
const MAX_TOTAL_LENGTH = 400_000
const MAX_ENTRY_LENGTH = 150_000
const MAX_STORED_PAGES = 7

interface StoredEntry {
	version: string
	storedAt: number
	/** A paged resource has one snapshot per page. */
	data: Snapshot<unknown> | Snapshot<unknown>[]
}

function isSnapshot(value: Partial<Snapshot<unknown>> | null | undefined): boolean {
	return typeof value?.fetchedAt === "number" && typeof value.body === "object" && !!value.body
}

/** An SWR cache that also writes its most recent responses to the phone's storage. */
export class PersistentCache implements Cache {
	private readonly states = new Map<string, State>()
	/** The stored entries, least recently written first. */
	private readonly storedLengths = new Map<string, number>()

	private constructor(private readonly version: string) {}

	/** Loads the stored entries, and discards the corrupt ones and those of another `version`. */
	static async load(version: string): Promise<PersistentCache> {
		const cache = new PersistentCache(version)
		const items = await readItemsByPrefix<Partial<StoredEntry>>(KEY_PREFIX)
		items.sort(([, first], [, second]) => (first?.storedAt ?? 0) - (second?.storedAt ?? 0))
		for (const [key, entry] of items) {
			if (entry?.version === version && [entry.data].flat().every(isSnapshot)) {
				cache.states.set(key, { data: entry.data })
				cache.storedLengths.set(key, JSON.stringify(entry).length)
			} else {
				cache.removeStoredEntry(key)
			}
		}
		return cache
	}

	keys(): IterableIterator<string> {
		return this.states.keys()
	}

	get(key: string): State | undefined {
		return this.states.get(key)
	}

	set(key: string, state: State): void {
		const hasNewData = state.data !== undefined && state.data !== this.states.get(key)?.data
		this.states.set(key, state)
		if (hasNewData) this.storeEntry(key, state.data)
	}

	delete(key: string): void {
		this.states.delete(key)
		this.removeStoredEntry(key)
	}

	private storeEntry(key: string, data: StoredEntry["data"]): void {
		const entry: StoredEntry = {
			version: this.version,
			storedAt: Date.now(),
			data: Array.isArray(data) ? data.slice(0, MAX_STORED_PAGES) : data,
		}
		const { length } = JSON.stringify(entry)
		if (length > MAX_ENTRY_LENGTH) return this.removeStoredEntry(key)
		this.storedLengths.delete(key)
		this.storedLengths.set(key, length)
		void writeItem(KEY_PREFIX + key, entry)
		this.evictOldestEntries()
	}

	private evictOldestEntries(): void {
		let totalLength = [...this.storedLengths.values()].reduce((sum, length) => sum + length, 0)
		for (const [key, length] of this.storedLengths) {
			if (totalLength <= MAX_TOTAL_LENGTH) return
			// Today must always open offline.
			if (key === CHILDREN_PATH) continue
			this.removeStoredEntry(key)
			totalLength -= length
		}
	}

	private removeStoredEntry(key: string): void {
		this.storedLengths.delete(key)
		void removeItem(KEY_PREFIX + key)
	}
}
