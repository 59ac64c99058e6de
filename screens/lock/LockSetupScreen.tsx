import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useDispatch } from "react-redux"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { LockToggleRow } from "../../components/lock/LockToggleRow"
import { Button } from "../../components/ui/Button"
import { RowCard } from "../../components/ui/Card"
import { StateMessage } from "../../components/ui/StateMessage"
import { tokens } from "../../helpers/theme"
import { useIsLockAvailable, useLockSetting } from "../../hooks/useAppLock"
import { lockChosen } from "../../store/preferences"

export function LockSetupScreen(): ReactElement {
	const [isToggledOn, setIsToggledOn] = useState(true)
	const isAvailable = useIsLockAvailable()
	const setLockEnabled = useLockSetting()
	const dispatch = useDispatch()
	const shouldEnable = isToggledOn && isAvailable

	function skipLock(): void {
		dispatch(lockChosen(false))
	}

	return (
		<Screen
			footer={
				<View>
					<Button label="Continue" onPress={shouldEnable ? () => setLockEnabled(true) : skipLock} />
					<Button variant="link" label="Skip for now" onPress={skipLock} />
				</View>
			}
		>
			<ScrollBody>
				<View style={styles.content}>
					<StateMessage
						icon="shield-checkmark"
						variant="brand"
						title="Keep your children's details private"
						message="Otide will ask to unlock when it opens, and again after 5 minutes away."
					/>
					<RowCard>
						<LockToggleRow
							isAvailable={isAvailable}
							value={shouldEnable}
							onChange={setIsToggledOn}
						/>
					</RowCard>
				</View>
			</ScrollBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	content: { marginVertical: "auto", gap: tokens.spacing.sm },
})
