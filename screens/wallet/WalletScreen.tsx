import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { GroupedList } from "../../components/layout/GroupedList"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { RowCard } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { StateMessage } from "../../components/ui/StateMessage"
import { LedgerRow } from "../../components/wallet/LedgerRow"
import { LimitsSheet } from "../../components/wallet/LimitsSheet"
import { WalletSummary } from "../../components/wallet/WalletSummary"
import { formatRelativeDay } from "../../helpers/dates"
import { formatNaira } from "../../helpers/money"
import { tokens } from "../../helpers/theme"
import { listLedgerLines, sumSpentKobo } from "../../helpers/wallet"
import { useToday } from "../../hooks/useClock"
import { useWalletDays } from "../../hooks/useWallet"
import type { ChildScreenProps } from "../child/withChild"

export function WalletScreen({ child, family }: ChildScreenProps<"Wallet">): ReactElement {
	const days = useWalletDays(child.id)
	const today = useToday()
	const [isEditing, setIsEditing] = useState(false)
	const header = (
		<Header title="Wallet">
			<ChildSwitcher child={child} isSelectable={(option) => option.wallet !== null} />
		</Header>
	)

	if (!child.wallet) {
		return (
			<Screen header={header}>
				<ScrollBody>
					<StateMessage
						icon="storefront"
						variant="neutral"
						title="No store wallet"
						message={`${child.school.name} doesn't run a cashless store.`}
					/>
				</ScrollBody>
			</Screen>
		)
	}

	function refreshAll(): Promise<unknown> {
		return Promise.all([days.refresh(), family.refresh()])
	}

	const sections = (days.data ?? []).map((day) => ({
		title: formatRelativeDay(day.day, today),
		detail: formatNaira(sumSpentKobo(day)),
		items: listLedgerLines(day),
	}))
	return (
		<Screen
			header={header}
			resource={{
				...family,
				error: family.error ?? (days.data && days.error),
				refresh: refreshAll,
			}}
		>
			<GroupedList
				resource={{ ...days, refresh: refreshAll }}
				sections={sections}
				renderRow={(line) => <LedgerRow line={line} />}
				header={
					<View style={styles.summary}>
						<WalletSummary wallet={child.wallet} onEdit={() => setIsEditing(true)} />
						{!days.data && <ResourcePlaceholder inline resource={days} name="Purchases" />}
						{sections[0]?.items.length === 0 && (
							<RowCard>
								<ListRow
									leading={<IconTile icon="bag-handle" variant="neutral" />}
									title="Nothing bought today."
									titleColor="textSecondary"
								/>
							</RowCard>
						)}
					</View>
				}
			/>
			{isEditing && <LimitsSheet wallet={child.wallet} onClose={() => setIsEditing(false)} />}
		</Screen>
	)
}

const styles = StyleSheet.create({
	summary: {
		gap: tokens.spacing.md,
		paddingTop: tokens.spacing.xs,
		paddingBottom: tokens.spacing.md,
	},
})
