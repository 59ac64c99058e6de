import { randomInt, randomUUID } from "node:crypto"
import { DATABASE_NAME } from "../../../playwright.config"
import { ApiClient, runProgram } from "./server"

export class School extends ApiClient {
	static async create(name: string, ...options: string[]) {
		const databaseUrl = new URL(process.env.DATABASE_URL || "postgresql:///")
		databaseUrl.pathname = DATABASE_NAME
		const { stdout } = await runProgram(
			"server/.venv/bin/otide",
			["create-school", "--name", name, ...options],
			{ env: { ...process.env, DATABASE_URL: databaseUrl.href } },
		)
		return new School(JSON.parse(stdout).apiKey, "/school")
	}

	/** Enrols a child with a student card and one parent, who can collect. */
	async enrolChild(fullName: string, phone: string, fields = {}) {
		const studentNumber = `2025/${randomInt(1000, 10_000)}`
		const parents = [{ phone, relation: "Mother", fullName: "Chioma Okafor", canCollect: true }]
		const { students } = await this.send("PUT", "/students", {
			students: [{ studentNumber, fullName, className: "JSS 2 Gold", parents, ...fields }],
		})
		const child = { ...students[0], fullName, cardSerialNumber: String(randomInt(1e7, 1e8)) }
		await this.send("POST", "/cards", {
			childId: child.id,
			kind: "student",
			serialNumber: child.cardSerialNumber,
		})
		return child
	}

	postOnce(path: string, body: object) {
		return this.send("POST", path, { externalId: randomUUID(), ...body })
	}

	async scanCard({ cardSerialNumber }, type: string, fields = {}) {
		const scan = { externalId: randomUUID(), type, at: new Date(), cardSerialNumber, ...fields }
		return (await this.send("POST", "/scans", { scans: [scan] })).results[0]
	}

	topUpWallet(child, amountKobo: number) {
		return this.postOnce("/top-ups", { childId: child.id, amountKobo })
	}

	sellItem({ cardSerialNumber }, amountKobo: number, name = "Meat pie") {
		return this.postOnce("/purchases", { cardSerialNumber, items: [{ name, qty: 1, amountKobo }] })
	}

	async listItems(path: string) {
		return (await this.send("GET", path)).items
	}
}
