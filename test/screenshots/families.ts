import { addDays, getLagosDay, getLagosInstant, parseDay } from "../../helpers/dates"
import { School } from "../e2e/support/school"
import { createSession, generatePhone, runProgram } from "../e2e/support/server"

export const TYPICAL_VALUES = {
	child: "Adaeze Okafor",
	school: "Palmcrest College",
	guardian: "Ngozi Eze",
	item: "Jollof rice and chicken",
	balanceKobo: 435_000,
}

export const LONG_VALUES = {
	child: "Oluwadámilọ́lá Chukwuemeka Adeyemi-Okafor",
	school: "Our Lady of Apostles International College, Ijebu-Ode",
	guardian: "Alhaja Mojisola Abdulrahman-Ogunbanjo",
	item: "Senior secondary physics practical workbook",
	balanceKobo: 125_000_000,
}

const today = getLagosDay(Date.now())

export async function drawPortrait(fullName: string) {
	const script =
		"import sys; from dev.seed.portraits import draw_portrait; sys.stdout.buffer.write(draw_portrait(sys.argv[1]))"
	return (
		await runProgram(".venv/bin/python", ["-c", script, fullName], {
			cwd: "server",
			encoding: "buffer",
		})
	).stdout
}

async function addGuardians(school: School, client, child, approvedName: string) {
	const guardians = []
	for (const [fullName, relation] of [
		[approvedName, "Aunt"],
		["Bisi Adeyemi", "Nanny"],
		["Musa Ibrahim", "Driver"],
	]) {
		const form = new FormData()
		Object.entries({ fullName, relation, phone: generatePhone() }).forEach(([name, value]) =>
			form.append(name, value),
		)
		form.append("photo", new Blob([await drawPortrait(fullName)]), "photo.png")
		guardians.push(await client.send("POST", `/children/${child.id}/guardians`, form))
	}
	const [approved, rejected] = guardians
	await school.send("POST", `/guardians/${approved.id}/decision`, { status: "approved" })
	await school.send("POST", `/guardians/${rejected.id}/decision`, {
		status: "rejected",
		note: "The photo is too dark to verify.",
	})
	await school.send("POST", "/cards", {
		childId: child.id,
		kind: "pickup",
		serialNumber: "74009035",
		guardianId: approved.id,
	})
	return approved.id
}

async function addEvents(school: School, child, guardianId: string) {
	for (let dayOffset = -20; dayOffset <= 0; dayOffset++) {
		const day = addDays(today, dayOffset)
		if (day !== today && [0, 6].includes(parseDay(day).day())) continue
		await school.scanCard(child, "dropoff", {
			at: getLagosInstant(day, "07:28"),
			adultName: "Emeka Okafor",
		})
		await school.scanCard(child, "arrival", {
			at: getLagosInstant(day, `07:${42 + ((dayOffset * 5) % 12)}`),
		})
		if (day !== today)
			await school.scanCard(child, "pickup", { at: getLagosInstant(day, "15:12"), guardianId })
	}
}

async function addRequests(school: School, client, child, guardianId: string) {
	const path = `/children/${child.id}/requests`
	await client.send("POST", path, {
		type: "early_pickup",
		date: addDays(today, 1),
		time: "12:30",
		guardianId,
		reason: "Dental appointment in Ikeja at 1:30 PM.",
	})
	const absence = await client.send("POST", path, {
		type: "absence",
		date: addDays(today, 9),
		endDate: addDays(today, 11),
		reason: "Family wedding.",
	})
	await school.send("POST", `/requests/${absence.id}/reply`, {
		status: "declined",
		reply: "That is the test week.",
	})
	const lateArrival = await client.send("POST", path, {
		type: "late_arrival",
		date: addDays(today, 4),
		time: "09:30",
		reason: "Passport photo capture first thing in the morning.",
	})
	await school.send("POST", `/requests/${lateArrival.id}/reply`, {
		status: "approved",
		reply: "Thank you for letting us know. Please sign in at the office when you arrive.",
	})
}

async function addPurchases(school: School, client, child, values) {
	await client.send("PUT", `/children/${child.id}/wallet`, {
		dailyLimitKobo: 250_000,
		lowBalanceKobo: 100_000,
	})
	await school.topUpWallet(child, values.balanceKobo + 150_000)
	await school.sellItem(child, 300_000, "Sports kit")
	await school.sellItem(child, 30_000, "Bottled water")
	await school.sellItem(child, 120_000, values.item)
}

/** Three children in two schools. The first child has data on every screen. */
export async function createFullFamily(values) {
	const phone = generatePhone()
	const [school, otherSchool] = await Promise.all([
		School.create(
			values.school,
			"--has-store",
			"--has-pickup-cards",
			"--phone=02015550100",
			"--email=office@example.com",
		),
		School.create("Lagoon View School"),
	])
	const child = await school.enrolChild(values.child, phone, {
		dob: "2014-05-03",
		bloodGroup: "O+",
		allergies: "Groundnuts",
		feeStatus: "partial",
		extraFields: [{ label: "House", value: "Blue House" }],
	})
	const sibling = await otherSchool.enrolChild("Tobenna Okafor", phone, {
		className: "Primary 4",
		dob: "2017-09-21",
	})
	await otherSchool.enrolChild("Kamsi Okafor", phone, {
		studentNumber: "LV-1432",
		className: "Nursery 2",
	})
	await otherSchool.scanCard(sibling, "pickup", {
		guardianId: (await otherSchool.listItems("/guardians")).at(-1).id,
	})

	await createSession(phone, "TECNO Spark 20")
	const { credentials, client } = await createSession(phone)
	const guardianId = await addGuardians(school, client, child, values.guardian)
	await addEvents(school, child, guardianId)
	await addPurchases(school, client, child, values)
	await client.send("POST", "/inbox/read-all")
	await addRequests(school, client, child, guardianId)
	await otherSchool.postOnce("/announcements", {
		title: "Inter-house sports",
		body: "Pupils should come in their house colours on Friday.\n\nParents are welcome from 10:00 AM.",
	})
	return { credentials, school, child }
}

/** One child with no data: no card, guardian, event, request or purchase. */
export async function createEmptyFamily(values) {
	const phone = generatePhone()
	const school = await School.create(
		values.school,
		"--has-store",
		"--has-pickup-cards",
		"--phone=02015550100",
	)
	const parents = [{ phone, relation: "Mother", email: "parent@example.com" }]
	await school.send("PUT", "/students", {
		students: [{ studentNumber: "1", fullName: values.child, className: "JSS 2 Gold", parents }],
	})
	return createSession(phone)
}
