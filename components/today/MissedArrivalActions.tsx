import type { ReactElement } from "react"
import type { Child } from "../../helpers/children"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import { SchoolContactButton } from "../children/SchoolContactButton"
import { Button } from "../ui/Button"
import { Columns } from "../ui/Columns"

interface MissedArrivalActionsProps {
	child: Child
}

export function MissedArrivalActions({ child }: MissedArrivalActionsProps): ReactElement {
	const navigation = useStackNavigation()
	return (
		<Columns minimumWidth={145}>
			<Button
				variant="secondary"
				label="Report absence"
				onPress={() => navigation.navigate("NewRequest", { childId: child.id })}
			/>
			{child.school.phone !== null && (
				<SchoolContactButton method="phone" address={child.school.phone} variant="primary" />
			)}
		</Columns>
	)
}
