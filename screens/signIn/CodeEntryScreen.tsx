import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useDispatch } from "react-redux"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { ChannelSheet } from "../../components/signIn/ChannelSheet"
import { CODE_LENGTH, CodeInput } from "../../components/signIn/CodeInput"
import { SubmitButton } from "../../components/ui/Button"
import { IconButton } from "../../components/ui/IconButton"
import { IconTile } from "../../components/ui/IconTile"
import { Notice } from "../../components/ui/Notice"
import { Typography } from "../../components/ui/Typography"
import { CHANNEL_APPEARANCES } from "../../helpers/codeChannels"
import { formatCountdown } from "../../helpers/dates"
import { formatInternationalPhone } from "../../helpers/phone"
import { tokens } from "../../helpers/theme"
import { useSecondsUntil } from "../../hooks/useClock"
import { useIsOnline } from "../../hooks/useIsOnline"
import { useCodeRequest, useCodeVerification } from "../../hooks/useSignIn"
import { hasErrorCode } from "../../services/api/errors"
import { codeEntryClosed } from "../../store/session"
import type { CodeChannel } from "../../types/api.generated"
import type { StackScreenProps } from "../../types/navigation"

const RESEND_DELAY_MS = 60_000

export function CodeEntryScreen({
	navigation,
	route,
}: StackScreenProps<"CodeEntry">): ReactElement {
	const { phone, channel, sentAt } = route.params
	const [code, setCode] = useState("")
	const [isChoosingChannel, setIsChoosingChannel] = useState(false)
	const verification = useCodeVerification(phone, () => setCode(""))
	const codeRequest = useCodeRequest()
	const resendSeconds = useSecondsUntil(sentAt + RESEND_DELAY_MS)
	const isOnline = useIsOnline()
	const dispatch = useDispatch()

	useEffect(
		() => navigation.addListener("beforeRemove", () => dispatch(codeEntryClosed())),
		[navigation, dispatch],
	)

	function changeCode(newCode: string): void {
		setCode(newCode)
		if (hasErrorCode(verification.error, "code_invalid")) verification.clearError()
		if (newCode.length === CODE_LENGTH && newCode !== code && isOnline)
			void verification.submit(newCode)
	}

	function resendCode(newChannel: CodeChannel): void {
		setIsChoosingChannel(false)
		setCode("")
		verification.clearError()
		void codeRequest.submit({ phone, channel: newChannel })
	}

	const canResend =
		resendSeconds === 0 ||
		hasErrorCode(verification.error, "code_attempts_exceeded", "code_expired")
	const destination =
		channel === "email"
			? "to the email address the school has for"
			: `by ${CHANNEL_APPEARANCES[channel].label} to`
	return (
		<Screen>
			<View style={styles.back}>
				<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
			</View>
			<ScrollBody>
				<IconTile {...CHANNEL_APPEARANCES[channel]} size={56} />
				<View style={styles.introduction}>
					<Typography role="heading" variant="title">
						Enter your code
					</Typography>
					<Typography color="textSecondary">
						We sent 6 digits {destination}{" "}
						<Typography variant="bodyBold">{formatInternationalPhone(phone)}</Typography>. The code
						lasts 10 minutes.
					</Typography>
				</View>
				<CodeInput
					value={code}
					invalid={code === "" && Boolean(verification.error)}
					onChange={changeCode}
				/>
				<Notice variant="danger" message={verification.errorMessage ?? codeRequest.errorMessage} />
				{code.length === CODE_LENGTH && (
					<SubmitButton
						label="Check code"
						busy={verification.isSubmitting}
						onPress={() => verification.submit(code)}
					/>
				)}
				<View>
					<SubmitButton
						variant="link"
						icon={canResend ? "refresh" : "timer-outline"}
						label={canResend ? "Resend code" : `Resend code in ${formatCountdown(resendSeconds)}`}
						disabled={!canResend}
						busy={codeRequest.isSubmitting}
						onPress={() => resendCode(channel)}
					/>
					<SubmitButton
						variant="link"
						label="Send it another way"
						onPress={() => setIsChoosingChannel(true)}
					/>
				</View>
			</ScrollBody>
			{isChoosingChannel && (
				<ChannelSheet
					phone={phone}
					onSelect={resendCode}
					onClose={() => setIsChoosingChannel(false)}
				/>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	back: { paddingTop: tokens.spacing.sm },
	introduction: { gap: tokens.spacing.xs, paddingHorizontal: tokens.spacing.xs },
})
