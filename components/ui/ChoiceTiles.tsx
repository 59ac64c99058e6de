import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Appearance } from "../../helpers/icons"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsCompact } from "../../hooks/useIsCompact"
import { Columns } from "./Columns"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"
import { Typography } from "./Typography"

interface ChoiceTilesProps<Value extends string> {
	options: Value[]
	appearances: Record<Value, Pick<Appearance, "label" | "icon">>
	value: Value | undefined
	onChange: (value: Value) => void
}

export function ChoiceTiles<Value extends string>({
	options,
	appearances,
	value,
	onChange,
}: ChoiceTilesProps<Value>): ReactElement {
	const colors = useColors()
	const labelVariant = useIsCompact() ? "caption" : "label"
	const selectedStyle = { borderColor: colors.brand, backgroundColor: colors.brandBackground }
	const unselectedStyle = { borderColor: colors.surface, backgroundColor: colors.surface }
	return (
		<View role="radiogroup">
			<Columns minimumWidth={84}>
				{options.map((option) => {
					const { label, icon } = appearances[option]
					const isSelected = option === value
					const color = isSelected ? "brand" : "textSecondary"
					return (
						<Touchable
							key={option}
							role="radio"
							aria-label={label}
							aria-checked={isSelected}
							onPress={() => onChange(option)}
							style={[styles.tile, isSelected ? selectedStyle : unselectedStyle]}
						>
							<Icon name={icon} color={color} size={24} />
							<Typography variant={labelVariant} color={color} centered>
								{label}
							</Typography>
						</Touchable>
					)
				})}
			</Columns>
		</View>
	)
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		alignItems: "center",
		gap: tokens.spacing.xs,
		paddingVertical: tokens.spacing.md,
		borderWidth: 2,
		borderRadius: tokens.radius.button,
	},
})
