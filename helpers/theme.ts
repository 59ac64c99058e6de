export type ColorVariant =
	"brand" | "success" | "info" | "accent" | "warning" | "danger" | "neutral"

const lightColors = {
	background: "#EEF3FF",
	surface: "#FFFFFF",
	border: "#E1E7F3",
	inputBorder: "#8490A8",
	textPrimary: "#1B2338",
	textSecondary: "#5B6780",
	primary: "#C81E63",
	onPrimary: "#FFFFFF",
	brand: "#B81A5A",
	brandBackground: "#FFE8F1",
	success: "#0A7460",
	successBackground: "#DBF6EE",
	info: "#1F5CC7",
	infoBackground: "#E0ECFF",
	accent: "#6A3FD1",
	accentBackground: "#EEE7FF",
	warning: "#935200",
	warningBackground: "#FFF0D3",
	danger: "#B8261C",
	dangerBackground: "#FFE7E4",
	neutral: "#5B6780",
	neutralBackground: "#EDF0F7",
	// Artwork has the same colours in both schemes.
	artworkPink: "#B81A5A",
	artworkNavy: "#27336B",
	artworkSlate: "#5B6780",
	artworkYellow: "#FFC55C",
	artworkMint: "#4ECDB4",
	artworkSky: "#BBD4FF",
	artworkHighlight: "#FFFFFF1F",
	onArtwork: "#FFFFFF",
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

const darkColors: Colors = {
	...lightColors,
	background: "#0F1424",
	surface: "#1A2137",
	border: "#2C3552",
	inputBorder: "#717EA0",
	textPrimary: "#F1F4FC",
	textSecondary: "#A5B0CA",
	primary: "#FF86B3",
	onPrimary: "#3A0620",
	brand: "#FF9CC1",
	brandBackground: "#43203A",
	success: "#62DDBF",
	successBackground: "#143B3A",
	info: "#92BBFF",
	infoBackground: "#1C325C",
	accent: "#C2ABFF",
	accentBackground: "#322A5E",
	warning: "#FFC970",
	warningBackground: "#41331C",
	danger: "#FFA198",
	dangerBackground: "#48242A",
	neutral: "#A5B0CA",
	neutralBackground: "#283049",
}

// Android ignores fontWeight for a loaded font, so each weight is its own family.
const fonts = {
	regular: "Nunito_400Regular",
	bold: "Nunito_700Bold",
	extraBold: "Nunito_800ExtraBold",
}

export const tokens = {
	colors: { light: lightColors, dark: darkColors },
	fonts,
	text: {
		display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 42 },
		title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
		heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
		subheading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
		body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
		bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
		button: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
		secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
		label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
		caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
	},
	spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
	radius: { input: 16, button: 18, card: 24, sheet: 32, pill: 999 },
	size: { touchTarget: 48, control: 54 },
	shadow: { card: "0 4px 16px #1B2F6B12", raised: "0 8px 24px #1B2F6B24" },
	pressedOpacity: 0.65,
} as const
