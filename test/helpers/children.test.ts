import { decorateChildren } from "../../helpers/children"
import { buildChild } from "../support/factories"

function decorateNames(...fullNames: string[]) {
	return decorateChildren(fullNames.map((fullName) => buildChild({ fullName })))
}

it("uses full names when the school records the surname first", () => {
	const children = decorateNames("Okafor, Ada", "Okafor, Tobi")

	expect(children.map((child) => child.shortName)).toEqual(["Okafor, Ada", "Okafor, Tobi"])
})

it("gives siblings different colours", () => {
	const children = decorateNames("Ada", "Tobi", "Kamsi", "Uche")

	expect(new Set(children.map((child) => child.avatarVariant)).size).toBe(4)
})
