import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import type { Child } from "../../helpers/children"
import { useChildren } from "../../hooks/useChildren"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import type { ChildParams, StackRoutes, StackScreenProps } from "../../types/navigation"
import type { Resource } from "../../types/resources"

interface ChildProps {
	child: Child
	/** The resource that `child` comes from. */
	family: Resource<Child[]>
}

export type ChildScreenProps<Name extends keyof StackRoutes> = StackScreenProps<Name> & ChildProps

/** Resolves a screen's `childId` parameter. Switching child remounts the screen with no state. */
export function withChild<Props extends { route: { params: ChildParams } }>(
	ChildScreen: ComponentType<Props & ChildProps>,
): ComponentType<Props> {
	return function ResolvedChildScreen(props) {
		const family = useChildren()
		const child = family.data?.find(({ id }) => id === props.route.params.childId)
		if (!child) return <MissingChildScreen family={family} />
		return <ChildScreen key={child.id} {...props} child={child} family={family} />
	}
}

/** Asks the server once, since the child may be newer than the cache, and then opens Today. */
function MissingChildScreen({ family }: Pick<ChildProps, "family">): ReactElement {
	const navigation = useStackNavigation()
	const [isRechecked, setIsRechecked] = useState(false)
	const recheckChildren = useEffectEvent(() => family.refresh().then(() => setIsRechecked(true)))
	const isGone = isRechecked && family.data !== undefined

	useEffect(() => void recheckChildren(), [])
	useEffect(() => {
		if (isGone) navigation.popTo("Tabs", { screen: "Today" })
	}, [isGone, navigation])

	return (
		<Screen header={<Header title="Otide" />}>
			<ScrollBody>
				<ResourcePlaceholder resource={family} name="This screen" />
			</ScrollBody>
		</Screen>
	)
}
