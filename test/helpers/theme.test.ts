import { tokens } from "../../helpers/theme"

const VARIANTS = ["brand", "success", "info", "accent", "warning", "danger", "neutral"]
const TEXT_AND_BACKGROUND_PAIRS = [
	...VARIANTS.map((variant) => [variant, `${variant}Background`]),
	...["textPrimary", "textSecondary", "primary", "danger"].flatMap((text) => [
		[text, "background"],
		[text, "surface"],
	]),
	["primary", "warningBackground"],
	["onPrimary", "primary"],
	["onArtwork", "artworkPink"],
	["onArtwork", "artworkSlate"],
]

function computeLuminance(hexColor: string) {
	const [red, green, blue] = [1, 3, 5].map((index) => {
		const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
	})
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

it.each(["light", "dark"])("gives %s text a contrast of at least 4.5", (scheme) => {
	const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter((names) => {
		const luminances = names.map((name) => computeLuminance(tokens.colors[scheme][name]) + 0.05)
		return Math.max(...luminances) / Math.min(...luminances) < 4.5
	})

	expect(failingPairs).toEqual([])
})
