import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Child } from "../../helpers/children"
import {
	formatLagosTime,
	formatLongDay,
	formatRelativeDay,
	formatTimeOfDay,
	getLagosDay,
} from "../../helpers/dates"
import type { Appearance } from "../../helpers/icons"
import { REQUEST_STATUS_APPEARANCES } from "../../helpers/requests"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import type { RequestResponse } from "../../types/api.generated"
import { ChildAvatar } from "../children/ChildAvatar"
import { RowCard } from "../ui/Card"
import { DetailRow } from "../ui/DetailRow"
import { ListRow } from "../ui/ListRow"
import { SectionTitle } from "../ui/SectionTitle"
import { Timeline, type TimelineStep } from "../ui/Timeline"
import { Typography } from "../ui/Typography"

const SENT_APPEARANCE: Appearance = { label: "Sent", icon: "paper-plane", variant: "info" }

interface RequestSummaryProps {
	child: Child
	request: RequestResponse
	today: string
}

export function RequestSummary({ child, request, today }: RequestSummaryProps): ReactElement {
	const status = REQUEST_STATUS_APPEARANCES[request.status]
	const backgroundColor = useColors()[`${status.variant}Background`]
	const closedAt = request.repliedAt ?? request.cancelledAt

	function buildStep(appearance: Appearance, at: string): TimelineStep {
		return {
			...appearance,
			detail: formatRelativeDay(getLagosDay(at), today),
			time: formatLagosTime(at),
		}
	}

	return (
		<>
			<RowCard>
				<ListRow
					leading={<ChildAvatar child={child} />}
					title={child.fullName}
					subtitle={child.school.name}
				/>
				<DetailRow
					label={request.endDate ? "From" : "Date"}
					value={formatLongDay(request.date, today)}
				/>
				{request.endDate !== null && (
					<DetailRow label="Until" value={formatLongDay(request.endDate, today)} />
				)}
				{request.time !== null && (
					<DetailRow
						label={request.type === "late_arrival" ? "Arriving at" : "Pickup at"}
						value={formatTimeOfDay(request.time)}
					/>
				)}
				{request.guardianName !== null && (
					<DetailRow label="Collected by" value={request.guardianName} />
				)}
				<DetailRow stacked label="Reason" value={request.reason} />
			</RowCard>
			{request.reply !== null && (
				<>
					<SectionTitle title="School's reply" />
					<View style={[styles.reply, { backgroundColor }]}>
						<Typography selectable>{request.reply}</Typography>
					</View>
				</>
			)}
			<Timeline
				steps={[
					buildStep(SENT_APPEARANCE, request.createdAt),
					closedAt
						? buildStep(status, closedAt)
						: {
								...status,
								label: "Waiting for the school",
								detail: "We'll tell you when they reply.",
							},
				]}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	reply: { padding: tokens.spacing.lg, borderRadius: tokens.radius.card },
})
