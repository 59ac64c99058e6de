import { formatAmountInput, formatNaira, parseNaira } from "../../helpers/money"

it.each([
	["19.99", 1999],
	["1,500", 150_000],
	["₦1500", 150_000],
	["N 1 500.5", 150_050],
	[".5", 50],
	["0", 0],
])("parses %j as %i kobo", (text, expected) => {
	expect(parseNaira(text)).toBe(expected)
})

it.each(["", ".", "-5", "19,99", "1.500", "1e3"])("does not guess the amount of %j", (text) => {
	expect(parseNaira(text)).toBeNull()
})

it.each([
	[5, "₦0.05"],
	[125_000_000, "₦1,250,000.00"],
])("formats %i kobo as %s", (amountKobo, expected) => {
	expect(formatNaira(amountKobo)).toBe(expected)
})

it.each([null, 0, 1999, 5_000_000])("reads back %s from the text of a field", (amountKobo) => {
	expect(parseNaira(formatAmountInput(amountKobo))).toBe(amountKobo)
})
