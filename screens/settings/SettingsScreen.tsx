import type { ReactElement } from "react"
import { Header } from "../../components/layout/Header"
import { ResourcePlaceholder } from "../../components/layout/ResourcePlaceholder"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { LockToggleRow } from "../../components/lock/LockToggleRow"
import { AlertToggles } from "../../components/settings/AlertToggles"
import { PermissionNotice } from "../../components/settings/PermissionNotice"
import { RateAppRow } from "../../components/settings/RateAppRow"
import { SignOutRow } from "../../components/settings/SignOutRow"
import { TestAlertRow } from "../../components/settings/TestAlertRow"
import { RowCard } from "../../components/ui/Card"
import { Footnote } from "../../components/ui/Footnote"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { SectionTitle } from "../../components/ui/SectionTitle"
import { Typography } from "../../components/ui/Typography"
import { useRuntime } from "../../contexts/runtime"
import type { Child } from "../../helpers/children"
import { formatInternationalPhone } from "../../helpers/phone"
import { formatCount, joinDetails } from "../../helpers/text"
import { useAlertPrefs } from "../../hooks/useAlertPrefs"
import { useIsLockAvailable, useLockSetting } from "../../hooks/useAppLock"
import { useChildren } from "../../hooks/useChildren"
import { useStackNavigation } from "../../hooks/useStackNavigation"
import { useStoreSelector } from "../../store/store"

function describeFamily(children: Child[]): string {
	const schoolCount = new Set(children.map((child) => child.schoolId)).size
	return joinDetails(
		formatCount(children.length, "child", "children"),
		formatCount(schoolCount, "school"),
	)
}

export function SettingsScreen(): ReactElement {
	const navigation = useStackNavigation()
	const { appVersion } = useRuntime().deviceInfo
	const phone = useStoreSelector((state) => state.session.credentials?.phone ?? "")
	const isLockEnabled = useStoreSelector((state) => state.preferences.lockEnabled)
	const isLockAvailable = useIsLockAvailable()
	const setLockEnabled = useLockSetting()
	const children = useChildren().data
	const prefs = useAlertPrefs()

	return (
		<Screen header={<Header isTab title="Settings" />} resource={prefs}>
			<ScrollBody>
				<RowCard>
					<ListRow
						leading={<IconTile icon="person" variant="brand" size={44} />}
						title={formatInternationalPhone(phone)}
						subtitle={children && describeFamily(children)}
					/>
				</RowCard>

				<SectionTitle title="Alerts" />
				<PermissionNotice />
				{prefs.data ? (
					<AlertToggles prefs={prefs.data} />
				) : (
					<ResourcePlaceholder inline resource={prefs} name="Your alert settings" />
				)}
				<Footnote text="Security alerts are always on." />
				<RowCard>
					<TestAlertRow />
				</RowCard>

				<SectionTitle title="Security" />
				<RowCard>
					<LockToggleRow
						isAvailable={isLockAvailable}
						value={isLockEnabled}
						onChange={setLockEnabled}
					/>
					<ListRow
						leading={<IconTile icon="phone-portrait-outline" variant="neutral" size={36} />}
						title="Signed-in phones"
						onPress={() => navigation.navigate("SignedInPhones")}
					/>
				</RowCard>

				<SectionTitle title="Otide" />
				<RowCard>
					<RateAppRow />
					<SignOutRow />
					<ListRow
						leading={<IconTile icon="trash" variant="danger" size={36} />}
						title="Delete account"
						titleColor="danger"
						onPress={() => navigation.navigate("DeleteAccount")}
					/>
				</RowCard>
				<Typography variant="secondary" color="textSecondary" centered>
					Version {appVersion}
				</Typography>
			</ScrollBody>
		</Screen>
	)
}
