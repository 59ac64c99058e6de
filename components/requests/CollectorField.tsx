import { type ReactElement, useState } from "react"
import { type Control, useController } from "react-hook-form"
import { View } from "react-native"
import type { Child } from "../../helpers/children"
import { canCollect } from "../../helpers/guardians"
import type { RequestFormValues } from "../../helpers/requestForm"
import { joinDetails } from "../../helpers/text"
import { useGuardians } from "../../hooks/useGuardians"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import { ResourcePlaceholder } from "../layout/ResourcePlaceholder"
import { GuardianPhoto } from "../pickup/GuardianPhoto"
import { Button } from "../ui/Button"
import { ButtonField } from "../ui/ButtonField"
import { Field } from "../ui/Field"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { Notice } from "../ui/Notice"
import { Sheet } from "../ui/Sheet"

interface CollectorFieldProps {
	child: Child
	control: Control<RequestFormValues>
}

export function CollectorField({ child, control }: CollectorFieldProps): ReactElement {
	const navigation = useStackNavigation()
	const guardians = useGuardians(child.id)
	const { field, fieldState } = useController({ control, name: "guardianId" })
	const [isOpen, setIsOpen] = useState(false)
	const label = `Who will collect ${child.shortName}?`
	const error = fieldState.error?.message
	const options = guardians.data?.filter(canCollect)

	if (!options) {
		return (
			<Field label={label} error={error}>
				<ResourcePlaceholder inline resource={guardians} name="The pickup list" />
			</Field>
		)
	}
	if (options.length === 0) {
		const advice = child.school.hasPickupCards
			? "Add a guardian for the school to approve."
			: "Ask the school office to add someone."
		return (
			<Field label={label} error={error}>
				<Notice
					variant="warning"
					message={`Nobody is approved to collect ${child.shortName} yet. ${advice}`}
				>
					{child.school.hasPickupCards && (
						<Button
							small
							variant="link"
							label="Open Pickup"
							onPress={() => navigation.navigate("Pickup", { childId: child.id })}
						/>
					)}
				</Notice>
			</Field>
		)
	}

	function selectGuardian(guardianId: string): void {
		field.onChange(guardianId)
		setIsOpen(false)
	}

	const selected = options.find((guardian) => guardian.id === field.value)
	return (
		<>
			<ButtonField
				label={label}
				error={error}
				valueText={selected && joinDetails(selected.fullName, selected.relation)}
				leading={selected && <GuardianPhoto guardian={selected} size={34} />}
				trailing={<Icon name="chevron-down" />}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={label} onClose={() => setIsOpen(false)}>
					<View role="radiogroup">
						{options.map((guardian) => (
							<ListRow
								key={guardian.id}
								leading={<GuardianPhoto guardian={guardian} size={48} />}
								title={guardian.fullName}
								subtitle={guardian.relation}
								selected={guardian === selected}
								onPress={() => selectGuardian(guardian.id)}
							/>
						))}
					</View>
				</Sheet>
			)}
		</>
	)
}
