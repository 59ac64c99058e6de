import { normalizePhone } from "../../helpers/phone"

it.each([
	"0803 555 0142",
	"8035550142",
	"+234 (0) 803-555-0142",
	"2348035550142",
	"\u202a+234\u00a0803\u00a0555\u00a00142\u202c",
])("normalises %j", (text) => {
	expect(normalizePhone(text)).toBe("+2348035550142")
})

it.each(["803555014", "06035550142", "+14155550142", "803555014.0"])("rejects %j", (text) => {
	expect(normalizePhone(text)).toBeNull()
})
