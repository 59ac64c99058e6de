import type { ReactElement } from "react"
import type { Child } from "../../helpers/children"
import type { CardResponse } from "../../types/api.generated"
import { RowCard } from "../ui/Card"
import { Footnote } from "../ui/Footnote"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { SectionTitle } from "../ui/SectionTitle"

interface BlockEffectsProps {
	child: Child
	card: CardResponse
}

export function BlockEffects({ child, card }: BlockEffectsProps): ReactElement {
	const paysAtStore = child.school.hasStore && card.kind === "student"
	const walletNote = paysAtStore ? " The wallet balance is kept for the new card." : ""
	return (
		<>
			<SectionTitle title="It stops working at once" />
			<RowCard>
				<ListRow
					leading={<IconTile icon="exit" variant="neutral" size={34} />}
					title="At the school gate"
				/>
				<ListRow
					leading={<IconTile icon="people" variant="neutral" size={34} />}
					title="For pickup"
				/>
				{paysAtStore && (
					<ListRow
						leading={<IconTile icon="storefront" variant="neutral" size={34} />}
						title="At the school store"
					/>
				)}
			</RowCard>
			<Footnote text={`You can't undo this in the app.${walletNote}`} />
		</>
	)
}
