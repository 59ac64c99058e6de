import type { ReactElement } from "react"
import { COUNTRY_CODE, formatNationalPhone } from "../../helpers/phone"
import { TextField, type TextFieldProps } from "./TextField"

/** Has no maxLength, which would truncate a number pasted with its 0 or +234. */
export function PhoneField({ onChangeText, ...props }: TextFieldProps): ReactElement {
	return (
		<TextField
			{...props}
			prefix={COUNTRY_CODE}
			keyboardType="phone-pad"
			onChangeText={(text) => onChangeText?.(formatNationalPhone(text))}
		/>
	)
}
