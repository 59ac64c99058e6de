import type { ReactElement } from "react"
import { useController, useForm } from "react-hook-form"
import { Keyboard } from "react-native"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { PhotoField } from "../../components/pickup/PhotoField"
import { SubmitButton } from "../../components/ui/Button"
import { InvalidFormNotice } from "../../components/ui/InvalidFormNotice"
import { Notice } from "../../components/ui/Notice"
import { PhoneField } from "../../components/ui/PhoneField"
import { ProgressBar } from "../../components/ui/ProgressBar"
import { SelectField } from "../../components/ui/SelectField"
import { TextField } from "../../components/ui/TextField"
import { useRuntime } from "../../contexts/runtime"
import { createResolver } from "../../helpers/forms"
import { GUARDIAN_RELATIONS, MAX_NAME_LENGTH, validateGuardianForm } from "../../helpers/guardians"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useGuardianSubmission } from "../../hooks/useGuardians"
import type { PhotoResult, PhotoSource } from "../../services/device/photoPicker"
import { removeGuardianDraft, saveGuardianDraft } from "../../services/guardianDraft"
import type { GuardianFormValues } from "../../types/guardians"
import type { ChildScreenProps } from "../child/withChild"

const EMPTY_VALUES: GuardianFormValues = { photoUri: "", fullName: "", relation: "", phone: "" }

export function AddGuardianScreen({
	navigation,
	route,
	child,
	family,
}: ChildScreenProps<"AddGuardian">): ReactElement {
	const { photoPicker } = useRuntime()
	const submission = useGuardianSubmission(child.id)
	const { control, handleSubmit, getValues, formState } = useForm<GuardianFormValues>({
		resolver: createResolver(validateGuardianForm),
		defaultValues: route.params.values ?? EMPTY_VALUES,
	})
	const photo = useController({ control, name: "photoUri" })
	const fullName = useController({ control, name: "fullName" })
	const relation = useController({ control, name: "relation" })
	const phone = useController({ control, name: "phone" })
	useDiscardGuard([photo, fullName, phone].some(({ field }) => field.value !== ""))

	async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
		await saveGuardianDraft({ childId: child.id, values: getValues() })
		return photoPicker.pickPhoto(source).finally(removeGuardianDraft)
	}

	async function sendApplication(values: GuardianFormValues): Promise<void> {
		if (await submission.submit(values)) navigation.popTo("Pickup", { childId: child.id })
	}

	return (
		<Screen
			header={<Header title="Add guardian" detail={`for ${child.shortName}`} />}
			resource={family}
			footer={
				<>
					<InvalidFormNotice errors={formState.errors} />
					<Notice variant="danger" message={submission.errorMessage} />
					{submission.isSubmitting && (
						<ProgressBar
							label="Uploading the photo"
							variant="brand"
							fraction={submission.uploadProgress}
						/>
					)}
					<SubmitButton
						label="Send for approval"
						busy={submission.isSubmitting}
						onPress={handleSubmit(sendApplication, () => Keyboard.dismiss())}
					/>
				</>
			}
		>
			<ScrollBody>
				<PhotoField
					uri={photo.field.value}
					error={photo.fieldState.error?.message}
					pickPhoto={pickPhoto}
					onChange={photo.field.onChange}
				/>
				<TextField
					label="Full name"
					autoCapitalize="words"
					autoCorrect={false}
					maxLength={MAX_NAME_LENGTH}
					error={fullName.fieldState.error?.message}
					value={fullName.field.value}
					onChangeText={fullName.field.onChange}
				/>
				<SelectField
					label="Relation"
					options={GUARDIAN_RELATIONS}
					error={relation.fieldState.error?.message}
					value={relation.field.value}
					onChange={relation.field.onChange}
				/>
				<PhoneField
					label="Phone number"
					error={phone.fieldState.error?.message}
					value={phone.field.value}
					onChangeText={phone.field.onChange}
				/>
				<Notice
					variant="info"
					message={`The school checks these details before this person can collect ${child.shortName}.`}
				/>
			</ScrollBody>
		</Screen>
	)
}
