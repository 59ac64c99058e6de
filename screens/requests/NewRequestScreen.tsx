import type { ReactElement } from "react"
import { useController, useForm } from "react-hook-form"
import { Keyboard } from "react-native"
import { Header } from "../../components/layout/Header"
import { Screen } from "../../components/layout/Screen"
import { ScrollBody } from "../../components/layout/ScrollBody"
import { CollectorField } from "../../components/requests/CollectorField"
import { ScheduleFields } from "../../components/requests/ScheduleFields"
import { SubmitButton } from "../../components/ui/Button"
import { ChoiceTiles } from "../../components/ui/ChoiceTiles"
import { InvalidFormNotice } from "../../components/ui/InvalidFormNotice"
import { Notice } from "../../components/ui/Notice"
import { TextField } from "../../components/ui/TextField"
import { createResolver } from "../../helpers/forms"
import {
	buildNewRequest,
	MAX_REASON_LENGTH,
	type RequestFormValues,
	validateRequestForm,
} from "../../helpers/requestForm"
import { REQUEST_TYPE_APPEARANCES } from "../../helpers/requests"
import { countCodePoints } from "../../helpers/text"
import { useToday } from "../../hooks/useClock"
import { useDiscardGuard } from "../../hooks/useDiscardGuard"
import { useRequestSubmission } from "../../hooks/useRequests"
import type { ChildScreenProps } from "../child/withChild"

export function NewRequestScreen({
	navigation,
	child,
	family,
}: ChildScreenProps<"NewRequest">): ReactElement {
	const today = useToday()
	const { control, handleSubmit, formState } = useForm<RequestFormValues>({
		resolver: createResolver(validateRequestForm),
		defaultValues: {
			type: "absence",
			date: today,
			endDate: "",
			time: "",
			guardianId: "",
			reason: "",
		},
	})
	const type = useController({ control, name: "type", rules: { deps: ["time", "guardianId"] } })
	const reason = useController({ control, name: "reason" })
	const submission = useRequestSubmission(child.id, (listed) =>
		navigation.replace("RequestDetail", {
			childId: child.id,
			requestId: listed.body.id,
			listed,
			isNew: true,
		}),
	)
	useDiscardGuard(reason.field.value !== "")

	// On invalid input the keyboard closes, since it may hide the field at fault.
	const sendRequest = handleSubmit(
		(values) => submission.submit(buildNewRequest(values)),
		() => Keyboard.dismiss(),
	)

	return (
		<Screen
			header={<Header title="New request" detail={`for ${child.shortName}`} />}
			resource={family}
			footer={
				<>
					<InvalidFormNotice errors={formState.errors} />
					<Notice variant="danger" message={submission.errorMessage} />
					<SubmitButton
						label="Send to school"
						busy={submission.isSubmitting}
						onPress={sendRequest}
					/>
				</>
			}
		>
			<ScrollBody>
				<ChoiceTiles
					options={["absence", "late_arrival", "early_pickup"]}
					appearances={REQUEST_TYPE_APPEARANCES}
					value={type.field.value}
					onChange={type.field.onChange}
				/>
				<ScheduleFields control={control} />
				{type.field.value === "early_pickup" && <CollectorField child={child} control={control} />}
				<TextField
					multiline
					label="Reason"
					hint={`${countCodePoints(reason.field.value.trim())} / ${MAX_REASON_LENGTH}`}
					error={reason.fieldState.error?.message}
					value={reason.field.value}
					onChangeText={reason.field.onChange}
				/>
			</ScrollBody>
		</Screen>
	)
}
