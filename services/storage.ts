import AsyncStorage from "@react-native-async-storage/async-storage"

/** The prefix of every item that is deleted at sign-out. */
export const ACCOUNT_KEY_PREFIX = "account:"

/** A full or corrupt store must not stop the app, so a failure reads as "no value". */
function logFailure(error: unknown): undefined {
	console.warn("An AsyncStorage operation failed", error)
	return undefined
}

function parseItem<Value>(json: string | null | undefined): Value | undefined {
	try {
		return JSON.parse(json ?? "null") ?? undefined
	} catch {
		return undefined
	}
}

export async function readItem<Value>(key: string): Promise<Value | undefined> {
	return parseItem<Value>(await AsyncStorage.getItem(key).catch(logFailure))
}

export async function writeItem(key: string, value: unknown): Promise<void> {
	await AsyncStorage.setItem(key, JSON.stringify(value)).catch(logFailure)
}

export async function removeItem(key: string): Promise<void> {
	await AsyncStorage.removeItem(key).catch(logFailure)
}

async function listKeys(prefix: string): Promise<string[]> {
	const keys = (await AsyncStorage.getAllKeys().catch(logFailure)) ?? []
	return keys.filter((key) => key.startsWith(prefix))
}

/** Returns each matching key without `prefix`, and its value. */
export async function readItemsByPrefix<Value>(
	prefix: string,
): Promise<[string, Value | undefined][]> {
	const items = (await AsyncStorage.multiGet(await listKeys(prefix)).catch(logFailure)) ?? []
	return items.map(([key, json]) => [key.slice(prefix.length), parseItem<Value>(json)])
}

export async function removeAccountItems(): Promise<void> {
	await Promise.all((await listKeys(ACCOUNT_KEY_PREFIX)).map(removeItem))
}
