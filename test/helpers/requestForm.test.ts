import { validateRequestForm } from "../../helpers/requestForm"

const VALID_VALUES = {
	type: "absence",
	date: "2027-01-14",
	endDate: "",
	time: "",
	guardianId: "",
	reason: "Fever",
}

it.each([
	["an absence today", {}, []],
	["a past date", { date: "2027-01-13" }, ["date"]],
	["a time still ahead", { type: "late_arrival", time: "14:25" }, []],
	["a time that has passed", { type: "late_arrival", time: "14:24" }, ["time"]],
	["a bare early pickup", { type: "early_pickup" }, ["time", "guardianId"]],
	["30 days", { endDate: "2027-02-12" }, []],
	["31 days", { endDate: "2027-02-13" }, ["endDate"]],
	["a blank reason", { reason: "  " }, ["reason"]],
	["500 emoji", { reason: "🤒".repeat(500) }, []],
	["501 emoji", { reason: "🤒".repeat(501) }, ["reason"]],
])("finds the invalid fields of %s", (_case, fields, expectedFields) => {
	const messages = validateRequestForm({ ...VALID_VALUES, ...fields })

	expect(Object.keys(messages).filter((name) => messages[name])).toEqual(expectedFields)
})
