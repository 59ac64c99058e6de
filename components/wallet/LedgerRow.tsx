import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { formatNaira } from "../../helpers/money"
import type { LedgerLine } from "../../helpers/wallet"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { Typography } from "../ui/Typography"

const LINE_APPEARANCES = {
	approved: { icon: "bag-handle", variant: "warning", amountColor: "textPrimary" },
	declined: { icon: "close", variant: "danger", amountColor: "textSecondary" },
	refunded: { icon: "arrow-undo", variant: "info", amountColor: "textSecondary" },
	topUp: { icon: "add", variant: "success", amountColor: "success" },
} as const

interface LedgerRowProps {
	line: LedgerLine
}

export function LedgerRow({ line }: LedgerRowProps): ReactElement {
	const { icon, variant, amountColor } = LINE_APPEARANCES[line.kind]
	const isUncharged = line.statusLabel !== undefined
	const amount = `${line.kind === "topUp" ? "+" : ""}${formatNaira(line.amountKobo)}`
	return (
		<ListRow
			leading={<IconTile icon={icon} variant={variant} />}
			title={line.title}
			subtitle={line.detail}
			value={
				<Typography variant="bodyBold" color={amountColor} style={isUncharged && styles.uncharged}>
					{amount}
				</Typography>
			}
		>
			{isUncharged && (
				<Typography variant="caption" color={variant}>
					{line.statusLabel}
				</Typography>
			)}
		</ListRow>
	)
}

const styles = StyleSheet.create({
	uncharged: { textDecorationLine: "line-through" },
})
