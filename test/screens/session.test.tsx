import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen } from "@testing-library/react-native"
import { Image } from "expo-image"
import { advanceTime, answerDialog, openTab, pressButtons, queryButton } from "../support/actions"
import { buildChild, buildSibling } from "../support/factories"
import { createDeferredAnswer, refuseWith } from "../support/fakeServer"
import { TestPhone } from "../support/testPhone"

const REVOKED_MESSAGE = "You were signed out from another phone."
let phone: TestPhone

beforeEach(async () => {
	phone = new TestPhone()
	await phone.launchSignedIn()
})

async function readStorageText() {
	return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

async function answerChildrenWith(answer: unknown) {
	phone.server.setAnswer("GET /children", answer)
	await phone.receiveChange("/children")
}

async function signOut() {
	await openTab("Settings")
	await pressButtons(/Sign out/)
	await answerDialog("Sign out")
}

it("explains a revoked session on Phone entry", async () => {
	await answerChildrenWith(refuseWith(401, "session_revoked"))

	expect(screen.getByText(REVOKED_MESSAGE)).toBeVisible()
})

it("returns an expired session to Phone entry without blaming another phone", async () => {
	await answerChildrenWith(refuseWith(401, "session_expired"))

	expect(queryButton("Send code")).toBeVisible()
	expect(screen.queryByText(REVOKED_MESSAGE)).toBeNull()
})

it.each([403, 500])("stays signed in after status %i", async (status) => {
	await answerChildrenWith(refuseWith(status, "internal_error"))

	expect(screen.getByText("Adaeze Okafor")).toBeVisible()
})

it("leaves nothing of the account on the phone after sign-out", async () => {
	const clearDiskCache = jest.spyOn(Image, "clearDiskCache")

	await signOut()

	expect(phone.keychain.size).toBe(0)
	expect(await readStorageText()).not.toContain("Adaeze")
	expect(clearDiskCache).toHaveBeenCalled()
	expect(phone.services.localNotifications.dismissAll).toHaveBeenCalled()
	expect(phone.server.streams.at(-1).signal.aborted).toBe(true)
})

it("discards a response that arrives after sign-out", async () => {
	const children = createDeferredAnswer()
	await answerChildrenWith(children.answer)
	await signOut()

	children.resolve([buildChild()])
	await advanceTime()

	expect(await readStorageText()).not.toContain("Adaeze")
})

it("is signed out after a reinstall that left the token in the keychain", async () => {
	await AsyncStorage.clear()

	await phone.launch()

	expect(queryButton("Send code")).toBeVisible()
	expect(phone.keychain.size).toBe(0)
})

it("erases the cache of a child whom the school removed", async () => {
	await pressButtons(/Adaeze Okafor/, /^Pickup/)

	await answerChildrenWith([buildSibling()])

	expect(await readStorageText()).not.toMatch(/Adaeze|Ngozi/)
	expect(screen.getByText("Tobenna Okafor")).toBeVisible()
})
