import type { ReactElement } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { OtherPhoneRow } from "../../components/settings/OtherPhoneRow"
import { Badge } from "../../components/ui/Badge"
import { RowCard } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { useSessions } from "../../hooks/useAccount"

export function SignedInPhonesScreen(): ReactElement {
	const sessions = useSessions()
	const currentSession = sessions.data?.find((session) => session.isCurrent)
	const otherSessions = sessions.data?.filter((session) => !session.isCurrent) ?? []

	return (
		<Screen header={<Header title="Signed-in phones" />} resource={sessions}>
			<ScrollBody onRefresh={sessions.refresh}>
				{!sessions.data && <ResourcePlaceholder resource={sessions} name="Your phones" />}
				{currentSession && (
					<RowCard>
						<ListRow
							leading={<IconTile icon="phone-portrait-outline" variant="success" size={44} />}
							title={currentSession.deviceName}
							subtitle="Active now"
							value={<Badge variant="success" label="This phone" />}
						/>
					</RowCard>
				)}
				{sessions.data && otherSessions.length === 0 && (
					<Notice
						variant="info"
						message="No other phone is signed in. We'll alert you if one signs in."
					/>
				)}
				{otherSessions.length > 0 && (
					<>
						<SectionTitle title="Other phones" />
						<RowCard>
							{otherSessions.map((session) => (
								<OtherPhoneRow key={session.id} session={session} />
							))}
						</RowCard>
						<Notice
							variant="info"
							message="Don't recognise a phone? Sign it out, then tell your child's school."
						/>
					</>
				)}
			</ScrollBody>
		</Screen>
	)
}
