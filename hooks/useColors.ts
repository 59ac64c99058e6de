import { useColorScheme } from "react-native"
import { type Colors, tokens } from "../helpers/theme"

export function useColors(): Colors {
	return useColorScheme() === "dark" ? tokens.colors.dark : tokens.colors.light
}
