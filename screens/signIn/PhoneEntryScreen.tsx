import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import schoolIllustration from "../../assets/school-illustration.svg"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { SubmitButton } from "../../components/ui/Button"
import { ChoiceTiles } from "../../components/ui/ChoiceTiles"
import { Field } from "../../components/ui/Field"
import { Notice } from "../../components/ui/Notice"
import { PhoneField } from "../../components/ui/PhoneField"
import { Typography } from "../../components/ui/Typography"
import { CHANNEL_APPEARANCES } from "../../helpers/codeChannels"
import { formatNationalPhone, INVALID_PHONE_MESSAGE, normalizePhone } from "../../helpers/phone"
import { tokens } from "../../helpers/theme"
import { useIsCompact } from "../../hooks/useIsCompact"
import { useCodeChannels, useCodeRequest } from "../../hooks/useSignIn"
import { hasErrorCode } from "../../services/api/errors"
import { useStoreSelector } from "../../store/store"
import type { CodeChannel } from "../../types/api.generated"
import type { StackScreenProps } from "../../types/navigation"

export function PhoneEntryScreen({ navigation }: StackScreenProps<"PhoneEntry">): ReactElement {
	const { pendingSignIn, endReason } = useStoreSelector((state) => state.session)
	const [text, setText] = useState(formatNationalPhone(pendingSignIn?.phone ?? ""))
	const [formatError, setFormatError] = useState<string>()
	const [chosenChannel, setChosenChannel] = useState<CodeChannel>()
	const isCompact = useIsCompact()
	const codeRequest = useCodeRequest()

	const phone = normalizePhone(text)
	const channels = useCodeChannels(phone)
	const channel = channels.find((option) => option === chosenChannel) ?? channels[0]
	const isNumberUnknown = hasErrorCode(codeRequest.error, "number_not_found")

	// A stored pending sign-in reopens Code entry after the system has killed the app.
	useEffect(() => {
		if (pendingSignIn) navigation.navigate("CodeEntry", pendingSignIn)
	}, [navigation, pendingSignIn])

	function changeText(newText: string): void {
		setText(newText)
		setFormatError(undefined)
		codeRequest.clearError()
	}

	function sendCode(): void {
		if (!phone) setFormatError(INVALID_PHONE_MESSAGE)
		else if (channel) void codeRequest.submit({ phone, channel })
	}

	return (
		<Screen
			footer={
				<>
					{!isNumberUnknown && <Notice variant="danger" message={codeRequest.errorMessage} />}
					<SubmitButton
						label="Send code"
						disabled={!channel}
						busy={codeRequest.isSubmitting}
						onPress={sendCode}
					/>
				</>
			}
		>
			<ScrollBody>
				{endReason === "session_revoked" && (
					<Notice variant="warning" message="You were signed out from another phone." />
				)}
				{!isCompact && <Image source={schoolIllustration} style={styles.illustration} />}
				<View style={styles.introduction}>
					<Typography role="heading" variant="title">
						Welcome to{" "}
						<Typography variant="title" color="primary">
							Otide
						</Typography>
					</Typography>
					<Typography color="textSecondary">
						{"Sign in with the mobile number your child's school has for you."}
					</Typography>
				</View>
				<PhoneField
					label="Mobile number"
					autoComplete="tel"
					value={text}
					onChangeText={changeText}
					error={isNumberUnknown ? codeRequest.errorMessage : formatError}
				/>
				<Field
					label="Send my code by"
					error={
						channel
							? undefined
							: "We can't send a code to this number. Ask the school to add your email."
					}
				>
					<ChoiceTiles
						options={channels}
						appearances={CHANNEL_APPEARANCES}
						value={channel}
						onChange={setChosenChannel}
					/>
				</Field>
			</ScrollBody>
		</Screen>
	)
}

const styles = StyleSheet.create({
	illustration: { width: "100%", aspectRatio: 358 / 190, borderRadius: 28 },
	introduction: { gap: tokens.spacing.xs, padding: tokens.spacing.xs },
})
