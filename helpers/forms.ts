import type { FieldErrors, FieldValues, Resolver } from "react-hook-form"

/** The error message of each field, or undefined for a valid one. */
export type FieldMessages<Values> = Partial<Record<keyof Values, string>>

/** Adapts a plain `validate` function to react-hook-form. */
export function createResolver<Values extends FieldValues>(
	validate: (values: Values) => FieldMessages<Values>,
): Resolver<Values> {
	return (values) => {
		const errors = Object.entries(validate(values))
			.filter(([, message]) => message !== undefined)
			.map(([name, message]) => [name, { type: "validate", message }])
		if (errors.length === 0) return { values, errors: {} }
		return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> }
	}
}
