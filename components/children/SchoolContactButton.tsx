import { openURL } from "expo-linking"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { tokens } from "../../helpers/theme"
import { Button, type ButtonVariant } from "../ui/Button"
import { Notice } from "../ui/Notice"

const CONTACT_METHODS = {
	email: {
		label: "Email school",
		icon: "mail",
		scheme: "mailto",
		failure: "This phone has no mail app. Write to",
	},
	phone: {
		label: "Call school",
		icon: "call",
		scheme: "tel",
		failure: "This phone can't make calls. The school's number is",
	},
} as const

interface SchoolContactButtonProps {
	method: keyof typeof CONTACT_METHODS
	/** Nothing is rendered without an address. */
	address: string | null
	variant?: ButtonVariant
}

export function SchoolContactButton({
	method,
	address,
	variant = "secondary",
}: SchoolContactButtonProps): ReactElement | null {
	const [hasFailed, setHasFailed] = useState(false)
	if (!address) return null
	const { label, icon, scheme, failure } = CONTACT_METHODS[method]
	// An address may contain "?" or "&", which would otherwise add headers to the link.
	const url = `${scheme}:${address.replace(/[^@+]+/g, encodeURIComponent)}`
	return (
		<View style={styles.container}>
			{hasFailed && <Notice variant="warning" message={`${failure} ${address}`} />}
			<Button
				variant={variant}
				icon={icon}
				label={label}
				onPress={() => openURL(url).catch(() => setHasFailed(true))}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	container: { gap: tokens.spacing.sm },
})
