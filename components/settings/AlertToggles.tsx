import type { ReactElement } from "react"
import { ALERT_APPEARANCES } from "../../helpers/alerts"
import { type AlertPrefName, useAlertPrefSubmission } from "../../hooks/useAlertPrefs"
import { useIsOnline } from "../../hooks/useIsOnline"
import type { AlertPrefsResponse } from "../../types/api.generated"
import { RowCard } from "../ui/Card"
import { ToggleRow } from "../ui/ToggleRow"

const PREF_NAMES: AlertPrefName[] = [
	"arrival",
	"departure",
	"dropoff",
	"pickup",
	"noArrival",
	"reply",
	"wallet",
	"announcement",
]

interface AlertTogglesProps {
	prefs: AlertPrefsResponse
}

export function AlertToggles({ prefs }: AlertTogglesProps): ReactElement {
	return (
		<RowCard>
			{PREF_NAMES.map((name) => (
				<AlertToggle key={name} name={name} savedValue={prefs[name]} />
			))}
		</RowCard>
	)
}

interface AlertToggleProps {
	name: AlertPrefName
	savedValue: boolean
}

function AlertToggle({ name, savedValue }: AlertToggleProps): ReactElement {
	const { submit, optimisticValue, errorMessage } = useAlertPrefSubmission(name)
	const isOnline = useIsOnline()
	return (
		<ToggleRow
			{...ALERT_APPEARANCES[name === "noArrival" ? "no_arrival" : name]}
			value={optimisticValue ?? savedValue}
			onChange={(value) => void submit(value)}
			error={errorMessage}
			disabled={!isOnline}
		/>
	)
}
