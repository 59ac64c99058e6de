import type { ReactElement } from "react"
import { View } from "react-native"
import { CHANNEL_APPEARANCES } from "../../helpers/codeChannels"
import { formatInternationalPhone } from "../../helpers/phone"
import { useCodeChannels } from "../../hooks/useSignIn"
import type { CodeChannel } from "../../types/api.generated"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { Sheet } from "../ui/Sheet"

interface ChannelSheetProps {
	phone: string
	onSelect: (channel: CodeChannel) => void
	onClose: () => void
}

export function ChannelSheet({ phone, onSelect, onClose }: ChannelSheetProps): ReactElement {
	const channels = useCodeChannels(phone)
	return (
		<Sheet title="Send a new code by" onClose={onClose}>
			<View>
				{channels.map((channel) => (
					<ListRow
						key={channel}
						leading={<IconTile {...CHANNEL_APPEARANCES[channel]} />}
						title={CHANNEL_APPEARANCES[channel].label}
						subtitle={
							channel === "email"
								? "The address the school has for you"
								: formatInternationalPhone(phone)
						}
						onPress={() => onSelect(channel)}
					/>
				))}
			</View>
		</Sheet>
	)
}
