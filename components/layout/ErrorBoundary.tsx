import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from "react"
import { useSWRConfig } from "swr"
import { Button } from "../ui/Button"
import { StateMessage } from "../ui/StateMessage"
import { Screen } from "./Screen"
import { ScrollBody } from "./ScrollBody"

interface ErrorBoundaryState {
	hasFailed: boolean
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
	state: ErrorBoundaryState = { hasFailed: false }

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasFailed: true }
	}

	render(): ReactNode {
		if (!this.state.hasFailed) return this.props.children
		return <FailureScreen onRestart={() => this.setState({ hasFailed: false })} />
	}
}

interface FailureScreenProps {
	onRestart: () => void
}

function FailureScreen({ onRestart }: FailureScreenProps): ReactElement {
	const { unload } = useSWRConfig()

	function restartApp(): void {
		// A cached response may be what failed to render.
		unload({ revalidate: false })
		onRestart()
	}

	return (
		<Screen>
			<ScrollBody>
				<StateMessage
					icon="construct"
					variant="warning"
					title="Something went wrong"
					message="Your children's records are safe. Restart Otide to carry on."
				>
					<Button icon="refresh" label="Restart" onPress={restartApp} />
				</StateMessage>
			</ScrollBody>
		</Screen>
	)
}
