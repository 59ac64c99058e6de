import type { ReactElement } from "react"
import { ToggleRow } from "../ui/ToggleRow"

interface LockToggleRowProps {
	isAvailable: boolean
	value: boolean
	onChange: (value: boolean) => void
}

export function LockToggleRow({ isAvailable, value, onChange }: LockToggleRowProps): ReactElement {
	return (
		<ToggleRow
			icon="lock-closed"
			variant="brand"
			label="App lock"
			description={
				isAvailable
					? "Fingerprint, face or passcode"
					: "Set a passcode in your phone's settings to use app lock."
			}
			value={value}
			onChange={onChange}
			disabled={!isAvailable && !value}
		/>
	)
}
