import { Fragment, type ReactElement } from "react"
import { ChildSwitcher } from "../../components/children/ChildSwitcher"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { GuardianRow } from "../../components/pickup/GuardianRow"
import { SubmitButton } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { Notice } from "../../components/ui/Notice"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { StateMessage } from "../../components/ui/StateMessage"
import { canCollect } from "../../helpers/guardians"
import { useGuardians } from "../../hooks/useGuardians"
import type { ChildScreenProps } from "../child/withChild"

export function PickupScreen({ navigation, child }: ChildScreenProps<"Pickup">): ReactElement {
	const resource = useGuardians(child.id)
	const guardians = resource.data ?? []
	const sections = [
		{ title: `Can collect ${child.shortName}`, items: guardians.filter(canCollect) },
		{ title: "Cannot collect", items: guardians.filter((guardian) => !canCollect(guardian)) },
	].filter((section) => section.items.length > 0)
	const { hasPickupCards } = child.school

	return (
		<Screen
			header={
				<Header title="Pickup">
					<ChildSwitcher child={child} />
				</Header>
			}
			resource={resource}
			footer={
				hasPickupCards &&
				resource.data && (
					<SubmitButton
						icon="person-add"
						label="Add guardian"
						onPress={() => navigation.navigate("AddGuardian", { childId: child.id })}
					/>
				)
			}
		>
			<ScrollBody onRefresh={resource.refresh}>
				{!resource.data && <ResourcePlaceholder resource={resource} name="Pickup" />}
				{resource.data?.length === 0 && (
					<StateMessage
						icon="people"
						variant="accent"
						title="No guardians yet"
						message={`The adults who can collect ${child.shortName} will appear here.`}
					/>
				)}
				{sections.map(({ title, items }) => (
					<Fragment key={title}>
						<SectionTitle title={title} />
						<RowCard>
							{items.map((guardian) => (
								<GuardianRow key={guardian.id} guardian={guardian} />
							))}
						</RowCard>
					</Fragment>
				))}
				{resource.data && !hasPickupCards && (
					<Notice
						variant="info"
						message={`To change this list, ask the office at ${child.school.name}.`}
					/>
				)}
			</ScrollBody>
		</Screen>
	)
}
