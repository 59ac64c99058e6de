import { type ReactElement, useState } from "react"
import { useIsOnline } from "../../hooks/useIsOnline"
import { describeError } from "../../services/api/errorMessages"
import type { Resource } from "../../types/resources"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { Skeleton } from "../ui/Skeleton"
import { StateMessage } from "../ui/StateMessage"

interface ResourcePlaceholderProps {
	resource: Resource<unknown>
	/** The subject of "… didn't load". */
	name: string
	skeleton?: "cards" | "rows"
	/** For one section of a screen that has other content. */
	inline?: boolean
}

/** The loading, error or offline state of a resource that has no data yet. */
export function ResourcePlaceholder({
	resource,
	name,
	skeleton = "rows",
	inline,
}: ResourcePlaceholderProps): ReactElement {
	const isOnline = useIsOnline()
	const [isRetrying, setIsRetrying] = useState(false)

	async function retryRequest(): Promise<void> {
		setIsRetrying(true)
		await resource.refresh()
		setIsRetrying(false)
	}

	if (!isOnline) {
		const message = `${name} will load when you're back online.`
		if (inline) return <Notice variant="info" message={message} />
		return (
			<StateMessage
				icon="cloud-offline"
				variant="warning"
				title="You're offline"
				message={message}
			/>
		)
	}
	if (!resource.error || isRetrying) return <Skeleton layout={skeleton} />

	const message = describeError(resource.error)
	if (inline) {
		return (
			<Notice variant="warning" message={message}>
				<Button small variant="link" icon="refresh" label="Reload" onPress={retryRequest} />
			</Notice>
		)
	}
	return (
		<StateMessage
			icon="cloud-offline"
			variant="info"
			title={`${name} didn't load`}
			message={message}
		>
			<Button icon="refresh" label="Try again" onPress={retryRequest} />
		</StateMessage>
	)
}
