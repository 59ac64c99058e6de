import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ChildAvatar } from "../../components/children/ChildAvatar"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { ProfileHeading } from "../../components/children/ProfileHeading"
import { SchoolContactButton } from "../../components/children/SchoolContactButton"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { Badge } from "../../components/ui/Badge"
import { RowCard } from "../../components/ui/Card"
import { Columns } from "../../components/ui/Columns"
import { DetailRow } from "../../components/ui/DetailRow"
import { Footnote } from "../../components/ui/Footnote"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { parseDay } from "../../helpers/dates"
import { tokens } from "../../helpers/theme"
import { useColors } from "../../hooks/useColors"
import { useIsCompact } from "../../hooks/useIsCompact"
import type { FeeStatus } from "../../types/api.generated"
import type { ChildScreenProps } from "./withChild"

const FEE_BADGES: Record<FeeStatus, ReactElement | null> = {
	paid: <Badge variant="success" label="Paid" />,
	partial: <Badge variant="warning" label="Part paid" />,
	owing: <Badge variant="danger" label="Owing" />,
	unknown: null,
}

function renderAllergies(allergies: string | null): ReactElement | string | null {
	if (allergies === null) return null
	if (/^(none|nil|no)$/i.test(allergies)) return "No known allergies"
	return <Badge variant="danger" icon="warning" label={allergies} />
}

export function ChildProfileScreen({ child, family }: ChildScreenProps<"Profile">): ReactElement {
	const { surface } = useColors()
	const isCompact = useIsCompact()
	const { school } = child
	const contactButtons = (
		<Columns minimumWidth={150}>
			{school.phone !== null && <SchoolContactButton method="phone" address={school.phone} />}
			{school.email !== null && (
				<SchoolContactButton method="email" address={school.email} variant="primary" />
			)}
		</Columns>
	)
	return (
		<Screen
			header={
				<Header title="Profile">
					<ChildSwitcher child={child} />
				</Header>
			}
			resource={family}
			footer={!isCompact && (school.phone || school.email) && contactButtons}
		>
			<ScrollBody onRefresh={family.refresh}>
				<ProfileHeading name={child.fullName} detail={school.name}>
					<View style={[styles.ring, { backgroundColor: surface }]}>
						<ChildAvatar child={child} size={76} />
					</View>
				</ProfileHeading>
				<SectionTitle title="School" />
				<RowCard>
					<DetailRow label="Class" value={child.className} />
					<DetailRow label="Student number" value={child.studentNumber} />
					<DetailRow label="Fees" value={FEE_BADGES[child.feeStatus]} />
					{child.extraFields.map((field, index) => (
						<DetailRow key={index} {...field} />
					))}
				</RowCard>
				<SectionTitle title="Personal and health" />
				<RowCard>
					<DetailRow
						label="Date of birth"
						value={child.dob && parseDay(child.dob).format("D MMMM YYYY")}
					/>
					<DetailRow label="Blood group" value={child.bloodGroup} />
					<DetailRow label="Allergies" value={renderAllergies(child.allergies)} />
				</RowCard>
				<Footnote text="To correct a detail, ask the school office." />
				{isCompact && contactButtons}
			</ScrollBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	ring: { padding: tokens.spacing.xs, borderRadius: tokens.radius.pill },
})
