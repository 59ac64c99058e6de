import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { type ColorName, tokens } from "../../helpers/theme"
import { useIsCompact } from "../../hooks/useIsCompact"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"
import { Typography } from "./Typography"

interface ListRowProps {
	leading: ReactNode
	title: string
	titleColor?: ColorName
	subtitle?: string
	/** A badge or an amount. It moves below the text when the row is narrow. */
	value?: ReactNode
	/** A control or an icon. A pressable row without a value defaults to a chevron. */
	trailing?: ReactNode
	/** Shown below the subtitle. */
	children?: ReactNode
	onPress?: () => void
	disabled?: boolean
	/** Makes a pressable row one of a set of radio buttons. */
	selected?: boolean
}

export function ListRow(props: ListRowProps): ReactElement {
	const { leading, title, titleColor, subtitle, value, trailing, children } = props
	const { onPress, disabled, selected } = props
	const isCompact = useIsCompact()
	const isRadio = selected !== undefined
	const content = (
		<>
			{leading}
			<View style={styles.text}>
				<Typography variant="bodyBold" color={disabled ? "textSecondary" : titleColor}>
					{title}
				</Typography>
				{subtitle ? (
					<Typography variant="secondary" color="textSecondary">
						{subtitle}
					</Typography>
				) : null}
				{children}
				{isCompact && value}
			</View>
			{!isCompact && value}
			{trailing}
		</>
	)
	if (!onPress) return <View style={styles.row}>{content}</View>
	return (
		<Touchable
			role={isRadio ? "radio" : "button"}
			aria-checked={selected}
			disabled={disabled}
			onPress={() => onPress()}
			style={styles.row}
		>
			{content}
			{isRadio && (
				<Icon
					name={selected ? "checkmark-circle" : "ellipse-outline"}
					color={selected ? "primary" : "inputBorder"}
					size={24}
				/>
			)}
			{!isRadio && !value && !trailing && <Icon name="chevron-forward" />}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: {
		minHeight: tokens.size.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: tokens.spacing.md,
		paddingVertical: 10,
	},
	text: { flex: 1, alignItems: "flex-start", gap: 2, paddingVertical: 2 },
})
