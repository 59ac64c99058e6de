import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import type { Child } from "../../helpers/children"
import { tokens } from "../../helpers/theme"
import { useChildren } from "../../hooks/useChildren"
import { useColors } from "../../hooks/useColors"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { Sheet } from "../ui/Sheet"
import { Touchable } from "../ui/Touchable"
import { Typography } from "../ui/Typography"
import { ChildAvatar } from "./ChildAvatar"

interface ChildSwitcherProps {
	child: Child
	/** For a header whose title is the child's name. */
	hideName?: boolean
	isSelectable?: (child: Child) => boolean
}

/** Names the screen's child, and shows the same screen for a sibling. */
export function ChildSwitcher({
	child,
	hideName,
	isSelectable = () => true,
}: ChildSwitcherProps): ReactElement {
	const navigation = useStackNavigation()
	const borderColor = useColors().border
	const [isOpen, setIsOpen] = useState(false)
	const options = useChildren().data?.filter(isSelectable) ?? []
	const hasChoice = options.length > 1

	function selectChild(childId: string): void {
		setIsOpen(false)
		navigation.setParams({ childId })
	}

	return (
		<>
			<Touchable
				role={hasChoice ? "button" : "none"}
				aria-label={hasChoice ? `${child.fullName}. Switch child` : child.fullName}
				disabled={!hasChoice}
				hitSlop={4}
				onPress={() => setIsOpen(true)}
				style={[styles.pill, { borderColor }]}
			>
				<ChildAvatar child={child} size={32} />
				{!hideName && (
					<Typography variant="label" numberOfLines={1} style={styles.name}>
						{child.shortName}
					</Typography>
				)}
				{hasChoice && (
					<View style={styles.chevron}>
						<Icon name="chevron-down" size={16} />
					</View>
				)}
			</Touchable>
			{isOpen && (
				<Sheet title="Switch child" onClose={() => setIsOpen(false)}>
					<View role="radiogroup">
						{options.map((option) => (
							<ListRow
								key={option.id}
								leading={<ChildAvatar child={option} />}
								title={option.fullName}
								subtitle={option.school.name}
								selected={option.id === child.id}
								onPress={() => selectChild(option.id)}
							/>
						))}
					</View>
				</Sheet>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		padding: tokens.spacing.xs,
		borderWidth: 1,
		borderRadius: tokens.radius.pill,
	},
	name: { paddingHorizontal: 6 },
	chevron: { paddingHorizontal: tokens.spacing.xs },
})
