import type { ReactElement } from "react"
import { Platform, Switch } from "react-native"
import type { Appearance } from "../../helpers/icons"
import { useColors } from "../../hooks/useColors"
import { FieldError } from "./Field"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"

interface ToggleRowProps extends Appearance {
	description?: string
	error?: string
	value: boolean
	onChange: (value: boolean) => void
	disabled?: boolean
}

export function ToggleRow(props: ToggleRowProps): ReactElement {
	const { label, icon, variant, description, error, value, onChange, disabled } = props
	const colors = useColors()
	// Android's thumb overhangs its track, so a white one would vanish into the card.
	const activeColors = Platform.select({
		android: { track: `${colors.primary}66`, thumb: colors.primary },
		default: { track: colors.primary, thumb: colors.onArtwork },
	})
	return (
		<ListRow
			leading={<IconTile icon={icon} variant={variant} size={36} />}
			title={label}
			subtitle={description}
			trailing={
				<Switch
					aria-label={label}
					value={value}
					onValueChange={onChange}
					disabled={disabled}
					hitSlop={12}
					trackColor={{ false: colors.inputBorder, true: activeColors.track }}
					ios_backgroundColor={colors.inputBorder}
					thumbColor={value ? activeColors.thumb : colors.onArtwork}
				/>
			}
		>
			<FieldError message={error} />
		</ListRow>
	)
}
