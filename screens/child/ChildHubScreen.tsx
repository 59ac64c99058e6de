import type { ReactElement } from "react"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { HubTile } from "../../components/children/HubTile"
import { WeekStrip } from "../../components/children/WeekStrip"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { DayStatusPanel } from "../../components/today/DayStatusPanel"
import { MissedArrivalActions } from "../../components/today/MissedArrivalActions"
import { Card, RowCard } from "../../components/ui/Card"
import { Columns } from "../../components/ui/Columns"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { describeDayStatus } from "../../helpers/attendance"
import { getWeekStart } from "../../helpers/calendar"
import { addDays } from "../../helpers/dates"
import { canCollect } from "../../helpers/guardians"
import { formatNaira } from "../../helpers/money"
import { formatCount, joinDetails } from "../../helpers/text"
import { useToday } from "../../hooks/useClock"
import { useEvents } from "../../hooks/useEvents"
import { useGuardians } from "../../hooks/useGuardians"
import type { ChildScreenProps } from "./withChild"

export function ChildHubScreen({
	navigation,
	child,
	family,
}: ChildScreenProps<"ChildHub">): ReactElement {
	const today = useToday()
	const weekStart = getWeekStart(today)
	const events = useEvents(child.id, weekStart, addDays(weekStart, 6))
	const guardians = useGuardians(child.id)

	function refreshAll(): Promise<unknown> {
		return Promise.all([family.refresh(), events.refresh(), guardians.refresh()])
	}

	const params = { childId: child.id }
	const status = describeDayStatus(child)
	const collectors = guardians.data?.filter(canCollect)
	const hasBlockedCard = child.cards.some((card) => card.status === "blocked")
	return (
		<Screen
			header={
				<Header title={child.fullName}>
					<ChildSwitcher hideName child={child} />
				</Header>
			}
			resource={{
				...family,
				error: family.error ?? events.error ?? guardians.error,
				refresh: refreshAll,
			}}
		>
			<ScrollBody onRefresh={refreshAll}>
				<Card>
					<DayStatusPanel
						status={{
							...status,
							detail: status.detail ?? joinDetails(child.className, child.school.name),
						}}
					/>
					{status.isArrivalMissed && <MissedArrivalActions child={child} />}
					<WeekStrip
						today={today}
						events={events.data}
						onSelect={(day) => navigation.navigate("Activity", { ...params, day })}
					/>
				</Card>
				<Columns minimumWidth={136}>
					<HubTile
						icon="calendar"
						variant="info"
						label="Activity"
						summary="Last 12 months"
						onPress={() => navigation.navigate("Activity", params)}
					/>
					<HubTile
						icon="paper-plane"
						variant="warning"
						label="Requests"
						summary={`${child.openRequests.length || "None"} pending`}
						onPress={() => navigation.navigate("Requests", params)}
					/>
					<HubTile
						icon="people"
						variant="accent"
						label="Pickup"
						summary={
							collectors ? formatCount(collectors.length, "approved adult") : "Who can collect"
						}
						onPress={() => navigation.navigate("Pickup", params)}
					/>
					{child.wallet && (
						<HubTile
							icon="wallet"
							variant="brand"
							label="Wallet"
							summary={formatNaira(child.wallet.balanceKobo)}
							onPress={() => navigation.navigate("Wallet", params)}
						/>
					)}
				</Columns>
				<RowCard>
					<ListRow
						leading={<IconTile icon="id-card" variant="success" />}
						title="Profile"
						subtitle="Class, health and fees"
						onPress={() => navigation.navigate("Profile", params)}
					/>
					<ListRow
						leading={<IconTile icon="alert-circle" variant="danger" />}
						title="Report lost card"
						subtitle={hasBlockedCard ? "Replacement requested" : "Block it at once"}
						onPress={() => navigation.navigate("ReportCard", params)}
					/>
				</RowCard>
			</ScrollBody>
		</Screen>
	)
}
